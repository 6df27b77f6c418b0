import { DEFAULT_WHEEL_CIRCUMFERENCE_MM, formatInteger } from '@tracker/core';
import Ruler from 'lucide-react-native/icons/ruler';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { Card, DividedList, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { MetricTile } from '../../ui/metric';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { attemptSave, showToast } from '../../ui/toast';
import type { SensorStatus } from './sensor-feed';
import { getSensorLabel, listLiveValues } from './sensor-labels';
import { useSensorHub } from './use-sensor-hub';
import { WheelSheet } from './wheel-sheet';

function LiveValues({ status }: { status: SensorStatus }): ReactNode {
  const liveValues = listLiveValues(status, useProfile().unit);
  return (
    <Card background="surfaceRaised">
      {liveValues.length === 0 ? (
        <Text color="textSecondary">No readings. Wake the sensor and keep it close to the phone.</Text>
      ) : (
        <Row gap={32} wrap>
          {liveValues.map((liveValue) => (
            <MetricTile key={liveValue.label} {...liveValue} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function SensorSheet({ status, onClose }: { status: SensorStatus; onClose: () => void }): ReactNode {
  const { sensor } = status;
  const { pairedSensors } = useSensorHub();
  const [isEditingWheel, setIsEditingWheel] = useState(false);
  const hasWheel = sensor.wheelCircumferenceMm !== null || sensor.types.includes('speedCadence');
  const circumferenceMm = sensor.wheelCircumferenceMm ?? DEFAULT_WHEEL_CIRCUMFERENCE_MM;

  function saveCircumference(wheelCircumferenceMm: number): void {
    if (attemptSave(() => pairedSensors.updateSensor(sensor.id, { wheelCircumferenceMm })))
      setIsEditingWheel(false);
  }

  function forgetSensor(): void {
    if (!attemptSave(() => pairedSensors.removeSensor(sensor.id))) return;
    onClose();
    showToast(`Forgot ${sensor.name}`, {
      label: 'Undo',
      onPress: () => attemptSave(() => pairedSensors.addSensor(sensor)),
    });
  }

  if (isEditingWheel)
    return (
      <WheelSheet
        circumferenceMm={circumferenceMm}
        onSave={saveCircumference}
        onClose={() => setIsEditingWheel(false)}
      />
    );
  return (
    <Sheet title={sensor.name} subtitle={getSensorLabel(sensor.types)} onClose={onClose}>
      <LiveValues status={status} />
      <DividedList>
        {hasWheel && (
          <ListRow
            icon={Ruler}
            title="Wheel circumference"
            value={`${formatInteger(circumferenceMm)} mm`}
            hasChevron
            onPress={() => setIsEditingWheel(true)}
          />
        )}
        <ListRow icon={Unlink} title="Forget this sensor" isDestructive onPress={forgetSensor} />
      </DividedList>
    </Sheet>
  );
}
