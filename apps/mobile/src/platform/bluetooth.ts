import type { GattAddress } from '@tracker/core';
import type { Unsubscribe } from './emitter';

/** `unknown` lasts until the system answers, which includes the time that its permission prompt is open. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  /** 16-bit service ids. */
  services: number[];
  /** Null for a device that another app has connected. */
  rssiDbm: number | null;
}

export interface ScanListener {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: () => void;
}

export interface ConnectionListener {
  /** Called after each connection with the requested characteristics that the device has. */
  onConnect: (characteristics: number[]) => void;
  onPacket: (characteristic: number, bytes: Uint8Array) => void;
}

/** A Bluetooth Low Energy central. Scanning and connecting require the state `on`. */
export interface Bluetooth {
  /** Reports the current state asynchronously, then each change. Asks for permission if it is undecided. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  scanForDevices(services: readonly number[], listener: ScanListener): Unsubscribe;
  /** Connects, and reconnects after each loss, also in the background, until unsubscribed. */
  subscribeToDevice(
    deviceId: string,
    addresses: readonly GattAddress[],
    listener: ConnectionListener,
  ): Unsubscribe;
  /** Opens the system screen where the user can resolve `state`. */
  openSettings(state: 'off' | 'denied'): void;
}
