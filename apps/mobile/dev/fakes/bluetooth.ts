import { SECOND_MS, SENSOR_ADDRESSES } from '@tracker/core';
import type {
  Bluetooth,
  BluetoothState,
  ConnectionListener,
  ScanListener,
} from '../../src/platform/bluetooth';
import { createEmitter, type Unsubscribe } from '../../src/platform/emitter';
import type { DevClock } from './clock';
import {
  advanceDeviceState,
  FAKE_SENSOR_IDS,
  FAKE_SENSORS,
  type DeviceState,
  type Effort,
  type FakeSensorId,
} from './sensor-devices';

export interface FakeBluetooth extends Bluetooth {
  getState(): BluetoothState;
  setState: (state: BluetoothState) => void;
  canScan(): boolean;
  setCanScan: (canScan: boolean) => void;
  isSensorOn(id: FakeSensorId): boolean;
  setSensorOn(id: FakeSensorId, isOn: boolean): void;
  /** Fixes these values for every sensor. */
  setEffort(effort: Partial<Effort>): void;
}

/** One device of each sensor type. Each advertises and sends GATT packets once per second of `clock`. */
export function createFakeBluetooth(clock: DevClock): FakeBluetooth {
  const stateChanges = createEmitter<BluetoothState>();
  const poweredIds = new Set(FAKE_SENSOR_IDS);
  let state: BluetoothState = 'on';
  let canScan = true;
  let fixedEffort: Partial<Effort> = {};

  const isReachable = (id: FakeSensorId): boolean => state === 'on' && poweredIds.has(id);

  function setState(nextState: BluetoothState): void {
    state = nextState;
    stateChanges.emit(state);
  }

  function emitAdvertisements(services: readonly number[], { onAdvertisement }: ScanListener): void {
    for (const deviceId of FAKE_SENSOR_IDS.filter(isReachable)) {
      const { name, type, rssiDbm } = FAKE_SENSORS[deviceId];
      const { service } = SENSOR_ADDRESSES[type];
      if (services.includes(service)) onAdvertisement({ deviceId, name, services: [service], rssiDbm });
    }
  }

  function connectSensor(id: FakeSensorId, { onConnect, onPacket }: ConnectionListener): Unsubscribe {
    const { type, effort, encodePackets } = FAKE_SENSORS[id];
    const { characteristic } = SENSOR_ADDRESSES[type];
    const startedAt = clock.getNow();
    let deviceState: DeviceState = { ...effort, elapsedSec: 0, distanceM: 0, crankRevolutions: 0 };
    let isConnected = false;

    function emitPackets(): void {
      const deltaSec = (clock.getNow() - startedAt) / SECOND_MS - deviceState.elapsedSec;
      deviceState = advanceDeviceState(deviceState, deltaSec, effort, fixedEffort);
      if (isReachable(id) && !isConnected) onConnect([characteristic]);
      isConnected = isReachable(id);
      if (!isConnected) return;
      for (const packet of encodePackets(deviceState)) onPacket(characteristic, Uint8Array.from(packet));
    }

    const firstPacketTimer = setTimeout(emitPackets, 0);
    const unsubscribe = clock.subscribeToSeconds(emitPackets);
    return () => {
      clearTimeout(firstPacketTimer);
      unsubscribe();
    };
  }

  return {
    subscribeToState(listener) {
      void Promise.resolve().then(() => stateChanges.emit(state));
      return stateChanges.subscribe(listener);
    },
    scanForDevices: (services, listener) =>
      clock.subscribeToSeconds(() => (canScan ? emitAdvertisements(services, listener) : listener.onError())),
    subscribeToDevice: (deviceId, _addresses, listener) => connectSensor(deviceId as FakeSensorId, listener),
    // Acts as a user who resolves the problem in the system settings.
    openSettings: () => setState('on'),
    getState: () => state,
    setState,
    canScan: () => canScan,
    setCanScan(value) {
      canScan = value;
    },
    isSensorOn: (id) => poweredIds.has(id),
    setSensorOn(id, isOn) {
      if (isOn) poweredIds.add(id);
      else poweredIds.delete(id);
    },
    setEffort(effort) {
      fixedEffort = { ...fixedEffort, ...effort };
    },
  };
}
