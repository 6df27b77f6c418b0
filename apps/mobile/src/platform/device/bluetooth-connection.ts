import type { GattAddress } from '@tracker/core';
import { toByteArray } from 'base64-js';
import type { BleManager, Device, Subscription } from 'react-native-ble-plx';
import type { ConnectionListener } from '../bluetooth';

/** Some machines send 32 bytes, and Android's default MTU carries 20. */
const REQUESTED_MTU = 185;
const MIN_ATTEMPT_DURATION_MS = 1000;
const MAX_IMMEDIATE_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 5000;

/** Expands a 16-bit id to the lowercase 128-bit form that the library uses. */
export function toGattUuid(id: number): string {
  return `${id.toString(16).padStart(8, '0')}-0000-1000-8000-00805f9b34fb`;
}

async function discoverAddresses(device: Device, addresses: readonly GattAddress[]): Promise<GattAddress[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = (await Promise.all(services.map((service) => service.characteristics()))).flat();
  return addresses.filter((address) =>
    characteristics.some(
      ({ serviceUUID, uuid }) =>
        serviceUUID === toGattUuid(address.service) && uuid === toGattUuid(address.characteristic),
    ),
  );
}

/**
 * Keeps one device connected. JavaScript timers may not run while the phone is locked, so the disconnection event
 * itself starts the next request, which has no timeout: the system completes it when the device returns.
 */
export class BluetoothConnection {
  private isOpen = true;
  private endAttempt: (() => void) | null = null;

  constructor(
    private readonly manager: Pick<BleManager, 'connectToDevice' | 'cancelDeviceConnection'>,
    private readonly deviceId: string,
    private readonly addresses: readonly GattAddress[],
    private readonly listener: ConnectionListener,
  ) {
    void this.connectUntilClosed();
  }

  close(): void {
    this.isOpen = false;
    this.endAttempt?.();
    void this.cancelConnection();
  }

  private async connectUntilClosed(): Promise<void> {
    let immediateFailureCount = 0;
    for (let attemptIndex = 0; this.isOpen; attemptIndex += 1) {
      const startedAt = Date.now();
      // On Android, a direct request is faster but expires after 30 s; `autoConnect` waits indefinitely.
      await this.runAttempt({ autoConnect: attemptIndex > 0 });
      immediateFailureCount =
        Date.now() - startedAt < MIN_ATTEMPT_DURATION_MS ? immediateFailureCount + 1 : 0;
      if (immediateFailureCount > MAX_IMMEDIATE_RETRY_COUNT)
        await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }

  /** Resolves when the connection fails, is lost or is closed. */
  private async runAttempt({ autoConnect }: { autoConnect: boolean }): Promise<void> {
    const subscriptions: Subscription[] = [];
    await new Promise<void>((endAttempt) => {
      this.endAttempt = endAttempt;
      this.manager
        .connectToDevice(this.deviceId, { autoConnect, requestMTU: REQUESTED_MTU })
        .then(async (device) => subscriptions.push(...(await this.monitorDevice(device, endAttempt))))
        .catch(() => endAttempt());
    });
    for (const subscription of subscriptions) subscription.remove();
    if (this.isOpen) await this.cancelConnection();
  }

  private async monitorDevice(device: Device, onLoss: () => void): Promise<Subscription[]> {
    const addresses = await discoverAddresses(device, this.addresses);
    if (!this.isOpen) {
      // `close` can run before the library has registered the request that it tries to cancel.
      await this.cancelConnection();
      return [];
    }
    this.listener.onConnect(addresses.map(({ characteristic }) => characteristic));
    const monitors = addresses.map(({ service, characteristic }) =>
      device.monitorCharacteristicForService(
        toGattUuid(service),
        toGattUuid(characteristic),
        (error, update) => {
          if (error) onLoss();
          else if (update?.value) this.listener.onPacket(characteristic, toByteArray(update.value));
        },
      ),
    );
    return [...monitors, device.onDisconnected(() => onLoss())];
  }

  private async cancelConnection(): Promise<void> {
    // Rejects when the device is already disconnected.
    await this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
  }
}
