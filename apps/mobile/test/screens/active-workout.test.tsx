import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@tracker/core';
import { launchApp, type TestApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { addExercise, logSets, startWorkout } from '../workout-actions';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp({
    prepareApp: ({ documents }) =>
      documents.saveBody('settings', { ...DEFAULT_SETTINGS, defaultRestSec: 120 }),
  });
  await startWorkout('Back squat');
});

describe('rest timer', () => {
  beforeEach(() => logSets('Back squat', 1));

  it('counts the time during which the app was suspended', async () => {
    await app.suspendApp(100_000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:20');
  });

  it('continues after the app is killed', async () => {
    await app.restartApp({ downtimeMs: 30_000 });
    expect(screen.getByRole('timer')).toHaveTextContent('1:30');
  });

  it.each([
    ['more', '2:15'],
    ['less', '1:45'],
  ])('gives 15 seconds %s', async (direction, expected) => {
    await tapControl(`Rest 15 seconds ${direction}`);
    expect(screen.getByRole('timer')).toHaveTextContent(expected);
  });

  it('shows in the bar of the minimized workout', async () => {
    await tapControl('Minimize workout');
    expect(screen.getByRole('button', { name: 'Return to Strength' })).toHaveTextContent(/2:00/);
  });

  it('plays one haptic when it runs out', async () => {
    const playEffect = jest.spyOn(app.fakes.haptics, 'playEffect');
    await app.suspendApp(120_000);
    expect(playEffect.mock.calls).toEqual([['success']]);
  });

  it('ends on Skip', async () => {
    await tapControl('Skip rest');
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('active workout', () => {
  it('is unchanged after the app is killed', async () => {
    await logSets('Back squat', 3);
    await addExercise('Bench press');
    const expected = app.activeSession;

    await app.restartApp();

    expect(app.activeSession).toEqual(expected);
  });

  it('keeps its sets when the session note is edited', async () => {
    await logSets('Back squat', 2);
    await tapControl(/Add a session note/);
    await fillField('Note', 'Felt strong');
    expect(app.activeSession).toMatchObject({
      notes: 'Felt strong',
      blocks: [{ sets: [{ kg: 100 }, { kg: 100 }] }],
    });
  });

  it('says so when a set cannot be saved', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    app.isStorageFull = true;
    await logSets('Back squat', 1);
    expect(screen.getByText(/That didn’t save/)).toBeVisible();
  });
});
