import { listApplicableSensorTypes, type CardioActivity } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState, type ReactNode } from 'react';
import type { LocationPermission } from '../../platform/location-tracker';
import { useServices } from '../../platform/services-context';
import { TextButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { getSensorIcon } from '../sensors/sensor-icon';
import { usePairedSensors } from '../sensors/use-sensor-hub';

interface Source {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

const LOCATION_SOURCES: Record<LocationPermission, Source> = {
  precise: { icon: LocateFixed, color: 'accent', label: 'GPS on' },
  undetermined: { icon: LocateFixed, color: 'textSecondary', label: 'Asks for your location' },
  approximate: { icon: MapPinOff, color: 'warning', label: 'Precise location is off' },
  denied: { icon: MapPinOff, color: 'warning', label: 'Location is off' },
};

function SourceLabel({ icon, color, label }: Source): ReactNode {
  return (
    <Row gap={6}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function LocationLabel(): ReactNode {
  const { locationTracker } = useServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  useEffect(() => void locationTracker.getPermission().then(setPermission), [locationTracker]);
  return permission && <SourceLabel {...LOCATION_SOURCES[permission]} />;
}

interface SourceStatusRowProps {
  activity: Pick<CardioActivity, 'sport' | 'indoor'>;
  onOpenSensors: () => void;
}

/** Lists what will measure the activity. */
export function SourceStatusRow({ activity, onOpenSensors }: SourceStatusRowProps): ReactNode {
  const sensors = usePairedSensors().filter(
    ({ types }) => listApplicableSensorTypes(types, activity).length > 0,
  );
  return (
    <Row gap={12}>
      <Row fill wrap style={{ columnGap: 16, rowGap: 4 }}>
        {!activity.indoor && <LocationLabel />}
        {activity.indoor && sensors.length === 0 && (
          <SourceLabel icon={BluetoothOff} color="textSecondary" label="No sensors paired" />
        )}
        {sensors.map(({ id, name, types }) => (
          <SourceLabel key={id} icon={getSensorIcon(types)} color="accent" label={name} />
        ))}
      </Row>
      <TextButton size="small" label="Sensors" onPress={onOpenSensors} />
    </Row>
  );
}
