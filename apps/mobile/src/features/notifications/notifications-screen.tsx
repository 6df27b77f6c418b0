import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../platform/notifications';
import { useServices } from '../../platform/services-context';
import { Banner } from '../../ui/banner';
import { ListCard, ListRow, Section } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { attemptSave } from '../../ui/toast';
import { getNotificationPreferences } from './notification-preferences';
import { useNotificationPermission } from './use-notification-permission';

const KIND_ROWS: Record<NotificationKind, { icon: LucideIcon; title: string; subtitle: string }> = {
  restFinished: { icon: Timer, title: 'Rest finished', subtitle: 'When it’s time for your next set' },
  scoreUpdated: { icon: TrendingUp, title: 'Score updated', subtitle: 'After a session moves your score' },
  trialEnding: { icon: Hourglass, title: 'Trial ending', subtitle: 'The day before a free trial ends' },
};

function PermissionBanner(): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        tone="warning"
        title="Notifications are off"
        message="Your rest timer still runs, but it can’t alert you while your phone is locked."
        action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
      />
    );
  }
  return (
    permission === 'undetermined' && (
      <Banner
        icon={Bell}
        title="Know when your rest is over"
        message="Allow notifications, and put your phone away between sets."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    )
  );
}

function KindRow({ kind }: { kind: NotificationKind }): ReactNode {
  const preferences = getNotificationPreferences(useAccount().store);
  const isEnabled = useStore(preferences, (state) => state[kind]);
  const setEnabled = (isOn: boolean): boolean => attemptSave(() => preferences.setState({ [kind]: isOn }));
  return <SwitchRow {...KIND_ROWS[kind]} isOn={isEnabled} onChange={setEnabled} />;
}

export function NotificationsScreen(): ReactNode {
  const { openAlarmSettings } = useServices().notifications;
  return (
    <Screen header={<ScreenHeader title="Notifications" />} gap={20}>
      <PermissionBanner />
      <Section title="Notify me">
        <ListCard>
          {NOTIFICATION_KINDS.map((kind) => (
            <KindRow key={kind} kind={kind} />
          ))}
        </ListCard>
        <Text variant="footnote" color="textTertiary">
          These choices apply to this phone.
        </Text>
      </Section>
      {openAlarmSettings && (
        <Section title="Alerts arriving late?">
          <ListCard>
            <ListRow
              icon={AlarmClock}
              title="Alarms and reminders"
              subtitle="Allow this so Android ends your rest on the second"
              hasChevron
              onPress={() => void openAlarmSettings()}
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
