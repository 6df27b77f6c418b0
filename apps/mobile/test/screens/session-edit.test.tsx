import { screen } from '@testing-library/react-native';
import {
  BUNDLED_CATALOG,
  findTopLifts,
  getExerciseRecords,
  RECORD_SCOPES,
  sessionSchema,
  summarizeSession,
} from '@tracker/core';
import { buildLiftSession, NOW } from '@tracker/core/test';
import { launchApp, type TestApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { addCardioEntry, addExercise, editSet, selectExerciseOption, startWorkout } from '../workout-actions';

let app: TestApp;

async function changeStart(part: 'date' | 'time', text: string) {
  await tapControl(new RegExp(`^Start ${part}`));
  await fillField(`Start ${part}`, text);
}

/** Saves the form and returns the latest session, validated as the server validates it. */
async function saveSession() {
  await tapControl('Save session');
  return sessionSchema.parse(
    app.documents.getBody('session', app.documents.getHistory().sessions.at(-1)!.id),
  );
}

describe('editing a past session', () => {
  const session = buildLiftSession('back-squat', [{ kg: 100 }, { kg: 110 }]);

  beforeEach(async () => {
    app = await launchApp({ sessions: [session], initialUrl: `/session/edit/${session.id}` });
  });

  it('stores the name and the time of the edit', async () => {
    await fillField('Name', 'Leg day');
    const saved = await saveSession();
    expect(saved.title).toBe('Leg day');
    expect(saved.editedAt).toBeGreaterThanOrEqual(NOW);
  });

  it('changes the date, the start and the duration', async () => {
    await changeStart('date', '2026-09-30');
    await changeStart('time', '17:30');
    await fillField('Duration', '45');
    expect(await saveSession()).toMatchObject({
      localDate: '2026-09-30',
      startedAt: Date.parse('2026-09-30T17:30Z'),
      endedAt: Date.parse('2026-09-30T18:15Z'),
    });
  });

  it('adds and deletes sets', async () => {
    await tapControl('Add set to Back squat');
    await tapControl('Delete Back squat set 1');
    expect((await saveSession()).blocks[0].sets).toMatchObject([{ kg: 110 }, { kg: 110 }]);
  });

  it('keeps the sets of a swapped exercise', async () => {
    await selectExerciseOption('Back squat', 'Swap exercise');
    await fillField('Search exercises', 'Front squat');
    await tapControl('Front squat', 'checkbox');
    expect((await saveSession()).blocks).toMatchObject([
      { exerciseId: 'front-squat', sets: [{ kg: 100 }, { kg: 110 }] },
    ]);
  });

  it('adds a cardio entry', async () => {
    await addCardioEntry('10', '2');
    expect((await saveSession()).cardio).toMatchObject([{ durationSec: 600, distanceM: 2000 }]);
  });

  it('writes nothing without a change', async () => {
    expect(await saveSession()).toEqual(session);
  });

  it('refuses a start in the future', async () => {
    await changeStart('date', '2026-10-23');
    expect(screen.getByText('Pick a start time in the past.')).toBeVisible();
    expect(await saveSession()).toEqual(session);
  });

  it('keeps the stored session when the changes are discarded', async () => {
    await tapControl('Delete Back squat set 1');
    await tapControl('Back');
    await tapControl('Discard changes');
    expect(app.documents.getBody('session', session.id)).toEqual(session);
  });

  it('keeps the form open when storage is full', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await fillField('Name', 'Leg day');
    app.isStorageFull = true;
    await tapControl('Save session');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leg day');
  });
});

describe('correcting 375 kg to 37.5 kg after a best of 40 × 5', () => {
  const bestSession = buildLiftSession('bench-press', [{ kg: 40, reps: 5 }], { localDate: '2026-10-12' });
  const mistypedSession = buildLiftSession('bench-press', [{ kg: 375, reps: 5 }]);

  beforeEach(async () => {
    app = await launchApp({
      sessions: [bestSession, mistypedSession],
      isSubscriber: true,
      initialUrl: `/session/edit/${mistypedSession.id}`,
    });
    await editSet('Bench press set 1', '37.5');
    await saveSession();
  });

  it.each(RECORD_SCOPES)('restores the %s record with its date', (scope) => {
    const performances = app.documents.getHistory().getPerformances('bench-press');
    const records = getExerciseRecords(
      performances,
      BUNDLED_CATALOG.getExercise('bench-press'),
      '2026-10-22',
    );
    expect(records[scope].best).toMatchObject({ value: expect.closeTo(46.7, 1), localDate: '2026-10-12' });
  });

  it('restores the top lifts of the score', () => {
    expect(findTopLifts(app.documents.getHistory().sessions)).toEqual(
      findTopLifts([summarizeSession(bestSession)]),
    );
  });

  it('prefills the corrected weight', async () => {
    await startWorkout('Bench press');
    expect(screen.getByLabelText('Bench press set 1 weight: 37.5')).toBeVisible();
  });

  it('generates the next load from the restored record', async () => {
    await tapControl('Start workout');
    const block = app.activeSession!.blocks.find(({ exerciseId }) => exerciseId === 'bench-press');
    expect(block?.sets.at(-1)?.kg).toBe(32.5);
  });
});

describe('logging a past session', () => {
  async function logSquatSession(initialUrl: string) {
    app = await launchApp({
      initialUrl,
      prepareApp: ({ documents }) =>
        documents.saveBodies('bodyweight', [
          { localDate: '2026-09-01', kg: 84 },
          { localDate: '2026-10-15', kg: 80 },
        ]),
    });
    await addExercise('Back squat');
    await editSet('Back squat set 1', '100', '5');
    return saveSession();
  }

  it('defaults to yesterday', async () => {
    expect(await logSquatSession('/session/new')).toMatchObject({
      status: 'completed',
      localDate: '2026-10-21',
      blocks: [{ sets: [{ kg: 100, reps: 5 }] }],
    });
  });

  it('takes the date parameter and the bodyweight of that date', async () => {
    expect(await logSquatSession('/session/new?date=2026-09-05')).toMatchObject({
      localDate: '2026-09-05',
      bodyweightKg: 84,
    });
  });
});

describe('a typed set of a new past session', () => {
  beforeEach(async () => {
    app = await launchApp({ initialUrl: '/session/new' });
    await addExercise('Back squat');
    await editSet('Back squat set 1', '100', '5');
  });

  it('is kept when its exercise is swapped', async () => {
    await selectExerciseOption('Back squat', 'Swap exercise');
    await fillField('Search exercises', 'Front squat');
    await tapControl('Front squat', 'checkbox');
    expect((await saveSession()).blocks).toMatchObject([
      { exerciseId: 'front-squat', sets: [{ kg: 100, reps: 5 }] },
    ]);
  });

  it('is removed with its exercise only after a confirmation', async () => {
    await selectExerciseOption('Back squat', 'Remove exercise');
    expect(screen.getByText('Remove Back squat?')).toBeVisible();
  });
});
