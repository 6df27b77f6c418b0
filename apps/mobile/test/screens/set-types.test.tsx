import { act, screen } from '@testing-library/react-native';
import { BUNDLED_CATALOG, getAllSets, getExerciseRecords, getSessionTotals } from '@tracker/core';
import { buildLiftSession, buildProfile, TODAY } from '@tracker/core/test';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';
import {
  buildPendingBlock,
  changeSetType,
  finishWorkout,
  launchWorkout,
  logPrefilledSet,
  logTimedSet,
  logTypedSet,
  openSet,
  selectExerciseOption,
  startWorkout,
} from '../workout-actions';

const { getExercise } = BUNDLED_CATALOG;

function getLastTotals({ documents }: TestApp) {
  return getSessionTotals(documents.getHistory().sessions.at(-1)!, getExercise);
}

function getRecordValue({ documents }: TestApp, exerciseId: string) {
  const performances = documents.getHistory().getPerformances(exerciseId);
  return getExerciseRecords(performances, getExercise(exerciseId), TODAY).alltime.best?.value;
}

it('rounds a pending weight to the plates of the other unit', async () => {
  await launchWorkout({ blocks: [buildPendingBlock('bench-press', [{ kg: 100, reps: 5 }])] });
  await selectExerciseOption('Bench press', 'Use lb for this exercise');
  expect(screen.getByLabelText('Bench press set 1 weight: 220')).toBeVisible();
});

describe('a cable row in pounds beside a bench press in kilograms', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchWorkout({
      blocks: [buildPendingBlock('bench-press'), buildPendingBlock('seated-cable-row')],
    });
    await logTypedSet('Bench press set 1', '60', '10');
    await selectExerciseOption('Seated cable row', 'Use lb for this exercise');
    await logTypedSet('Seated cable row set 1', '100', '10', 'lb');
    await finishWorkout();
  });

  it('adds up to a volume of 1,053.6 kg', () => {
    expect(getLastTotals(app).volumeKg).toBeCloseTo(1053.6, 1);
  });

  it('stays in pounds in the next workout', async () => {
    await startWorkout('Seated cable row');
    expect(screen.getByLabelText('Seated cable row set 1 weight: 100')).toBeVisible();
  });
});

describe('a dumbbell set', () => {
  beforeEach(() => launchWorkout({ blocks: [buildPendingBlock('dumbbell-curl')] }));

  it.each([
    ['weight', 'Weight in kg'],
    ['reps', 'Reps'],
  ])('focuses and selects the value after a tap on the %s cell', async (cell, inputLabel) => {
    await tapControl(`Dumbbell curl set 1 ${cell}: not set`);
    expect(screen.getByLabelText(inputLabel).props).toMatchObject({
      autoFocus: true,
      selection: { start: 0, end: 1 },
    });
  });

  it('asks for the reps when only the weight is typed', async () => {
    await openSet('Dumbbell curl set 1');
    await fillField('Weight in kg', '12,5');
    await tapControl('Log set');
    expect(screen.getByText('Enter your reps.')).toBeVisible();
  });
});

describe('an assisted dip', () => {
  it('sets a record with less assistance', async () => {
    await launchWorkout(
      { blocks: [buildPendingBlock('assisted-dip')] },
      { sessions: [buildLiftSession('assisted-dip', [{ kg: 30, reps: 8 }])] },
    );
    await logTypedSet('Assisted dip set 1', '20', '8');
    expect(screen.getByText('e1RM 76.0 kg · +12.7')).toBeVisible();
  });
});

describe('a weighted pull-up', () => {
  it('keeps its e1RM when the bodyweight changes later', async () => {
    const app = await launchApp({ profile: { bodyweightKg: 80 } });
    await startWorkout('Pull-up');
    await logTypedSet('Pull-up set 1', '10', '5');
    await finishWorkout();

    act(() => app.documents.saveBody('profile', buildProfile({ bodyweightKg: 75 })));

    expect(getRecordValue(app, 'pull-up')).toBeCloseTo(105);
  });
});

describe('a plank after a best of 60 seconds', () => {
  let app: TestApp;

  beforeEach(async () => {
    const sessions = [buildLiftSession('plank', [{ kg: 0, reps: 0, durationSec: 60 }])];
    app = await launchWorkout(
      { blocks: [buildPendingBlock('plank', [{ kg: 0, reps: 0, durationSec: 60 }])] },
      { sessions },
    );
  });

  it('shows 75 seconds as a duration record and not as an e1RM', async () => {
    await logTimedSet('Plank set 1', '75');
    expect(screen.getByText('Longest 1:15 · +0:15')).toBeVisible();
    expect(screen.queryByText(/e1RM/)).toBeNull();
  });

  it('takes 600 seconds typed one digit at a time', async () => {
    await tapControl('Plank set 1 time: 1:00');
    await fillField('Seconds', '6');
    for (const digit of '00')
      await fillField('Seconds', screen.getByLabelText('Seconds').props.value + digit);
    await tapControl('Log set');
    expect(getAllSets(app.activeSession!)).toMatchObject([{ durationSec: 600 }]);
  });

  it('adds no volume', async () => {
    await logPrefilledSet('Plank set 1');
    await finishWorkout();
    expect(getLastTotals(app)).toMatchObject({ setCount: 1, volumeKg: 0 });
  });

  it('takes its duration from the stopwatch', async () => {
    await tapControl('Plank set 1 time: 1:00');
    await tapControl('Start stopwatch');
    await app.suspendApp(82_000);
    await advanceTime(250);
    await tapControl('Log set');
    expect(getAllSets(app.activeSession!)).toMatchObject([{ durationSec: 82 }]);
  });
});

describe('100 × 5 to failure and a drop set of 70 × 8', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchWorkout({ blocks: [buildPendingBlock('bench-press', [{ kg: 100, reps: 5 }])] });
    await changeSetType('Bench press set 1', 'Failure');
    await logPrefilledSet('Bench press set 1');
    await selectExerciseOption('Bench press', 'Add drop set');
    await logTypedSet('Bench press set 2', '70', '8');
    await finishWorkout();
  });

  it('keep their types after a restart', async () => {
    await app.restartApp();
    expect(getAllSets(app.documents.getHistory().sessions[0])).toMatchObject([
      { type: 'failure' },
      { type: 'drop' },
    ]);
  });

  it('count as working sets', () => {
    expect(getLastTotals(app).volumeKg).toBe(1060);
    expect(getRecordValue(app, 'bench-press')).toBeCloseTo(116.7, 1);
  });
});
