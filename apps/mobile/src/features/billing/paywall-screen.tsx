import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen, ScreenHeader } from '../../ui/screen';
import { useIsLargeText } from '../../ui/theme/typography';
import { PaywallOffer } from './paywall-offer';
import { PaywallBenefits, PaywallPitch } from './paywall-pitch';
import { SubscriptionDetails } from './subscription-details';
import { useEntitlement } from './use-entitlement';
import { usePaywall } from './use-paywall';
import { usePaywallNotice } from './use-paywall-notice';

export function PaywallScreen(): ReactNode {
  const { subscription, isEntitled } = useEntitlement();
  const paywall = usePaywall();
  const notice = usePaywallNotice(paywall.outcome);
  const isLargeText = useIsLargeText();

  const header = (
    <ScreenHeader backIcon={X} backLabel="Close">
      {!subscription && (
        <TextButton
          label={paywall.runningActionType === 'restore' ? 'Restoring…' : 'Restore'}
          size="small"
          color="textSecondary"
          isDisabled={paywall.runningActionType !== null}
          onPress={() => paywall.runAction({ type: 'restore' })}
        />
      )}
    </ScreenHeader>
  );
  const actions = (
    <Column gap={8}>
      {notice && <Banner {...notice} />}
      {subscription ? (
        <SubscriptionDetails subscription={subscription} />
      ) : (
        <PaywallOffer paywall={paywall} />
      )}
      {subscription && isEntitled && <Button label="Continue" onPress={paywall.openNextScreen} />}
    </Column>
  );
  // With large text the actions are taller than the screen, so they scroll with the content.
  return (
    <Screen header={header} footer={!isLargeText && actions}>
      <PaywallPitch />
      {!notice && <PaywallBenefits />}
      {isLargeText && actions}
    </Screen>
  );
}
