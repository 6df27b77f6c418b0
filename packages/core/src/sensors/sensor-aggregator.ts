import type { CardioMovement } from '../cardio/track';
import type { SensorPacket } from './decode-packet';
import { DEFAULT_WHEEL_CIRCUMFERENCE_MM, type PairedSensor } from './paired-sensor';
import type { SensorMetric, SensorReadings } from './sensor-readings';
import { SensorSource } from './sensor-source';
import type { SensorType } from './sensor-types';

/** A dedicated sensor measures what a machine estimates. */
const EFFORT_PRIORITY: readonly SensorType[] = [
  'heartRate',
  'power',
  'speedCadence',
  'footPod',
  'bike',
  'treadmill',
  'rower',
];
/** Machines come first, so that speed and distance agree with their consoles. */
const MOTION_PRIORITY: readonly SensorType[] = [
  'bike',
  'treadmill',
  'rower',
  'speedCadence',
  'footPod',
  'power',
];

interface SourceEntry {
  sensorId: string;
  type: SensorType;
  source: SensorSource;
  /** The combined distance minus the distance of `source`. */
  distanceOffsetM: number;
}

/** Returns the entry with the highest priority that has a current `metric`; of equals, the earliest. */
function selectEntry(
  entries: readonly SourceEntry[],
  metric: SensorMetric,
  now: number,
): SourceEntry | undefined {
  const priority = metric === 'speedMps' || metric === 'distanceM' ? MOTION_PRIORITY : EFFORT_PRIORITY;
  return entries
    .filter(({ source }) => source.getValue(metric, now) !== null)
    .sort((a, b) => priority.indexOf(a.type) - priority.indexOf(b.type))[0];
}

function selectReadings(entries: readonly SourceEntry[], now: number): SensorReadings {
  const getValue = (metric: SensorMetric): number | null =>
    selectEntry(entries, metric, now)?.source.getValue(metric, now) ?? null;
  return {
    heartRateBpm: getValue('heartRateBpm'),
    powerW: getValue('powerW'),
    cadencePerMin: getValue('cadencePerMin'),
    speedMps: getValue('speedMps'),
    strokeRateSpm: getValue('strokeRateSpm'),
    distanceM: getValue('distanceM'),
  };
}

export interface SensorNotification {
  sensor: Pick<PairedSensor, 'id' | 'wheelCircumferenceMm'>;
  type: SensorType;
  packet: SensorPacket;
}

/** Combines the packets of several sensors into readings that have one source per metric. */
export class SensorAggregator {
  private readonly entries: SourceEntry[] = [];
  private distanceM = 0;

  /** Returns null unless the packet is from the current source of distance. */
  addNotification({ sensor, type, packet }: SensorNotification, now: number): CardioMovement | null {
    const entry = this.getOrCreateEntry(sensor.id, type);
    entry.source.addPacket(packet, sensor.wheelCircumferenceMm ?? DEFAULT_WHEEL_CIRCUMFERENCE_MM, now);
    if (entry !== selectEntry(this.entries, 'distanceM', now)) return null;

    const previousDistanceM = this.distanceM;
    this.advanceDistance(entry, now);
    const stepM = this.distanceM - previousDistanceM;
    const speedMps = entry.source.getValue('speedMps', now) ?? undefined;
    const isBetweenSteps = stepM === 0 && Boolean(speedMps);
    return { t: now, stepM: isBetweenSteps ? undefined : stepM, speedMps };
  }

  getReadings(now: number): SensorReadings {
    const readings = selectReadings(this.entries, now);
    return { ...readings, distanceM: readings.distanceM === null ? null : this.distanceM };
  }

  getSensorReadings(sensorId: string, now: number): SensorReadings {
    return selectReadings(
      this.entries.filter((entry) => entry.sensorId === sensorId),
      now,
    );
  }

  private getOrCreateEntry(sensorId: string, type: SensorType): SourceEntry {
    const existingEntry = this.entries.find((entry) => entry.sensorId === sensorId && entry.type === type);
    if (existingEntry) return existingEntry;
    const entry = { sensorId, type, source: new SensorSource(), distanceOffsetM: this.distanceM };
    this.entries.push(entry);
    return entry;
  }

  /** Aligns every current source with `selected`, so that a change of source neither loses nor repeats distance. */
  private advanceDistance(selected: SourceEntry, now: number): void {
    const selectedDistanceM = selected.source.getValue('distanceM', now) ?? 0;
    this.distanceM = Math.max(this.distanceM, selected.distanceOffsetM + selectedDistanceM);
    for (const entry of this.entries) {
      const sourceDistanceM = entry.source.getValue('distanceM', now);
      if (sourceDistanceM !== null) entry.distanceOffsetM = this.distanceM - sourceDistanceM;
    }
  }
}
