import type { PairedSensor } from '@tracker/core';
import { useSyncExternalStore } from 'react';
import { useAccount } from '../../data/account/account-context';
import { memoizeByKey } from '../../data/memoize-by-key';
import type { LocalStore } from '../../data/store/local-store';
import { useServices } from '../../platform/services-context';
import { SensorHub, type SensorServices } from './sensor-hub';

/** Returns the one hub of the account that owns `store`. */
export const getSensorHub = memoizeByKey(
  (store: LocalStore, services: SensorServices) => new SensorHub(store.storage.deviceState, services),
);

export function useSensorHub(): SensorHub {
  return getSensorHub(useAccount().store, useServices());
}

export function usePairedSensors(): readonly PairedSensor[] {
  const { subscribe, listSensors } = useSensorHub().pairedSensors;
  return useSyncExternalStore(subscribe, listSensors);
}
