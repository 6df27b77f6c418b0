import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { SwitchRow } from '../../ui/switch-row';
import { attemptSave } from '../../ui/toast';
import { useIsOptedIn } from './use-ranking';

export function RankingPrivacyRow({ hasIcon = true }: { hasIcon?: boolean }): ReactNode {
  const { store, sync } = useAccount();
  const isOptedIn = useIsOptedIn();

  function savePrivacy(isPrivate: boolean): void {
    if (attemptSave(() => store.documents.saveBody('rankingConsent', { isOptedIn: !isPrivate })))
      sync.syncNow();
  }

  return (
    <SwitchRow
      icon={hasIcon ? EyeOff : undefined}
      title="Keep my score private"
      isOn={!isOptedIn}
      onChange={savePrivacy}
    />
  );
}
