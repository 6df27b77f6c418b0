import { NO_SENSOR_READINGS } from '@tracker/core';
import { useEffect, useState } from 'react';
import type { BluetoothState } from '../../platform/bluetooth';
import { useServices } from '../../platform/services-context';
import { attemptSave } from '../../ui/toast';
import type { SensorStatus } from './sensor-feed';
import { scanForSensors, type NearbySensor, type ScanResult } from './sensor-scan';
import { useSensorHub } from './use-sensor-hub';
import { useSensorStatuses } from './use-sensor-statuses';

export type PairingState = 'scanning' | 'nothingFound' | 'scanFailed' | 'off' | 'denied' | 'unsupported';

interface Pairing {
  state: PairingState;
  pairedStatuses: SensorStatus[];
  nearbySensors: NearbySensor[];
  pairSensor: (sensor: NearbySensor) => void;
  restartScan: () => void;
}

const EMPTY_SCAN_RESULT: ScanResult = { sensors: [], hasTimedOut: false, hasFailed: false };

function useBluetoothState(): BluetoothState {
  const { bluetooth } = useServices();
  const [state, setState] = useState<BluetoothState>('unknown');
  useEffect(() => bluetooth.subscribeToState(setState), [bluetooth]);
  return state;
}

/** Scans while the app is in the foreground. A failure stops the scan until it is restarted. */
function useScan(isBluetoothOn: boolean): ScanResult & { restartScan: () => void } {
  const services = useServices();
  const [result, setResult] = useState(EMPTY_SCAN_RESULT);
  const [isForeground, setIsForeground] = useState(true);
  const isScanning = isBluetoothOn && isForeground && !result.hasFailed;
  useEffect(() => services.appLifecycle.subscribe(setIsForeground), [services]);
  useEffect(() => (isScanning ? scanForSensors(services, setResult) : undefined), [services, isScanning]);
  return { ...(isBluetoothOn ? result : EMPTY_SCAN_RESULT), restartScan: () => setResult(EMPTY_SCAN_RESULT) };
}

export function usePairing(): Pairing {
  const { clock } = useServices();
  const { pairedSensors } = useSensorHub();
  const bluetoothState = useBluetoothState();
  const statuses = useSensorStatuses();
  const scan = useScan(bluetoothState === 'on');
  const isUnavailable = bluetoothState !== 'on' && bluetoothState !== 'unknown';

  function getPairingState(): PairingState {
    if (isUnavailable) return bluetoothState;
    if (scan.hasFailed) return 'scanFailed';
    const hasFoundSensor = scan.sensors.length > 0 || statuses.some(({ state }) => state === 'connected');
    return scan.hasTimedOut && !hasFoundSensor ? 'nothingFound' : 'scanning';
  }

  return {
    state: getPairingState(),
    pairedStatuses: isUnavailable
      ? statuses.map(({ sensor }) => ({ sensor, state: 'notFound', readings: NO_SENSOR_READINGS }))
      : statuses,
    nearbySensors: scan.sensors.filter(({ id }) => !statuses.some(({ sensor }) => sensor.id === id)),
    pairSensor({ id, name, types }) {
      attemptSave(() =>
        pairedSensors.addSensor({ id, name, types, lastSeenAt: clock.getNow(), wheelCircumferenceMm: null }),
      );
    },
    restartScan: scan.restartScan,
  };
}
