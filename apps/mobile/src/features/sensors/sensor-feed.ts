import {
  listApplicableSensorTypes,
  SENSOR_TIMEOUT_MS,
  SensorAggregator,
  type CardioMovement,
  type PairedSensor,
  type SensorActivity,
  type SensorPacket,
  type SensorReadings,
  type SensorType,
} from '@tracker/core';
import type { Clock } from '../../platform/clock';
import { createEmitter, type Unsubscribe } from '../../platform/emitter';
import type { PairedSensors } from './paired-sensors';

/** After `SENSOR_TIMEOUT_MS` without a packet, a sensor is `lost` if it has sent one and `notFound` otherwise. */
export type SensorState = 'connecting' | 'notFound' | 'connected' | 'lost';

export interface SensorStatus {
  sensor: PairedSensor;
  state: SensorState;
  /** The values of this sensor alone. */
  readings: SensorReadings;
}

/** The sensor data of one recording or screen. Values expire when they are read, so no timer is involved. */
export class SensorFeed {
  private readonly aggregator = new SensorAggregator();
  private readonly lastPacketTimes = new Map<string, number>();
  private readonly packets = createEmitter<CardioMovement | null>();
  private readonly openedAt: number;

  constructor(
    private readonly pairedSensors: PairedSensors,
    private readonly clock: Clock,
    private readonly activity: SensorActivity | undefined,
    readonly close: () => void,
  ) {
    this.openedAt = clock.getNow();
  }

  getReadings(): SensorReadings {
    return this.aggregator.getReadings(this.clock.getNow());
  }

  listSensors(): SensorStatus[] {
    const now = this.clock.getNow();
    return this.pairedSensors
      .listSensors()
      .filter((sensor) => this.needsSensor(sensor))
      .map((sensor) => ({
        sensor,
        state: this.getSensorState(sensor, now),
        readings: this.aggregator.getSensorReadings(sensor.id, now),
      }));
  }

  /** Calls `listener` after each packet, also while the phone is locked, with the movement that it measured. */
  subscribe(listener: (movement: CardioMovement | null) => void): Unsubscribe {
    return this.packets.subscribe(listener);
  }

  needsSensor(sensor: PairedSensor): boolean {
    return !this.activity || listApplicableSensorTypes(sensor.types, this.activity).length > 0;
  }

  addPacket(sensor: PairedSensor, type: SensorType, packet: SensorPacket): void {
    if (this.activity && !listApplicableSensorTypes(sensor.types, this.activity).includes(type)) return;
    const now = this.clock.getNow();
    this.lastPacketTimes.set(sensor.id, now);
    this.packets.emit(this.aggregator.addNotification({ sensor, type, packet }, now));
  }

  private getSensorState({ id, lastSeenAt }: PairedSensor, now: number): SensorState {
    const lastPacketTime = this.lastPacketTimes.get(id);
    if (lastPacketTime !== undefined) return now - lastPacketTime <= SENSOR_TIMEOUT_MS ? 'connected' : 'lost';
    return now - Math.max(this.openedAt, lastSeenAt) <= SENSOR_TIMEOUT_MS ? 'connecting' : 'notFound';
  }
}
