import {
  listAdvertisedSensorTypes,
  SECOND_MS,
  SENSOR_ADDRESSES,
  SENSOR_TIMEOUT_MS,
  type SensorType,
} from '@tracker/core';
import type { Advertisement } from '../../platform/bluetooth';
import type { Unsubscribe } from '../../platform/emitter';
import type { SensorServices } from './sensor-hub';
import { getSensorLabel } from './sensor-labels';

const SENSOR_SERVICES = [...new Set(Object.values(SENSOR_ADDRESSES).map(({ service }) => service))];
const DISCOVERY_TIMEOUT_MS = 15 * SECOND_MS;
/** The weakest signal of each level. */
const SIGNAL_LEVELS_DBM = [-Infinity, -85, -72, -60];
export const MAX_SIGNAL_LEVEL = SIGNAL_LEVELS_DBM.length;

export interface NearbySensor {
  id: string;
  name: string;
  types: SensorType[];
  /** From 1 to `MAX_SIGNAL_LEVEL`, or null when it is unknown. */
  signalLevel: number | null;
}

export interface ScanResult {
  /** In order of discovery, so that rows do not move when signals change. */
  sensors: NearbySensor[];
  /** The scan continues after the timeout. */
  hasTimedOut: boolean;
  hasFailed: boolean;
}

function toNearbySensor({ deviceId, name, services, rssiDbm }: Advertisement): NearbySensor {
  const types = listAdvertisedSensorTypes(services);
  return {
    id: deviceId,
    name: name?.trim() || `${getSensorLabel(types)} ${deviceId.replaceAll(':', '').slice(-4)}`,
    types,
    signalLevel: rssiDbm === null ? null : SIGNAL_LEVELS_DBM.filter((minDbm) => rssiDbm >= minDbm).length,
  };
}

/** Reports the sensors in range once a second, because a gym produces hundreds of advertisements in that time. */
export function scanForSensors(
  { bluetooth, clock }: SensorServices,
  onResult: (result: ScanResult) => void,
): Unsubscribe {
  const startedAt = clock.getNow();
  const advertisements = new Map<string, Advertisement & { receivedAt: number }>();
  let hasFailed = false;

  // A device may spread its name and services over several advertisements.
  function mergeAdvertisement(advertisement: Advertisement): void {
    const previous = advertisements.get(advertisement.deviceId) ?? advertisement;
    advertisements.set(advertisement.deviceId, {
      ...advertisement,
      name: advertisement.name ?? previous.name,
      services: [...new Set([...previous.services, ...advertisement.services])],
      receivedAt: clock.getNow(),
    });
  }

  function reportResult(): void {
    const now = clock.getNow();
    const sensors = [...advertisements.values()]
      // A device without a signal strength is connected to another app and is reported only once.
      .filter(({ rssiDbm, receivedAt }) => rssiDbm === null || now - receivedAt <= SENSOR_TIMEOUT_MS)
      .filter(({ services }) => services.length > 0)
      .map(toNearbySensor);
    onResult({ sensors, hasTimedOut: now - startedAt >= DISCOVERY_TIMEOUT_MS, hasFailed });
  }

  const stopScan = bluetooth.scanForDevices(SENSOR_SERVICES, {
    onAdvertisement: mergeAdvertisement,
    onError() {
      hasFailed = true;
      advertisements.clear();
    },
  });
  const interval = setInterval(reportResult, SECOND_MS);
  return () => {
    clearInterval(interval);
    stopScan();
  };
}
