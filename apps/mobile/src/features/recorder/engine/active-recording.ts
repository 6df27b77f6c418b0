import {
  HOUR_MS,
  METRES_PER_UNIT,
  MINUTE_MS,
  Recording,
  SECOND_MS,
  truncateRecordingBatches,
  type CardioActivity,
  type DistanceUnit,
  type RecordingPhase,
} from '@tracker/core';
import type { Unsubscribe } from '../../../platform/emitter';
import type { Services } from '../../../platform/services';
import type { SensorFeed } from '../../sensors/sensor-feed';
import { getRecordingMetrics, type LiveMetrics } from './live-metrics';
import type { LocationServices } from './location-feed';
import type { RecordingJournal } from './recording-journal';
import { RecordingSources } from './recording-sources';

/** Samples are about a second apart, so every fifth one starts a write. */
const SAVE_INTERVAL_MS = 4.5 * SECOND_MS;
/** After a longer downtime, a recording is recovered as paused at its last sample. */
const MAX_TRACKED_DOWNTIME_MS = 10 * MINUTE_MS;
/** The limit without location tracking, where the system routinely ends the app in a pocket or a locker. */
const MAX_UNTRACKED_DOWNTIME_MS = 3 * HOUR_MS;

export type RecordingServices = LocationServices & Pick<Services, 'keepAwake'>;

interface ActiveRecordingOptions {
  activity: CardioActivity;
  startedAt: number;
  splitUnit: DistanceUnit;
  journal: RecordingJournal;
  sensorFeed: SensorFeed;
  services: RecordingServices;
  onMetrics: (metrics: LiveMetrics) => void;
}

/** Runs one recording: restores it from its journal, samples it, saves it and publishes its metrics. */
export class ActiveRecording {
  readonly recording: Recording;
  readonly sources: RecordingSources;
  private lastSave: { sampleAt: number; phase: RecordingPhase | null } = { sampleAt: 0, phase: null };
  private lastPublication = { sampleAt: 0, second: 0 };
  private hasSaveFailed = false;
  private wasInterrupted = false;
  private releaseScreenLock: (() => void) | null = null;
  private readonly unsubscribeFromLifecycle: Unsubscribe;

  constructor(private readonly options: ActiveRecordingOptions) {
    const { activity, splitUnit, sensorFeed, services } = options;
    this.recording = new Recording(activity.sport, METRES_PER_UNIT[splitUnit]);
    this.sources = new RecordingSources(activity, this.recording, sensorFeed, services, () =>
      this.handleTick(),
    );
    this.unsubscribeFromLifecycle = services.appLifecycle.subscribe(() =>
      this.runCommand((now) => this.recording.advanceTo(now)),
    );
    this.runCommand((now) => this.restoreRecording(now));
  }

  pause(): void {
    this.runCommand((now) => this.recording.pause(now));
  }

  resume(): void {
    this.wasInterrupted = false;
    this.runCommand((now) => {
      if (this.recording.phase === 'paused') this.sources.location?.odometer.startSegment(now);
      this.recording.resume(now);
    });
  }

  endLap(countedDistanceM?: number): void {
    this.runCommand((now) => this.recording.endLap(now, countedDistanceM));
  }

  /** Returns a copy of the recording without its samples after `endedAt`. Throws if unsaved samples cannot be written. */
  readRecordingUntil(endedAt: number): Recording {
    const { activity, splitUnit, journal } = this.options;
    this.recording.saveBatch((batch) => journal.appendBatch(batch));
    const recording = new Recording(activity.sport, METRES_PER_UNIT[splitUnit]);
    for (const batch of truncateRecordingBatches(journal.readBatches(), endedAt))
      recording.replayBatch(batch);
    return recording;
  }

  close(): void {
    this.unsubscribeFromLifecycle();
    this.sources.close();
    this.releaseScreenLock?.();
  }

  private restoreRecording(now: number): void {
    const { recording, sources } = this;
    const batches = this.options.journal.readBatches();
    for (const batch of batches) recording.replayBatch(batch);
    if (batches.length === 0) recording.resume(this.options.startedAt);

    const { lastPosition, lastSampleAt } = recording;
    const maxDowntimeMs = lastPosition ? MAX_TRACKED_DOWNTIME_MS : MAX_UNTRACKED_DOWNTIME_MS;
    if (recording.phase !== 'paused' && now - lastSampleAt > maxDowntimeMs) {
      recording.pause(lastSampleAt);
      this.wasInterrupted = true;
    }
    // Within a segment, the downtime counts as a straight line from the last saved position.
    const segmentStart = recording.phase === 'recording' ? recording.getTrack().at(-1)?.[0] : undefined;
    sources.location?.odometer.startSegment(segmentStart?.t ?? now);
    if (lastPosition) sources.location?.odometer.addPoint(lastPosition);
    recording.advanceTo(now);
  }

  /** A command is saved and published at once. */
  private runCommand(command: (now: number) => void): void {
    const now = this.options.services.clock.getNow();
    this.sources.updateReadings();
    command(now);
    this.saveBatch();
    this.publishMetrics(now);
  }

  private handleTick(): void {
    const now = this.options.services.clock.getNow();
    this.sources.updateReadings();
    this.sources.location?.checkIfSilent(now);
    this.recording.advanceTo(now);

    const { lastSampleAt, phase } = this.recording;
    if (phase !== this.lastSave.phase || lastSampleAt - this.lastSave.sampleAt >= SAVE_INTERVAL_MS)
      this.saveBatch();
    const { sampleAt, second } = this.lastPublication;
    if (lastSampleAt !== sampleAt || this.getCurrentSecond(now) !== second) this.publishMetrics(now);
  }

  /** Returns the displayed second, or the clock's during a pause, when sensor values still change. */
  private getCurrentSecond(now: number): number {
    return Math.floor(
      this.recording.phase === 'recording' ? this.recording.getDurationSec(now) : now / SECOND_MS,
    );
  }

  private saveBatch(): void {
    this.lastSave = { sampleAt: this.recording.lastSampleAt, phase: this.recording.phase };
    try {
      this.recording.saveBatch((batch) => this.options.journal.appendBatch(batch));
      this.hasSaveFailed = false;
    } catch {
      // The samples stay in memory for the next attempt, and the recorder shows the failure.
      this.hasSaveFailed = true;
    }
  }

  private publishMetrics(now: number): void {
    this.lastPublication = { sampleAt: this.recording.lastSampleAt, second: this.getCurrentSecond(now) };
    this.updateScreenLock();
    this.options.onMetrics({
      ...getRecordingMetrics(this.recording, now),
      ...this.sources.getStatus(now),
      activity: this.options.activity,
      wasInterrupted: this.wasInterrupted,
      hasSaveFailed: this.hasSaveFailed,
    });
  }

  /** Only background location tracking keeps the app running behind a locked screen on both platforms. */
  private updateScreenLock(): void {
    if (this.recording.phase !== 'paused' && this.sources.location?.mode !== 'background') {
      this.releaseScreenLock ??= this.options.services.keepAwake.acquireLock('recorder');
    } else {
      this.releaseScreenLock?.();
      this.releaseScreenLock = null;
    }
  }
}
