import { SENSOR_TIMEOUT_MS, type CardioActivity, type CardioMovement, type Recording } from '@tracker/core';
import type { Unsubscribe } from '../../../platform/emitter';
import type { SensorFeed } from '../../sensors/sensor-feed';
import type { SourceStatus } from './live-metrics';
import { LocationFeed, type LocationServices } from './location-feed';

/** Shorter than a second, so that timer drift cannot skip a displayed second. */
const TICK_INTERVAL_MS = 500;

/**
 * Feeds location and sensor data into a recording. Every fix and packet is also a tick, because Android
 * suspends JavaScript timers in the background.
 */
export class RecordingSources {
  readonly location: LocationFeed | null;
  private externalHeartRate = { bpm: 0, receivedAt: -Infinity };
  private readonly timer: ReturnType<typeof setInterval>;
  private readonly unsubscribeFromSensors: Unsubscribe;

  constructor(
    { sport, indoor }: CardioActivity,
    private readonly recording: Recording,
    private readonly sensorFeed: SensorFeed,
    private readonly services: LocationServices,
    private readonly onTick: () => void,
  ) {
    this.location = indoor
      ? null
      : new LocationFeed(sport, services, (movements) => this.addMovements(movements));
    this.unsubscribeFromSensors = sensorFeed.subscribe((movement) =>
      this.addMovements(indoor && movement ? [movement] : []),
    );
    this.timer = setInterval(onTick, TICK_INTERVAL_MS);
  }

  addExternalHeartRate(bpm: number): void {
    this.externalHeartRate = { bpm, receivedAt: this.services.clock.getNow() };
    this.onTick();
  }

  /** Gives the recording the current sensor values. A strap takes precedence over an external heart rate. */
  updateReadings(): void {
    const { heartRateBpm, powerW, cadencePerMin, strokeRateSpm } = this.sensorFeed.getReadings();
    const { bpm, receivedAt } = this.externalHeartRate;
    const externalBpm = this.services.clock.getNow() - receivedAt <= SENSOR_TIMEOUT_MS ? bpm : undefined;
    this.recording.readings = {
      heartRateBpm: heartRateBpm ?? externalBpm,
      powerW: powerW ?? undefined,
      cadenceRpm: strokeRateSpm ?? cadencePerMin ?? undefined,
    };
  }

  getStatus(now: number): SourceStatus {
    return {
      locationPermission: this.location?.permission ?? null,
      gpsSignal: this.location?.getSignal(now) ?? 'searching',
      sensors: this.sensorFeed.listSensors(),
    };
  }

  close(): void {
    clearInterval(this.timer);
    this.unsubscribeFromSensors();
    this.sensorFeed.close();
    this.location?.close();
  }

  private addMovements(movements: readonly CardioMovement[]): void {
    const now = this.services.clock.getNow();
    this.updateReadings();
    for (const movement of movements) {
      // Satellite time can be ahead of the phone's clock.
      this.recording.addMovement({ ...movement, t: Math.min(movement.t, now) });
    }
    this.onTick();
  }
}
