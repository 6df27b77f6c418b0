import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Droplet from 'lucide-react-native/icons/droplet';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Column } from '../../ui/layout';
import { ListCard, ListRow, Section } from '../../ui/list';
import { Text } from '../../ui/text';
import { ScanRadar } from './scan-radar';
import type { NearbySensor } from './sensor-scan';
import type { PairingState } from './use-pairing';

const DESCRIPTIONS: Record<PairingState, { icon: LucideIcon; title: string; message: string }> = {
  scanning: {
    icon: Bluetooth,
    title: 'Looking for sensors',
    message: 'Wear your strap or turn the pedals to wake them.',
  },
  nothingFound: {
    icon: Bluetooth,
    title: 'No sensors found',
    message: 'Still looking. Keep your sensor close to the phone.',
  },
  scanFailed: {
    icon: CircleAlert,
    title: 'Couldn’t look for sensors',
    message:
      Platform.OS === 'android'
        ? 'Check that Location is on, or turn Bluetooth off and on.'
        : 'Turn Bluetooth off and on, then try again.',
  },
  off: {
    icon: BluetoothOff,
    title: 'Turn on Bluetooth',
    message: 'Your sensors reconnect as soon as it’s on.\nYou can still record without them.',
  },
  denied: {
    icon: Lock,
    title: 'Allow Bluetooth access',
    message: 'Allow it in Settings to find nearby sensors.\nYou can still record without them.',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t available',
    message: 'This phone can’t connect to sensors.\nYou can still record without them.',
  },
};

interface PairingStatusProps {
  state: PairingState;
  nearbySensors: readonly NearbySensor[];
}

export function PairingStatus({ state, nearbySensors }: PairingStatusProps): ReactNode {
  const { icon, title, message } = DESCRIPTIONS[state];
  const isScanning = state === 'scanning' || state === 'nothingFound';
  return (
    <Column align="center" gap={isScanning ? 4 : 12} style={!isScanning && { paddingVertical: 12 }}>
      <ScanRadar icon={icon} isScanning={isScanning} sensors={nearbySensors} />
      <Column aria-live="polite" gap={isScanning ? 2 : 6}>
        <Text role="heading" variant={isScanning ? 'title2' : 'title1'} align="center">
          {title}
        </Text>
        <Text variant={isScanning ? 'footnote' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

export function PairingTips(): ReactNode {
  return (
    <Section title="Things to try">
      <ListCard>
        <ListRow icon={Droplet} title="Wake it up" subtitle="Wet the strap and wear it, or start moving." />
        <ListRow
          icon={Unlink}
          title="Disconnect it elsewhere"
          subtitle="A watch or another app may be using it."
        />
        <ListRow icon={BatteryLow} title="Check its battery" subtitle="A weak battery shortens the range." />
      </ListCard>
    </Section>
  );
}
