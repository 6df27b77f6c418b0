import { SENSOR_ADDRESSES } from '@tracker/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BluetoothConnection } from '../../src/platform/device/bluetooth-connection';
import { createEmitter } from '../../src/platform/emitter';

const HEART_RATE_CHARACTERISTIC = {
  serviceUUID: '0000180d-0000-1000-8000-00805f9b34fb',
  uuid: '00002a37-0000-1000-8000-00805f9b34fb',
};

/** Runs pending promise callbacks but no timeout, as on a locked phone. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Connects to a heart-rate strap through a stub of the library's manager. */
async function openConnection(connectToDevice?: () => Promise<unknown>) {
  const updates = createEmitter<[Error | null, { value: string } | null]>();
  const disconnections = createEmitter();
  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [{ characteristics: async () => [HEART_RATE_CHARACTERISTIC] }],
    monitorCharacteristicForService: (_service, _characteristic, onUpdate) => ({
      remove: updates.subscribe((update) => onUpdate(...update)),
    }),
    onDisconnected: (onDisconnect) => ({ remove: disconnections.subscribe(onDisconnect) }),
  };
  const manager = {
    connectToDevice: vi.fn(connectToDevice ?? (async () => device)),
    cancelDeviceConnection: vi.fn(async () => device),
  };
  const listener = { onConnect: vi.fn(), onPacket: vi.fn() };
  const connection = new BluetoothConnection(manager, 'strap', Object.values(SENSOR_ADDRESSES), listener);
  await flushPromises();
  return { connection, manager, listener, updates, disconnections };
}

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'Date'] }));
afterEach(() => vi.useRealTimers());

describe('BluetoothConnection', () => {
  it('reports the characteristics that the device has', async () => {
    const { listener } = await openConnection();
    expect(listener.onConnect).toHaveBeenCalledWith([0x2a37]);
  });

  it('delivers a base64 value as bytes', async () => {
    const { listener, updates } = await openConnection();
    updates.emit([null, { value: 'AEg=' }]);
    expect(listener.onPacket).toHaveBeenCalledWith(0x2a37, Uint8Array.of(0, 72));
  });

  it('requests an automatic connection after a loss without a timer', async () => {
    const { manager, disconnections } = await openConnection();
    disconnections.emit();
    await flushPromises();
    expect(manager.connectToDevice).toHaveBeenLastCalledWith('strap', { autoConnect: true, requestMTU: 185 });
  });

  it('delivers each packet once after a reconnection', async () => {
    const { listener, updates, disconnections } = await openConnection();
    disconnections.emit();
    await flushPromises();
    updates.emit([null, { value: 'AEg=' }]);
    expect(listener.onPacket).toHaveBeenCalledOnce();
  });

  it('reconnects when a monitor fails', async () => {
    const { listener, updates } = await openConnection();
    updates.emit([new Error('Notify change failed'), null]);
    await flushPromises();
    expect(listener.onConnect).toHaveBeenCalledTimes(2);
  });

  it('waits 5 s after three retries that fail immediately', async () => {
    const { manager } = await openConnection(() => Promise.reject(new Error('Device not found')));
    expect(manager.connectToDevice).toHaveBeenCalledTimes(4);
    await vi.advanceTimersByTimeAsync(5000);
    expect(manager.connectToDevice).toHaveBeenCalledTimes(5);
  });

  it('cancels a pending request when it is closed, and makes no other', async () => {
    const { connection, manager } = await openConnection(() => new Promise(() => undefined));
    connection.close();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(manager.cancelDeviceConnection).toHaveBeenCalledOnce();
    expect(manager.connectToDevice).toHaveBeenCalledOnce();
  });
});
