import { EXPERIENCE_LABELS, formatWeight } from '@tracker/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/account/account-context';
import { useProfile } from '../../data/hooks';
import { ListCard, ListRow, Section } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { SensorsRow } from '../sensors/sensors-row';
import { IntegrationsRow } from '../integrations/integrations-row';
import { DataSection } from '../export/data-section';
import { NotificationsRow } from '../notifications/notifications-row';
import { AccountSection } from './account-section';
import { TrainingSection } from './training-section';

function ProfileRow(): ReactNode {
  const styles = useStyles();
  const name = useAccount().email ?? 'Apple account';
  const { bodyweightKg, unit, experience, daysPerWeek } = useProfile();
  return (
    <ListRow
      leading={
        <View style={styles.avatar}>
          <Text variant="title2" color="accent">
            {name.charAt(0).toUpperCase()}
          </Text>
        </View>
      }
      title={name}
      subtitle={`${formatWeight(bodyweightKg, unit)} ${unit} · ${EXPERIENCE_LABELS[experience]} · ${daysPerWeek} days a week`}
      hasChevron
      onPress={() => router.push('/settings/profile')}
    />
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" />} gap={20}>
      <ProfileRow />
      <TrainingSection />
      <Section title="Connections">
        <ListCard>
          <IntegrationsRow />
          <SensorsRow />
          <NotificationsRow />
        </ListCard>
      </Section>
      <DataSection />
      <AccountSection />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSubtle,
  },
}));
