import {
  completeRecording,
  createCardioEntry,
  formatSpokenSplit,
  getCardioTitle,
  getCardioUnits,
  type CardioActivity,
  type CardioUnits,
  type Recording,
} from '@tracker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalStore } from '../../../data/store/local-store';
import { getProfile } from '../../../data/store/selectors';
import type { Services } from '../../../platform/services';
import { Workout } from '../../logger/workout';
import type { SensorHub } from '../../sensors/sensor-hub';
import { ActiveRecording, type RecordingServices } from './active-recording';
import type { LiveMetrics } from './live-metrics';
import { openRecorderPreferences, type RecorderPreferences } from './recorder-preferences';
import { RecordingJournal } from './recording-journal';

export type RecorderServices = RecordingServices & Pick<Services, 'createId' | 'speechSynthesizer'>;

/** The commands and live metrics of the account's cardio recording. It does not depend on React. */
export class Recorder {
  /** Null without a recording. It changes about once a second, also in the background. */
  readonly metrics = createStore<LiveMetrics | null>(() => null);
  readonly preferences: StoreApi<RecorderPreferences>;
  private active: ActiveRecording | null = null;
  private retainCount = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly sensorHub: SensorHub,
    private readonly services: RecorderServices,
  ) {
    this.preferences = openRecorderPreferences(store.storage.deviceState);
    this.preferences.subscribe(() => this.reconcileRecording());
    store.activeSession.state.subscribe(() => this.reconcileRecording());
  }

  /** The recorder runs, and recovers an interrupted recording, until every caller has released it. */
  retain(): () => void {
    this.retainCount += 1;
    this.reconcileRecording();
    return () => {
      this.retainCount -= 1;
      this.reconcileRecording();
    };
  }

  /** Throws when another session is active. */
  startRecording(activity: CardioActivity): void {
    const { poolLengthM } = this.preferences.getState();
    this.preferences.setState({ ...activity, poolLengthM: activity.poolLengthM ?? poolLengthM });
    new Workout(this.store, this.services).startSession({
      kind: 'cardio',
      title: getCardioTitle(activity),
      cardio: [
        createCardioEntry({ ...activity, id: this.services.createId(), distanceM: 0, durationSec: 0 }),
      ],
    });
  }

  pauseRecording(): void {
    this.active?.pause();
  }

  resumeRecording(): void {
    this.active?.resume();
  }

  /** `countedDistanceM` is the distance of the pool lengths in the lap. */
  endLap(countedDistanceM?: number): void {
    this.active?.endLap(countedDistanceM);
  }

  /** Takes a reading from a source other than Bluetooth, such as a watch. */
  addHeartRate(bpm: number): void {
    this.active?.sources.addExternalHeartRate(bpm);
  }

  /** `typedDistanceM` replaces the measured distance. If a write fails, the recording stays, paused. */
  finishRecording(typedDistanceM?: number): void {
    if (!this.active) return;
    this.active.pause();
    this.completeSession(this.active.recording, typedDistanceM);
  }

  /** Finishes at a past time, for a command that a watch delivered late. */
  finishRecordingAt(endedAt: number): void {
    if (!this.active) return;
    this.active.pause();
    this.completeSession(this.active.readRecordingUntil(endedAt));
  }

  discardRecording(): void {
    if (this.active) this.store.activeSession.discardSession();
  }

  private completeSession(recording: Recording, typedDistanceM?: number): void {
    const { activeSession, documents } = this.store;
    const session = activeSession.getSession();
    const entry = session?.cardio[0];
    if (!session || !entry) return;
    const completed = completeRecording(recording, {
      sessionId: session.id,
      entry,
      splitUnit: this.getUnits(entry).split,
      typedDistanceM,
    });
    // The track is written first, so that a completed session never lacks it.
    if (completed.chunks.length > 0) documents.saveBodies('track', completed.chunks);
    const endedAt = Math.round(recording.lastSampleAt);
    activeSession.finishSession({ ...session, status: 'completed', endedAt, cardio: [completed.entry] });
  }

  private getUnits(activity: CardioActivity): CardioUnits {
    return getCardioUnits(activity, getProfile(this.store.documents).unit);
  }

  private reconcileRecording(): void {
    const session = this.store.activeSession.getSession();
    const entry = session?.kind === 'cardio' ? session.cardio[0] : undefined;
    if (!session || !entry || this.retainCount === 0) {
      this.closeRecording({ hasSessionEnded: !entry });
      return;
    }
    const activity = { sport: entry.sport, indoor: entry.indoor, poolLengthM: entry.poolLengthM };
    this.active ??= new ActiveRecording({
      activity,
      startedAt: session.startedAt,
      splitUnit: this.getUnits(activity).split,
      journal: new RecordingJournal(this.store.storage.recording, session.id),
      sensorFeed: this.sensorHub.openFeed(activity),
      services: this.services,
      onMetrics: (metrics) => this.publishMetrics(metrics),
    });
    this.active.recording.hasAutoPause = this.preferences.getState().hasAutoPause;
  }

  private closeRecording({ hasSessionEnded }: { hasSessionEnded: boolean }): void {
    if (!this.active) return;
    this.active.close();
    this.active = null;
    this.metrics.setState(null, true);
    if (hasSessionEnded) this.store.storage.recording.clearAll();
  }

  private publishMetrics(metrics: LiveMetrics): void {
    const previous = this.metrics.getState();
    this.metrics.setState(metrics, true);
    const newSplit = previous && previous.splits !== metrics.splits ? metrics.splits.at(-1) : undefined;
    if (!newSplit || !this.preferences.getState().hasSpokenSplits) return;
    // The split is on screen too, so a failure of speech needs no message.
    this.services.speechSynthesizer
      .speakText(formatSpokenSplit(newSplit, this.getUnits(metrics.activity)))
      .catch(() => undefined);
  }
}
