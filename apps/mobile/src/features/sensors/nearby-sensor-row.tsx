import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { useColors } from '../../ui/theme/theme';
import { getSensorIcon } from './sensor-icon';
import { getSensorLabel } from './sensor-labels';
import { MAX_SIGNAL_LEVEL, type NearbySensor } from './sensor-scan';

function SignalBars({ level }: { level: number }): ReactNode {
  const colors = useColors();
  return (
    <Row accessible role="img" aria-label={`Signal ${level} of ${MAX_SIGNAL_LEVEL}`} gap={2} align="flex-end">
      {Array.from({ length: MAX_SIGNAL_LEVEL }, (_, index) => (
        <View
          key={index}
          style={{
            width: 3,
            height: 5 + 3 * index,
            borderRadius: 1,
            backgroundColor: index < level ? colors.textSecondary : colors.border,
          }}
        />
      ))}
    </Row>
  );
}

export function NearbySensorRow({ sensor, onPair }: { sensor: NearbySensor; onPair: () => void }): ReactNode {
  return (
    <ListRow
      leading={<Icon icon={getSensorIcon(sensor.types)} size={22} />}
      title={sensor.name}
      subtitle={getSensorLabel(sensor.types)}
      trailing={
        <>
          {sensor.signalLevel !== null && <SignalBars level={sensor.signalLevel} />}
          <Button
            label="Pair"
            spokenLabel={`Pair ${sensor.name}`}
            variant="secondary"
            size="small"
            onPress={onPair}
          />
        </>
      }
    />
  );
}
