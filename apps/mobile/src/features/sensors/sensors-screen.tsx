import { useState, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { ListCard, Section } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { NearbySensorRow } from './nearby-sensor-row';
import { PairedSensorRow } from './paired-sensor-row';
import { PairingStatus, PairingTips } from './pairing-status';
import { SensorSheet } from './sensor-sheet';
import { usePairing, type PairingState } from './use-pairing';

function PairingActions({ state, onRetry }: { state: PairingState; onRetry: () => void }): ReactNode {
  const { bluetooth } = useServices();
  if (state === 'off' || state === 'denied') {
    return (
      <>
        <Button label="Open Settings" onPress={() => bluetooth.openSettings(state)} />
        <Button label="Continue without sensors" variant="secondary" onPress={goBack} />
      </>
    );
  }
  if (state === 'scanFailed') return <Button label="Try again" onPress={onRetry} />;
  return <Button label={state === 'unsupported' ? 'Continue without sensors' : 'Done'} onPress={goBack} />;
}

export function SensorsScreen(): ReactNode {
  const { state, pairedStatuses, nearbySensors, pairSensor, restartScan } = usePairing();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedStatus = pairedStatuses.find(({ sensor }) => sensor.id === selectedId);
  return (
    <Screen
      header={<ScreenHeader title="Sensors" />}
      footer={<PairingActions state={state} onRetry={restartScan} />}
      gap={20}
    >
      <PairingStatus state={state} nearbySensors={nearbySensors} />
      {pairedStatuses.length > 0 && (
        <Section title="Your sensors">
          <ListCard>
            {pairedStatuses.map((status) => (
              <PairedSensorRow
                key={status.sensor.id}
                status={status}
                onPress={() => setSelectedId(status.sensor.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {nearbySensors.length > 0 && (
        <Section title="Nearby">
          <ListCard>
            {nearbySensors.map((sensor) => (
              <NearbySensorRow key={sensor.id} sensor={sensor} onPair={() => pairSensor(sensor)} />
            ))}
          </ListCard>
        </Section>
      )}
      {state === 'nothingFound' && <PairingTips />}
      {selectedStatus && <SensorSheet status={selectedStatus} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}
