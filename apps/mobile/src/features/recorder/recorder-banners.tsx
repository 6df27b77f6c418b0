import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { LocationPermission } from '../../platform/location-tracker';
import { useServices } from '../../platform/services-context';
import { Banner } from '../../ui/banner';
import type { LiveMetrics } from './engine/live-metrics';

function LocationBanner({ permission }: { permission: LocationPermission | null }): ReactNode {
  const { locationTracker } = useServices();
  if (permission === null || permission === 'precise') return null;
  const isApproximate = permission === 'approximate';
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={isApproximate ? 'Precise location is off' : 'Location is off'}
      message={`Recording time only. Allow ${isApproximate ? 'precise ' : ''}location for distance, pace and a map.`}
      action={
        permission === 'undetermined'
          ? { label: 'Allow', onPress: () => void locationTracker.requestPermission() }
          : { label: 'Settings', onPress: () => void Linking.openSettings() }
      }
    />
  );
}

export function RecorderBanners({ metrics }: { metrics: LiveMetrics }): ReactNode {
  const { sport, indoor, poolLengthM } = metrics.activity;
  const lostNames = metrics.sensors.filter(({ state }) => state === 'lost').map(({ sensor }) => sensor.name);
  return (
    <>
      {metrics.hasSaveFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title="This recording isn’t being saved"
          message="Free up some space on your phone, and keep the app open until then."
        />
      )}
      {metrics.isAtLimit && (
        <Banner
          tone="warning"
          icon={Timer}
          title="48-hour limit reached"
          message="End this session to save it, then start another."
        />
      )}
      {metrics.wasInterrupted && (
        <Banner
          icon={RotateCcw}
          title="Recording recovered"
          message={`The app was closed, so your ${sport} is paused where it stopped. Resume or end it.`}
        />
      )}
      <LocationBanner permission={metrics.locationPermission} />
      {indoor && poolLengthM === null && metrics.sensors.length === 0 && (
        <Banner
          icon={Timer}
          title="No sensors connected"
          message="Pair one for live numbers, or type your distance when you end."
        />
      )}
      {lostNames.length > 0 && (
        <Banner
          tone="warning"
          icon={BluetoothSearching}
          title={`${lostNames.join(' and ')} lost`}
          message={
            metrics.phase === 'recording'
              ? `Reconnecting. Your ${sport} is still recording.`
              : 'Reconnecting.'
          }
        />
      )}
    </>
  );
}
