import type { PairedSensor } from '@tracker/core';
import { useSyncExternalStore } from 'react';
import { useAccount } from '../../data/account/account-context';
import type { LocalStore } from '../../data/store/local-store';
import { useServices } from '../../platform/services-context';
import { SensorHub, type SensorServices } from './sensor-hub';

const hubs = new WeakMap<LocalStore, SensorHub>();

/** Returns the one hub of the account that owns `store`. */
export function getSensorHub(store: LocalStore, services: SensorServices): SensorHub {
  const hub = hubs.get(store) ?? new SensorHub(store.storage.deviceState, services);
  hubs.set(store, hub);
  return hub;
}

export function useSensorHub(): SensorHub {
  return getSensorHub(useAccount().store, useServices());
}

export function usePairedSensors(): readonly PairedSensor[] {
  const { subscribe, listSensors } = useSensorHub().pairedSensors;
  return useSyncExternalStore(subscribe, listSensors);
}
