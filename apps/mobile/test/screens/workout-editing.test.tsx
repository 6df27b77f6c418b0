import { screen } from '@testing-library/react-native';
import { getAllSets } from '@tracker/core';
import { buildLiftSession } from '@tracker/core/test';
import { screen as routerScreen } from 'expo-router/testing-library';
import type { TestApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import {
  buildPendingBlock,
  launchWorkout,
  logPrefilledSet,
  logTypedSet,
  openSet,
  selectExerciseOption,
  startWorkout,
  swipeSet,
} from '../workout-actions';

let app: TestApp;

const getBlocks = () => app.activeSession!.blocks;
const getSquatWeights = () => getBlocks()[0].sets.map(({ kg }) => kg);

beforeEach(async () => {
  const blocks = [
    buildPendingBlock('back-squat', [{ kg: 100 }, { kg: 100 }, { kg: 90 }]),
    buildPendingBlock('pull-up', [{ kg: 0 }]),
  ];
  app = await launchWorkout(
    { blocks },
    { sessions: [buildLiftSession('leg-press', [{ kg: 180, reps: 10 }])] },
  );
});

describe('sets', () => {
  it('carries a changed weight to the following sets that had the same weight', async () => {
    await logTypedSet('Back squat set 1', '105', '5');
    expect(getSquatWeights()).toEqual([105, 105, 90]);
  });

  it('adds warm-ups in one tap', async () => {
    await tapControl('Add warm-up sets to Back squat');
    expect(getSquatWeights()).toEqual([40, 60, 80, 100, 100, 90]);
  });

  it('keeps a set after a short swipe', async () => {
    await swipeSet('Back squat set 3', 40);
    expect(getSquatWeights()).toEqual([100, 100, 90]);
  });

  it('deletes a swiped set', async () => {
    await swipeSet('Back squat set 3');
    expect(getSquatWeights()).toEqual([100, 100]);
  });

  it('deletes a set from its sheet', async () => {
    await openSet('Back squat set 1');
    await tapControl('Set options');
    await tapControl('Delete set');
    expect(getSquatWeights()).toEqual([100, 90]);
  });

  it('restores a deleted logged set on Undo', async () => {
    await logPrefilledSet('Back squat set 2');
    const expected = getAllSets(app.activeSession!);
    await swipeSet('Back squat set 2');
    await tapControl('Undo');
    expect(getAllSets(app.activeSession!)).toEqual(expected);
  });
});

describe('exercises', () => {
  it('swaps the remaining sets to another exercise, prefilled from last time', async () => {
    await logPrefilledSet('Back squat set 1');
    await selectExerciseOption('Back squat', 'Swap exercise');
    await fillField('Search exercises', 'Leg press');
    await tapControl('Leg press', 'checkbox');
    expect(getBlocks()).toMatchObject([
      { exerciseId: 'back-squat', sets: [{ kg: 100 }] },
      { exerciseId: 'leg-press', sets: [{ kg: 180 }, { kg: 180 }] },
      { exerciseId: 'pull-up' },
    ]);
  });

  it('reorders', async () => {
    await selectExerciseOption('Pull-up', 'Reorder exercises');
    await tapControl('Move Pull-up up');
    expect(getBlocks()).toMatchObject([{ exerciseId: 'pull-up' }, { exerciseId: 'back-squat' }]);
  });

  it('removes an exercise without logged sets at once', async () => {
    await selectExerciseOption('Back squat', 'Remove exercise');
    expect(getBlocks()).toMatchObject([{ exerciseId: 'pull-up' }]);
  });

  it('asks before removing logged sets', async () => {
    await logPrefilledSet('Back squat set 1');
    await selectExerciseOption('Back squat', 'Remove exercise');
    expect(screen.getByText('1 logged set will be removed with it.')).toBeVisible();
  });

  it('uses a changed rest in the next workout', async () => {
    await selectExerciseOption('Back squat', /^Rest/);
    await tapControl('1:30', 'radio');
    await tapControl('Done');
    await tapControl('Discard workout');
    await tapControl('Discard');
    await startWorkout('Back squat');
    expect(getBlocks()).toMatchObject([{ restSec: 90 }]);
  });

  it('opens the detail screen from the name', async () => {
    await tapControl('Back squat', 'link');
    expect(routerScreen).toHavePathname('/exercise/back-squat');
  });
});

describe('a superset built during the workout', () => {
  beforeEach(async () => {
    await selectExerciseOption('Back squat', 'Superset with…');
    await tapControl('2. Pull-up');
  });

  it('rests only after its last exercise', async () => {
    await logPrefilledSet('Back squat set 1');
    expect(screen.queryByRole('timer')).toBeNull();
    await logPrefilledSet('Pull-up set 1');
    expect(screen.getByRole('timer')).toHaveTextContent('2:30');
  });

  it('can be broken', async () => {
    await selectExerciseOption('Pull-up', 'Remove from superset');
    expect(getBlocks()).toMatchObject([{ supersetGroup: null }, { supersetGroup: null }]);
  });
});

describe('the session', () => {
  it('can be renamed', async () => {
    await tapControl('Rename Strength');
    await fillField('Name', ' Leg day ');
    await tapControl('Save name');
    expect(app.activeSession?.title).toBe('Leg day');
  });

  it('keeps the screen awake until it is minimized', async () => {
    expect(app.fakes.keepAwake.activeTags.size).toBe(1);
    await tapControl('Minimize workout');
    expect(app.fakes.keepAwake.activeTags.size).toBe(0);
  });
});
