import {
  decodeSensorPacket,
  DEFAULT_WHEEL_CIRCUMFERENCE_MM,
  findSensorType,
  listDiscoveredSensorTypes,
  SENSOR_ADDRESSES,
  type PairedSensor,
  type SensorActivity,
} from '@tracker/core';
import { runSilently } from '../../platform/background-task';
import type { Unsubscribe } from '../../platform/emitter';
import type { KeyValueStore } from '../../platform/key-value-store';
import type { Services } from '../../platform/services';
import { openPairedSensors, type PairedSensors } from './paired-sensors';
import { SensorFeed } from './sensor-feed';

export type SensorServices = Pick<Services, 'bluetooth' | 'clock'>;

/** Keeps one connection to each paired sensor that an open feed needs. */
export class SensorHub {
  readonly pairedSensors: PairedSensors;
  private readonly feeds = new Set<SensorFeed>();
  private readonly connections = new Map<string, Unsubscribe>();
  private unsubscribeFromState: Unsubscribe | null = null;
  private isBluetoothOn = false;

  constructor(
    deviceState: KeyValueStore,
    private readonly services: SensorServices,
  ) {
    this.pairedSensors = openPairedSensors(deviceState);
    this.pairedSensors.subscribe(() => this.reconcileConnections());
  }

  /** Connects the sensors that measure `activity`, or all sensors without one, until the feed is closed. */
  openFeed(activity?: SensorActivity): SensorFeed {
    const feed = new SensorFeed(this.pairedSensors, this.services.clock, activity, () => {
      this.feeds.delete(feed);
      this.reconcileConnections();
    });
    this.feeds.add(feed);
    this.reconcileConnections();
    return feed;
  }

  private reconcileConnections(): void {
    const requiredIds = this.pairedSensors
      .listSensors()
      .filter((sensor) => [...this.feeds].some((feed) => feed.needsSensor(sensor)))
      .map(({ id }) => id);
    // Subscribing can show the permission prompt, which someone without sensors must not see.
    if (requiredIds.length > 0) this.startStateSubscription();
    else this.stopStateSubscription();

    const connectableIds = this.isBluetoothOn ? requiredIds : [];
    for (const [id, disconnect] of this.connections) {
      if (connectableIds.includes(id)) continue;
      this.connections.delete(id);
      disconnect();
    }
    for (const id of connectableIds) {
      if (!this.connections.has(id)) this.connections.set(id, this.connectSensor(id));
    }
  }

  private startStateSubscription(): void {
    this.unsubscribeFromState ??= this.services.bluetooth.subscribeToState((state) => {
      this.isBluetoothOn = state === 'on';
      this.reconcileConnections();
    });
  }

  private stopStateSubscription(): void {
    this.unsubscribeFromState?.();
    this.unsubscribeFromState = null;
    this.isBluetoothOn = false;
  }

  private connectSensor(id: string): Unsubscribe {
    return this.services.bluetooth.subscribeToDevice(id, Object.values(SENSOR_ADDRESSES), {
      onConnect: (characteristics) => {
        const types = listDiscoveredSensorTypes(characteristics);
        if (types.length > 0) this.saveDiscovery(id, { types, lastSeenAt: this.services.clock.getNow() });
      },
      onPacket: (characteristic, bytes) => this.dispatchPacket(id, characteristic, bytes),
    });
  }

  private dispatchPacket(id: string, characteristic: number, bytes: Uint8Array): void {
    const sensor = this.pairedSensors.findSensor(id);
    const type = findSensorType(characteristic);
    if (!sensor || !type) return;
    const packet = decodeSensorPacket(characteristic, bytes);
    if (packet.wheelRevolutionCount !== undefined && sensor.wheelCircumferenceMm === null)
      this.saveDiscovery(id, { wheelCircumferenceMm: DEFAULT_WHEEL_CIRCUMFERENCE_MM });
    for (const feed of this.feeds) feed.addPacket(sensor, type, packet);
  }

  /** The device reports these fields again, so a failed write must not interrupt its data. */
  private saveDiscovery(id: string, fields: Partial<PairedSensor>): void {
    runSilently(`Updating paired sensor ${id}`, () => this.pairedSensors.updateSensor(id, fields));
  }
}
