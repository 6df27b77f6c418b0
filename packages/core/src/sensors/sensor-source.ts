import { SECOND_MS } from '../time';
import type { SensorPacket } from './decode-packet';
import { RevolutionCounter } from './revolution-counter';
import { SENSOR_TIMEOUT_MS, type SensorMetric } from './sensor-readings';

/** Larger values are "not available" markers or come from packets whose flags do not match their payload. */
const MAX_VALUES: Record<SensorMetric, number> = {
  heartRateBpm: 250,
  powerW: 3000,
  cadencePerMin: 300,
  speedMps: 40,
  strokeRateSpm: 120,
  distanceM: Infinity,
};
const MAX_CRANK_REVOLUTIONS_PER_SEC = 5;
const MAX_WHEEL_REVOLUTIONS_PER_SEC = 30;
/** Some machines count distance in steps of 0.1 km or 0.1 mi. */
const MAX_ODOMETER_STEP_M = 200;
const KMH_PER_MPS = 3.6;
const UNAVAILABLE_PACE = 0xffff;
const MIN_RUNNING_SPEED_MPS = 2;
const MIN_STEPS_PER_MIN = { running: 125, walking: 70 };

function getReportedSpeedMps({ speedMps, speedKmh, paceSecPer500m }: SensorPacket): number | undefined {
  if (speedKmh !== undefined) return speedKmh / KMH_PER_MPS;
  if (paceSecPer500m === undefined) return speedMps;
  return paceSecPer500m === 0 || paceSecPer500m === UNAVAILABLE_PACE ? 0 : 500 / paceSecPer500m;
}

/** Foot pods count either one foot or both; a cadence that is too low for `speedMps` counts one. */
function getStepsPerMin(cadencePerMin: number, speedMps: number): number {
  const minStepsPerMin = MIN_STEPS_PER_MIN[speedMps >= MIN_RUNNING_SPEED_MPS ? 'running' : 'walking'];
  return cadencePerMin < minStepsPerMin ? 2 * cadencePerMin : cadencePerMin;
}

/**
 * The latest value of each metric from one characteristic of one device. Each metric expires separately,
 * because machines split a record over several packets.
 */
export class SensorSource {
  private readonly samples = new Map<SensorMetric, { value: number; receivedAt: number }>();
  private readonly crank = new RevolutionCounter(2 ** 16, MAX_CRANK_REVOLUTIONS_PER_SEC);
  private readonly wheel = new RevolutionCounter(2 ** 32, MAX_WHEEL_REVOLUTIONS_PER_SEC);
  private odometer: { totalDistanceM: number; receivedAt: number } | null = null;
  /** The first increase of a coarse total includes distance from before the first packet, so speed replaces it. */
  private hasOdometerAdvanced = false;

  getValue(metric: SensorMetric, now: number): number | null {
    const sample = this.samples.get(metric);
    return sample && now - sample.receivedAt <= SENSOR_TIMEOUT_MS ? sample.value : null;
  }

  addPacket(packet: SensorPacket, wheelCircumferenceMm: number, now: number): void {
    const { heartRateBpm, powerW, cadenceRpm, cadencePerMin, strokeRateSpm, totalDistanceM } = packet;
    const speedMps = getReportedSpeedMps(packet);
    // A heart rate of 0 means no reading.
    if (heartRateBpm && packet.hasSkinContact !== false) this.setValue('heartRateBpm', heartRateBpm, now);
    if (powerW !== undefined) this.setValue('powerW', Math.max(0, powerW), now);
    if (cadenceRpm !== undefined) this.setValue('cadencePerMin', cadenceRpm, now);
    if (cadencePerMin !== undefined)
      this.setValue('cadencePerMin', getStepsPerMin(cadencePerMin, speedMps ?? 0), now);
    if (strokeRateSpm !== undefined) this.setValue('strokeRateSpm', strokeRateSpm, now);
    if (speedMps !== undefined) this.updateSpeed(speedMps, now);
    if (totalDistanceM !== undefined) this.updateOdometer(totalDistanceM, now);
    this.updateCrank(packet, now);
    this.updateWheel(packet, wheelCircumferenceMm / 1000, now);
  }

  private setValue(metric: SensorMetric, value: number, now: number): void {
    if (value <= MAX_VALUES[metric]) this.samples.set(metric, { value, receivedAt: now });
  }

  private addDistance(deltaM: number, now: number): void {
    this.setValue('distanceM', (this.samples.get('distanceM')?.value ?? 0) + deltaM, now);
  }

  /** The total counts from the machine's own start. Its first value, a decrease and a jump only set the baseline. */
  private updateOdometer(totalDistanceM: number, now: number): void {
    const current = { totalDistanceM, receivedAt: now };
    const previous = this.odometer ?? current;
    this.odometer = current;
    const deltaM = totalDistanceM - previous.totalDistanceM;
    const maxDeltaM = MAX_ODOMETER_STEP_M + (MAX_VALUES.speedMps * (now - previous.receivedAt)) / SECOND_MS;
    const isIncrease = deltaM > 0 && deltaM <= maxDeltaM;
    const isIntegrated = !this.hasOdometerAdvanced && (this.getValue('distanceM', now) ?? 0) > 0;
    this.addDistance(isIncrease && !isIntegrated ? deltaM : 0, now);
    this.hasOdometerAdvanced ||= isIncrease;
  }

  /** Also integrates the distance, until the device's total increases. */
  private updateSpeed(speedMps: number, now: number): void {
    if (speedMps > MAX_VALUES.speedMps) return;
    const elapsedMs = now - (this.samples.get('speedMps')?.receivedAt ?? now);
    const isContinuous = elapsedMs >= 0 && elapsedMs <= SENSOR_TIMEOUT_MS;
    if (!this.hasOdometerAdvanced)
      this.addDistance(isContinuous ? (speedMps * elapsedMs) / SECOND_MS : 0, now);
    this.setValue('speedMps', speedMps, now);
  }

  private updateCrank(packet: SensorPacket, now: number): void {
    const { crankRevolutionCount: count, lastCrankEventTicks1024: ticks } = packet;
    if (count === undefined || ticks === undefined) return;
    const { revolutionsPerSec } = this.crank.addEvent({ count, ticks, ticksPerSec: 1024 }, now);
    if (revolutionsPerSec !== undefined) this.setValue('cadencePerMin', revolutionsPerSec * 60, now);
  }

  private updateWheel(packet: SensorPacket, circumferenceM: number, now: number): void {
    const { wheelRevolutionCount: count, lastWheelEventTicks1024, lastWheelEventTicks2048 } = packet;
    const ticks = lastWheelEventTicks1024 ?? lastWheelEventTicks2048;
    if (count === undefined || ticks === undefined) return;
    const ticksPerSec = lastWheelEventTicks1024 === undefined ? 2048 : 1024;
    const { revolutionCount, revolutionsPerSec } = this.wheel.addEvent({ count, ticks, ticksPerSec }, now);
    this.addDistance(revolutionCount * circumferenceM, now);
    if (revolutionsPerSec !== undefined) this.setValue('speedMps', revolutionsPerSec * circumferenceM, now);
  }
}
