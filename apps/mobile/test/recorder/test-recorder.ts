import { randomUUID } from 'node:crypto';
import type { CardioActivity, TrackPoint } from '@tracker/core';
import { buildProfile } from '@tracker/core/test';
import { vi } from 'vitest';
import { createFakeBarometer } from '../../dev/fakes/barometer';
import { createFakeBluetooth } from '../../dev/fakes/bluetooth';
import { createDevClock } from '../../dev/fakes/clock';
import { createFakeKeepAwake } from '../../dev/fakes/keep-awake';
import { createFakeLocationTracker } from '../../dev/fakes/location-tracker';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import type { FakeSensorId } from '../../dev/fakes/sensor-devices';
import { createFakeSpeechSynthesizer } from '../../dev/fakes/speech-synthesizer';
import { openAccountStorage } from '../../src/data/storage/account-storage';
import { openLocalStore, type LocalStore } from '../../src/data/store/local-store';
import { Recorder } from '../../src/features/recorder/engine/recorder';
import { SensorHub } from '../../src/features/sensors/sensor-hub';
import { createEmitter } from '../../src/platform/emitter';
import { buildPairedSensor } from '../sensor-actions';

export async function advanceSeconds(durationSec: number) {
  await vi.advanceTimersByTimeAsync(durationSec * 1000);
}

/** The recorder on the real stores and fake hardware, without screens. Outdoors it moves at 4 m/s. */
export class TestRecorder {
  private readonly clock = createDevClock();
  readonly services = {
    clock: this.clock,
    createId: randomUUID,
    appLifecycle: createEmitter<boolean>(),
    barometer: createFakeBarometer(this.clock),
    bluetooth: createFakeBluetooth(this.clock),
    keepAwake: createFakeKeepAwake(),
    locationTracker: createFakeLocationTracker(this.clock),
    speechSynthesizer: createFakeSpeechSynthesizer(),
  };
  readonly setLocation = this.services.locationTracker.controls.setState;
  isStorageFull = false;
  store!: LocalStore;
  recorder!: Recorder;
  private sensorHub!: SensorHub;
  private releaseRecorder!: () => void;
  private readonly openKeyValueStore = createMemoryStorage(new Map(), () => {
    if (this.isStorageFull) throw new Error('No space left on device');
  });

  constructor() {
    this.startProcess();
    this.store.documents.saveBody('profile', buildProfile());
    this.setLocation({ speedMps: 4 });
  }

  get metrics() {
    return this.recorder.metrics.getState()!;
  }

  pairSensor(id: FakeSensorId) {
    this.sensorHub.pairedSensors.addSensor(buildPairedSensor(id));
  }

  /** Applies `mapFix` to every location fix of the next recording. */
  mapFixes(mapFix: (point: TrackPoint) => TrackPoint) {
    const { locationTracker } = this.services;
    const { subscribe } = locationTracker;
    locationTracker.subscribe = (listener) => subscribe((points) => listener(points.map(mapFix)));
  }

  async recordFor(durationSec: number, activity: Partial<CardioActivity> = {}) {
    this.recorder.startRecording({ sport: 'run', indoor: false, poolLengthM: null, ...activity });
    await advanceSeconds(durationSec);
  }

  finishRecording(typedDistanceM?: number) {
    this.recorder.finishRecording(typedDistanceM);
    return this.getSavedSession();
  }

  finishRecordingAt(endedAt: number) {
    this.recorder.finishRecordingAt(endedAt);
    return this.getSavedSession();
  }

  /** Kills the process, which can then write nothing, and starts another `downtimeSec` later. */
  async restartProcess(downtimeSec: number) {
    this.isStorageFull = true;
    this.releaseRecorder();
    this.isStorageFull = false;
    await advanceSeconds(downtimeSec);
    this.startProcess();
    await advanceSeconds(0);
  }

  private getSavedSession() {
    const session = this.store.documents.listBodies('session')[0]!;
    return { session, entry: session.cardio[0]! };
  }

  private startProcess() {
    this.store = openLocalStore(openAccountStorage(this.openKeyValueStore, 'user'), randomUUID(), this.clock);
    this.sensorHub = new SensorHub(this.store.storage.deviceState, this.services);
    this.recorder = new Recorder(this.store, this.sensorHub, this.services);
    this.releaseRecorder = this.recorder.retain();
  }
}
