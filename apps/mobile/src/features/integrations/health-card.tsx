import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useHasPulled } from '../../data/hooks';
import type { HealthAccess } from '../../platform/health-store';
import { useServices } from '../../platform/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconCircle } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { attemptSave } from '../../ui/toast';
import { ConnectedText } from './connected-text';
import { isImportRunning } from './health-sync';
import { PastImportStatus } from './past-import-status';
import { useHealthLink } from './use-health-link';

const BLOCKED_LABELS: Partial<Record<HealthAccess, string>> = {
  denied: 'Access is off',
  installRequired: 'Not set up',
  unavailable: 'Not available',
};

function HealthNotice(): ReactNode {
  const { healthStore } = useServices();
  const { healthSync, name, access, hasSyncFailed } = useHealthLink();
  const hasPulled = useHasPulled();
  if (access === 'denied') {
    return (
      <Banner
        icon={Lock}
        tone="warning"
        title="Allow access to import"
        message={`Past workouts can’t be read until you allow it in ${name}.`}
        action={{ label: 'Open', onPress: () => healthStore.openSettings(access) }}
      />
    );
  }
  if (access === 'installRequired') {
    return (
      <Banner
        icon={Download}
        tone="warning"
        title={`Get ${name}`}
        message="Install or update it from Google Play, then come back."
        action={{ label: 'Open', onPress: () => healthStore.openSettings(access) }}
      />
    );
  }
  if (access === 'unavailable') {
    return (
      <Banner
        icon={HeartOff}
        title={`${name} isn’t on this device`}
        message="You can still record cardio here, or connect a platform."
      />
    );
  }
  if (hasSyncFailed) {
    return (
      <Banner
        icon={CloudAlert}
        title="The last sync didn’t finish"
        message="It runs again each time you open the app."
        action={{ label: 'Retry', onPress: () => void healthSync.syncChanges() }}
      />
    );
  }
  return (
    !hasPulled && (
      <Banner
        icon={CloudDownload}
        title="Your history is still downloading"
        message="You can import as soon as it’s here."
      />
    )
  );
}

function DataFlow({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column accessible fill gap={4}>
      <Text variant="overline" color="textTertiary">
        {title}
      </Text>
      <Text variant="footnote">{text}</Text>
    </Column>
  );
}

export function HealthCard(): ReactNode {
  const { healthSync, name, access, isConnected, lastSyncAt, pastImport } = useHealthLink();
  const hasPulled = useHasPulled();
  const blockedLabel = access && BLOCKED_LABELS[access];

  function setConnected(shouldConnect: boolean): void {
    if (shouldConnect) void healthSync.connectStore();
    else attemptSave(() => healthSync.disconnectStore());
  }

  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconCircle icon={Heart} color="danger" background="dangerSubtle" />
        <Column fill>
          <Text role="heading" variant="headline">
            {name}
          </Text>
          {isConnected ? (
            <ConnectedText lastSyncAt={lastSyncAt} />
          ) : (
            <Text variant="footnote" color={blockedLabel ? 'warning' : 'textSecondary'}>
              {blockedLabel ?? 'Not connected'}
            </Text>
          )}
        </Column>
        {access !== 'unavailable' && access !== 'installRequired' && (
          <Switch label={name} isOn={isConnected} onChange={setConnected} />
        )}
      </Row>
      <Divider />
      <Row gap={16} align="flex-start" style={{ paddingBottom: 4 }}>
        <DataFlow title="Reads" text="Workouts, heart rate, sleep and HRV" />
        <Divider isVertical />
        <DataFlow title="Writes" text={'Sessions you finish\u00A0here'} />
      </Row>
      <HealthNotice />
      <Button
        icon={Download}
        label="Import past cardio"
        isDisabled={Boolean(blockedLabel) || !hasPulled}
        isBusy={isImportRunning(pastImport)}
        onPress={() => void healthSync.importPastWorkouts()}
      />
      {!blockedLabel && <PastImportStatus state={pastImport} storeName={name} />}
    </Card>
  );
}
