import { screen } from '@testing-library/react-native';
import { getAllSets } from '@tracker/core';
import { buildLiftSession } from '@tracker/core/test';
import type { TestApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import {
  buildPendingBlock,
  editSet,
  launchWorkout,
  logPrefilledSet,
  logTypedSet,
  openSet,
} from '../workout-actions';

describe('375 kg after a heaviest set of 40 kg', () => {
  const QUESTION = 'Is 375 kg right?';
  let app: TestApp;

  beforeEach(async () => {
    const sessions = [buildLiftSession('bench-press', [{ kg: 40, reps: 5 }])];
    app = await launchWorkout(
      { blocks: [buildPendingBlock('bench-press', [{ kg: 40 }, { kg: 40 }])] },
      { sessions },
    );
  });

  it('is not logged before it is confirmed', async () => {
    await logTypedSet('Bench press set 1', '375', '5');
    expect(screen.getByText(QUESTION)).toBeVisible();
    expect(getAllSets(app.activeSession!)[0]).toMatchObject({ kg: 40, loggedAt: null });
  });

  it('can be changed without retyping the reps', async () => {
    await logTypedSet('Bench press set 1', '375', '7');
    await tapControl('Change weight');
    await fillField('Weight in kg', '37.5');
    await tapControl('Log set');
    expect(getAllSets(app.activeSession!)[0]).toMatchObject({
      kg: 37.5,
      reps: 7,
      loggedAt: expect.any(Number),
    });
  });

  it('is questioned only once', async () => {
    await logTypedSet('Bench press set 1', '375', '5');
    await tapControl('Yes, 375 kg');
    await logPrefilledSet('Bench press set 2');
    expect(getAllSets(app.activeSession!)[1]).toMatchObject({ kg: 375, loggedAt: expect.any(Number) });
  });

  it('is questioned when it is logged from the row', async () => {
    await openSet('Bench press set 1');
    await fillField('Weight in kg', '375');
    await tapControl('Close');
    await logPrefilledSet('Bench press set 1');
    expect(screen.getByText(QUESTION)).toBeVisible();
  });

  it('is questioned as a correction of a logged set', async () => {
    await logPrefilledSet('Bench press set 1');
    await editSet('Bench press set 1', '375');
    expect(screen.getByText(QUESTION)).toBeVisible();
  });
});
