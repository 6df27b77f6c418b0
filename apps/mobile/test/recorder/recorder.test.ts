import { joinTrackChunks, MAX_RECORDING_SEC, validateDocument } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { readTrackChunks } from '../../src/features/cardio/track-storage';
import { advanceSeconds, TestRecorder } from './test-recorder';

let phone: TestRecorder;

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  phone = new TestRecorder();
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

describe('recording', () => {
  it('counts neither time nor distance during a pause', async () => {
    await phone.recordFor(30);
    phone.recorder.pauseRecording();
    await advanceSeconds(10);
    phone.recorder.resumeRecording();
    await advanceSeconds(30);
    expect(phone.finishRecording().entry).toMatchObject({
      durationSec: 60,
      distanceM: expect.closeTo(240, -1),
    });
  });

  it('sets no false best effort after a fix at (0, 0)', async () => {
    phone.mapFixes((point) => (point.t === NOW + 100_000 ? { ...point, lat: 0, lon: 0 } : point));
    await phone.recordFor(260);
    expect(phone.finishRecording().entry.bestEfforts).toEqual([
      { distanceM: 1000, durationSec: expect.closeTo(250, 0) },
    ]);
  });

  it('sets no false best effort when every fix reports speed 0', async () => {
    const degreesPerMs = 4 / 1000 / 111_195;
    phone.mapFixes(({ t }) => ({ t, lat: (t - NOW) * degreesPerMs, lon: 8, speedMps: 0 }));
    await phone.recordFor(400);
    expect(phone.finishRecording().entry.bestEfforts[0]?.durationSec).toBeCloseTo(250, 0);
  });

  it('samples on location fixes while timers are suspended', async () => {
    vi.spyOn(globalThis, 'setInterval').mockReturnValue(undefined as never);
    await phone.recordFor(60);
    expect(phone.metrics).toMatchObject({ durationSec: 60, distanceM: expect.closeTo(240, 0) });
  });

  it('ends the last lap with the recording', async () => {
    await phone.recordFor(40);
    phone.recorder.endLap();
    await advanceSeconds(20);
    expect(phone.finishRecording().entry.laps).toMatchObject([{ durationSec: 40 }, { durationSec: 20 }]);
  });

  it('marks one lap for a double tap', async () => {
    await phone.recordFor(40);
    phone.recorder.endLap();
    await advanceSeconds(0.3);
    phone.recorder.endLap();
    expect(phone.metrics.laps).toHaveLength(1);
  });

  it('adds no distance for a journey without signal during an auto-pause', async () => {
    phone.recorder.preferences.setState({ hasAutoPause: true });
    await phone.recordFor(30);
    phone.setLocation({ speedMps: 0 });
    await advanceSeconds(10);
    phone.setLocation({ speedMps: 4, hasSignal: false });
    await advanceSeconds(200);
    phone.setLocation({ hasSignal: true });
    await advanceSeconds(30);
    expect(phone.metrics.distanceM).toBeCloseTo(240, -1);
  });

  it('leaves out a stop when auto-pause is on', async () => {
    phone.recorder.preferences.setState({ hasAutoPause: true });
    await phone.recordFor(30);
    phone.setLocation({ speedMps: 0 });
    await advanceSeconds(120);
    expect(phone.metrics.phase).toBe('autoPaused');
    phone.setLocation({ speedMps: 4 });
    await advanceSeconds(30);
    expect(phone.metrics).toMatchObject({
      durationSec: expect.closeTo(60, -1),
      distanceM: expect.closeTo(240, 0),
    });
  });

  it('does not auto-pause in a tunnel', async () => {
    phone.recorder.preferences.setState({ hasAutoPause: true });
    await phone.recordFor(10);
    phone.setLocation({ hasSignal: false });
    await advanceSeconds(50);
    expect(phone.metrics).toMatchObject({ phase: 'recording', gpsSignal: 'searching', speedMps: null });
  });

  it('speaks each split once when spoken splits are on', async () => {
    phone.recorder.preferences.setState({ hasSpokenSplits: true });
    await phone.recordFor(270);
    await phone.restartProcess(1);
    await advanceSeconds(5);
    expect(phone.services.speechSynthesizer.spokenTexts).toEqual(['Kilometre 1. 4 minutes 10 seconds.']);
  });

  it('starts measuring when location is allowed during the recording', async () => {
    phone.setLocation({ permission: 'denied' });
    await phone.recordFor(30);
    phone.setLocation({ permission: 'precise' });
    phone.services.appLifecycle.emit(true);
    await advanceSeconds(30);
    expect(phone.metrics.distanceM).toBeCloseTo(120, 0);
  });

  it('shows an external heart rate for 10 s', async () => {
    await phone.recordFor(5);
    phone.recorder.addHeartRate(140);
    await advanceSeconds(10);
    expect(phone.metrics.heartRateBpm).toBe(140);
    await advanceSeconds(1);
    expect(phone.metrics.heartRateBpm).toBeUndefined();
  });

  it('keeps the best efforts of counted pool laps when lengths are added at the end', async () => {
    await phone.recordFor(100, { sport: 'swim', indoor: true, poolLengthM: 25 });
    phone.recorder.endLap(100);
    await advanceSeconds(300);
    expect(phone.finishRecording(300).entry).toMatchObject({
      laps: [{ distanceM: 100 }, { distanceM: 200 }],
      bestEfforts: [{ distanceM: 100, durationSec: 100 }],
    });
  });

  it('adds no lengths at the end to a lap that is too short for them', async () => {
    await phone.recordFor(400, { sport: 'swim', indoor: true, poolLengthM: 25 });
    phone.recorder.endLap(200);
    await advanceSeconds(5);
    expect(phone.finishRecording(300).entry).toMatchObject({
      distanceM: 300,
      laps: [{ distanceM: 200 }, { distanceM: 0 }],
    });
  });

  it('drops what it recorded after a past end time', async () => {
    await phone.recordFor(100);
    expect(phone.finishRecordingAt(NOW + 42_000).entry).toMatchObject({
      durationSec: 42,
      distanceM: expect.closeTo(168, 0),
    });
  });

  it('adds no time for a past end time within a pause', async () => {
    await phone.recordFor(30);
    phone.recorder.pauseRecording();
    await advanceSeconds(30);
    phone.recorder.resumeRecording();
    expect(phone.finishRecordingAt(NOW + 42_000).entry.durationSec).toBe(30);
  });

  it('stops at 48 hours', async () => {
    await phone.recordFor(1, { indoor: true });
    vi.setSystemTime(NOW + 50 * 3600_000);
    await advanceSeconds(1);
    phone.recorder.resumeRecording();
    expect(phone.metrics).toMatchObject({ phase: 'paused', isAtLimit: true, durationSec: MAX_RECORDING_SEC });
  });
});

