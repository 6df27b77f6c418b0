import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { usePairedSensors } from './use-sensor-hub';

export function SensorsRow(): ReactNode {
  const pairedCount = usePairedSensors().length;
  return (
    <ListRow
      icon={Bluetooth}
      title="Sensors"
      value={pairedCount === 0 ? 'None paired' : `${pairedCount} paired`}
      hasChevron
      onPress={() => router.push('/sensors')}
    />
  );
}
