import type { ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { getLocalDate } from '../../platform/clock';
import { useServices } from '../../platform/services-context';
import { useToday } from '../../platform/use-clock';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import type { SensorStatus } from './sensor-feed';
import { getSensorIcon } from './sensor-icon';
import { formatLastSeen, getSensorLabel, listLiveValues } from './sensor-labels';

const STATE_CAPTIONS = {
  connected: { label: 'Connected', color: 'accent' },
  connecting: { label: 'Connecting', color: 'textSecondary' },
  lost: { label: 'Reconnecting', color: 'warning' },
} as const;

function ConnectionCaption({ sensor, state }: SensorStatus): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  if (state === 'notFound') return formatLastSeen(getLocalDate(clock, sensor.lastSeenAt), today);
  const { label, color } = STATE_CAPTIONS[state];
  return (
    <>
      <Text variant="footnote" color={color}>
        {label}
      </Text>
      {` · ${getSensorLabel(sensor.types).toLowerCase()}`}
    </>
  );
}

export function PairedSensorRow({
  status,
  onPress,
}: {
  status: SensorStatus;
  onPress: () => void;
}): ReactNode {
  const { sensor, state } = status;
  const [mainValue] = listLiveValues(status, useProfile().unit);
  return (
    <ListRow
      leading={
        <Icon
          icon={getSensorIcon(sensor.types)}
          size={22}
          color={state === 'connected' ? 'textPrimary' : 'textTertiary'}
        />
      }
      title={sensor.name}
      subtitle={<ConnectionCaption {...status} />}
      trailing={
        mainValue ? (
          <Quantity variant="title2" value={mainValue.value} unit={mainValue.unit} />
        ) : (
          <Quantity variant="title2" value="—" color="textTertiary" />
        )
      }
      onPress={onPress}
    />
  );
}