describe('screen lock', () => {
  it.each([
    ['with background tracking', false, true, 0],
    ['with foreground tracking', false, false, 1],
    ['indoors', true, true, 1],
  ])('holds the expected number of wake locks %s', async (_, indoor, canTrackInBackground, expectedCount) => {
    phone.setLocation({ canTrackInBackground });
    await phone.recordFor(2, { indoor });
    expect(phone.services.keepAwake.activeTags.size).toBe(expectedCount);
  });

  it('leaves no wake lock or timer after the recording', async () => {
    phone.pairSensor('strap');
    phone.setLocation({ canTrackInBackground: false });
    await phone.recordFor(5);
    phone.recorder.discardRecording();
    await advanceSeconds(0);
    expect([phone.services.keepAwake.activeTags.size, vi.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('persistence', () => {
  it.each([60, 62, 64])('loses at most 5 s of distance to a kill after %d s', async (durationSec) => {
    await phone.recordFor(durationSec);
    await phone.restartProcess(0);
    expect(phone.metrics.distanceM).toBeGreaterThanOrEqual(4 * (durationSec - 5));
  });

  it('counts a short downtime as recorded time', async () => {
    await phone.recordFor(60);
    await phone.restartProcess(30);
    expect(phone.metrics).toMatchObject({ phase: 'recording', durationSec: 90 });
  });

  it('recovers as paused at the last sample after a long downtime', async () => {
    await phone.recordFor(60);
    await phone.restartProcess(12 * 3600);
    expect(phone.metrics).toMatchObject({ phase: 'paused', wasInterrupted: true });
    expect(phone.finishRecording().session.endedAt).toBe(NOW + 60_000);
  });

  it('recovers a pause and the laps', async () => {
    await phone.recordFor(21);
    phone.recorder.endLap();
    phone.recorder.pauseRecording();
    await phone.restartProcess(30);
    expect(phone.metrics).toMatchObject({ phase: 'paused', durationSec: 21, laps: [{ durationSec: 21 }] });
  });

  it('saves the missed samples once storage has space again', async () => {
    await phone.recordFor(10);
    phone.isStorageFull = true;
    await advanceSeconds(20);
    expect(phone.metrics.hasSaveFailed).toBe(true);
    phone.isStorageFull = false;
    await advanceSeconds(5);
    await phone.restartProcess(0);
    expect(phone.metrics.overview).toHaveLength(36);
  });

  it('keeps the recording when finishing fails', async () => {
    await phone.recordFor(30);
    phone.isStorageFull = true;
    expect(() => phone.finishRecording()).toThrow('No space left');
    phone.isStorageFull = false;
    expect(phone.finishRecording().entry.durationSec).toBe(30);
  });

  it('queues nothing for the server while samples arrive', async () => {
    await phone.recordFor(1);
    const onQueueChange = vi.fn();
    phone.store.queue.subscribe(onQueueChange);
    await advanceSeconds(60);
    expect(onQueueChange).not.toHaveBeenCalled();
  });

  it('moves the samples from the journal into the track at the end', async () => {
    await phone.recordFor(30);
    const { session } = phone.finishRecording();
    const samples = joinTrackChunks(readTrackChunks(phone.store.documents, session)).flat();
    expect(samples.filter(({ lat }) => lat !== undefined)).toHaveLength(30);
    expect(phone.store.storage.recording.getAllKeys()).toEqual([]);
  });

  it('queues only valid documents', async () => {
    phone.pairSensor('strap');
    await phone.recordFor(300);
    phone.finishRecording();
    const { queue, documents } = phone.store;
    const results = queue
      .listEntries('queued')
      .map(({ type, id }) => validateDocument(documents.readDocument(type, id)!));
    expect(results.map(({ document, error }) => error ?? document.type)).toEqual([
      'profile',
      'session',
      'track',
    ]);
  });
});
