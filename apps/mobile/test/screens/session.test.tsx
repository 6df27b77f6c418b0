import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  analyzeCardioEntry,
  createCardioEntry,
  createTrackChunks,
  joinTrackChunks,
  type Session,
} from '@tracker/core';
import { buildLiftSession, buildSession, NOW } from '@tracker/core/test';
import { Share } from 'react-native';
import { readTrackChunks } from '../../src/features/cardio/track-storage';
import { openRecords } from '../progress-actions';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';

const earlierSession = buildLiftSession('back-squat', [{ kg: 100 }], { localDate: '2026-10-12' });
const recordSession = buildLiftSession(
  'back-squat',
  [{ kg: 60, type: 'warmup' }, { kg: 105 }, { kg: 110, type: 'failure', rpe: 10 }, { kg: 70, type: 'drop' }],
  { title: 'Leg day', sourceIds: ['hevy:1'] },
);
const sessions = [earlierSession, recordSession];

async function deleteOpenSession() {
  await tapControl('Delete session');
  await tapControl('Delete session');
}

afterEach(() => jest.restoreAllMocks());

describe('Summary', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp({ sessions, initialUrl: `/summary/${recordSession.id}` });
  });

  it('lists one record per kind, against the value before the session', () => {
    expect(screen.getByText('2 all-time records')).toBeVisible();
    expect(screen.getByText('e1RM · was 116.7')).toBeVisible();
    expect(screen.getByText('5-rep max · was 100')).toBeVisible();
  });

  it('shares the session as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await tapControl('Share session');
    expect(share).toHaveBeenCalledWith({ title: 'Leg day', message: expect.stringContaining('105 kg × 5') });
  });

  it('saves a note', async () => {
    await tapControl('Add a session note');
    await fillField('Note', 'Knee felt fine');
    expect(app.documents.getBody('session', recordSession.id)?.notes).toBe('Knee felt fine');
  });

  it('leaves for History when its session is deleted from Detail', async () => {
    await tapControl('1 lift · 15 reps');
    await deleteOpenSession();
    expect(screen.getByText('October 2026')).toBeVisible();
  });
});

describe('Detail', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp({ sessions, initialUrl: '/history' });
    await tapControl(/Leg day/);
  });

  it('marks warm-up, failure, drop and record sets', () => {
    for (const label of [
      '60 × 5, Warm-up',
      '105 × 5',
      '110 × 5, Failure, RPE 10, record',
      '70 × 5, Drop set',
    ])
      expect(screen.getByLabelText(label)).toBeVisible();
  });

  it('opens an exercise', async () => {
    await tapControl(/^Back squat/);
    expect(screen.getByText('Rep maxes')).toBeVisible();
  });

  it('names the records that a deletion reverts', async () => {
    await tapControl('Delete session');
    expect(screen.getByText('Its sets and 2 records will be removed from all your devices.')).toBeVisible();
    expect(screen.getByText('116.7')).toBeVisible();
  });

  it('reverts the record on deletion', async () => {
    await deleteOpenSession();
    await openRecords();
    expect(screen.getByText('116.7')).toBeVisible();
  });

  it('keeps the source ids in the tombstone', async () => {
    await deleteOpenSession();
    expect(app.documents.readDocument('session', recordSession.id)).toMatchObject({
      isDeleted: true,
      body: { sourceIds: ['hevy:1'] },
    });
  });

  it('restores the session, its sets and its record once after Undo and sync', async () => {
    await deleteOpenSession();
    await advanceTime(5000);
    await tapControl('Undo');
    await advanceTime(5000);
    await openRecords();

    const copies = app.documents.listBodies('session').filter(({ title }) => title === 'Leg day');
    expect(copies).toEqual([{ ...recordSession, id: expect.not.stringMatching(recordSession.id) }]);
    expect(app.account.store.queue.getSyncState(copies[0]!.id)).toBe('synced');
    expect(screen.getByText('128.3')).toBeVisible();
  });

  it('offers to retry an Undo that storage refused', async () => {
    await deleteOpenSession();
    await advanceTime(5000);
    jest.spyOn(console, 'error').mockImplementation();
    app.isStorageFull = true;
    await tapControl('Undo');
    app.isStorageFull = false;
    await tapControl('Retry');
    expect(screen.getByText('Leg day')).toBeVisible();
  });
});

describe('deleting a run', () => {
  const track = [
    [
      { t: NOW, distanceM: 0 },
      { t: NOW + 1000, distanceM: 3 },
    ],
  ];
  let app: TestApp;

  function buildRun(durationSec: number, fields: Partial<Session>) {
    const entry = createCardioEntry({
      id: randomUUID(),
      sport: 'run',
      indoor: false,
      distanceM: 5000,
      durationSec,
    });
    return buildSession({
      kind: 'cardio',
      cardio: [{ ...analyzeCardioEntry(entry, 'km'), trackChunkCount: 1 }],
      ...fields,
    });
  }

  beforeEach(async () => {
    const fastRun = buildRun(1440, { title: 'Fast run' });
    app = await launchApp({
      sessions: [buildRun(1500, { localDate: '2026-10-01' }), fastRun],
      initialUrl: '/history',
      prepareApp: ({ documents }) => documents.saveBodies('track', createTrackChunks(fastRun.id, track)),
    });
    await tapControl(/Fast run/);
    await tapControl('Delete');
  });

  it('names the best time that returns', async () => {
    expect(screen.getByText('Outdoor run · 5 km')).toBeVisible();
    expect(screen.getByText('25:00')).toBeVisible();
  });

  it('deletes its track', async () => {
    await tapControl('Delete session');
    expect(app.documents.listBodies('track')).toEqual([]);
  });

  it('restores its track on Undo', async () => {
    await tapControl('Delete session');
    await tapControl('Undo');
    const restoredRun = app.documents.listBodies('session').find(({ title }) => title === 'Fast run')!;
    expect(joinTrackChunks(readTrackChunks(app.documents, restoredRun))).toEqual(track);
  });
});
