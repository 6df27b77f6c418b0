import { act, screen } from '@testing-library/react-native';
import { createReadinessEntry, DAY_MS, generateWorkoutEndpoint, isWorkingSet } from '@tracker/core';
import { buildLiftSession, buildSession, TODAY } from '@tracker/core/test';
import { router } from 'expo-router';
import { ApiError } from '../../src/data/api-client';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';

/** Gives a squat e1RM of 100 kg, so 70 kg on the first volume day. */
const sessions = [buildLiftSession('back-squat', [{ kg: 75, reps: 10 }])];

async function openPreview(options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp({ isSubscriber: true, sessions, ...options });
  await tapControl('Preview');
  return app;
}

function saveShortSleep(app: TestApp) {
  app.documents.saveBody(
    'readiness',
    createReadinessEntry({ date: TODAY, source: 'manual', sleepHours: 2.8 }),
  );
}

function getFirstWorkingSets(app: TestApp) {
  return app.activeSession!.blocks[0].sets.filter(isWorkingSet);
}

describe('preview', () => {
  it('starts with a changed load, and keeps the suggestion as the target', async () => {
    const app = await openPreview();
    await tapControl(/Back squat/);
    await tapControl('Change weight');
    await fillField('Weight in kg', '72,5');
    await tapControl('Use this weight');
    await tapControl('Start workout');
    expect(getFirstWorkingSets(app)[0]).toMatchObject({ kg: 72.5, targetKg: 70 });
  });

  it('refuses a load of 0', async () => {
    await openPreview();
    await tapControl(/Back squat/);
    await tapControl('Change weight');
    await fillField('Weight in kg', '0');
    expect(screen.getByText('Enter a weight above 0.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this weight' })).toBeDisabled();
  });

  it('keeps a swapped exercise across a restart', async () => {
    const app = await openPreview();
    await tapControl(/Back squat/);
    await tapControl('Swap exercise');
    await fillField('Search exercises', 'Hack squat');
    await tapControl('Hack squat', 'checkbox');
    await app.restartApp();
    await tapControl('Start workout');
    expect(app.activeSession!.blocks[0].exerciseId).toBe('hack-squat');
  });

  it('asks for the starting weight of a custom exercise', async () => {
    const app = await openPreview();
    await tapControl(/Back squat/);
    await tapControl('Swap exercise');
    await tapControl(/^Create/);
    await fillField('Exercise name', 'Anderson squat');
    await tapControl('Save exercise');
    await tapControl('Choose weight');
    await fillField('Weight in kg', '60');
    await tapControl('Use this weight');
    await tapControl('Start workout');
    expect(getFirstWorkingSets(app)[0]).toMatchObject({ kg: 60, targetKg: 60 });
  });

  it('eases the plan when readiness drops', async () => {
    const app = await openPreview();
    act(() => saveShortSleep(app));
    await advanceTime();
    expect(screen.getByText('Readiness is low today')).toBeVisible();
    expect(screen.queryByText('Train the normal session')).toBeNull();
  });

  it('offers the normal session after three back-offs', async () => {
    const backoffs = [1, 2, 3].map(() => buildSession({ dayType: 'volume', isBackoff: true }));
    const app = await openPreview({ sessions: backoffs, prepareApp: saveShortSleep });
    await tapControl('Train the normal session');
    await tapControl('Start workout');
    expect(app.activeSession).toMatchObject({ dayType: 'volume', isBackoff: false });
  });

  it('offers to resume an active session instead of starting another', async () => {
    await openPreview();
    await tapControl('Start workout');
    act(() => router.push('/plan'));
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Resume session' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Start workout' })).toBeNull();
  });
});

describe('without a plan from the server', () => {
  it('shows a plan at once, and the fallback after 20 s', async () => {
    await openPreview({
      prepareApp: (app) => app.server.setHandler(generateWorkoutEndpoint, () => new Promise(() => undefined)),
    });
    expect(screen.getByText('70')).toBeVisible();
    expect(screen.queryByText('Coach is offline')).toBeNull();
    await advanceTime(20_000);
    expect(screen.getByText('Coach is offline')).toBeVisible();
  });

  it('leaves the fallback when a retry succeeds', async () => {
    const app = await openPreview();
    app.server.isReachable = false;
    await tapControl('Refresh plan');
    app.server.isReachable = true;
    await tapControl('Retry');
    expect(screen.queryByText('Coach is offline')).toBeNull();
  });

  it('shows no plan after a 403', async () => {
    await launchApp({
      isSubscriber: true,
      prepareApp: (app) =>
        app.server.setHandler(generateWorkoutEndpoint, () => {
          throw new ApiError(403, 'entitlement_required', 'Refused');
        }),
    });
    await advanceTime();
    expect(screen.getByText('Plans come with Coach')).toBeVisible();
    expect(screen.queryByText('Back squat')).toBeNull();
  });

  it('keeps the last plan as a plain template after a lapse', async () => {
    const app = await openPreview();
    await app.restartApp({ downtimeMs: 8 * DAY_MS });
    await tapControl('Start a session');
    await tapControl(/Your last plan/);
    expect(app.activeSession!.dayType).toBe('none');
    expect(getFirstWorkingSets(app)[0]).toMatchObject({ kg: 70, reps: 9, targetKg: null });
  });
});

describe('effort rating', () => {
  async function logSquatSets(setCount: number) {
    await tapControl('Start workout');
    for (let setNumber = 1; setNumber <= setCount; setNumber += 1)
      await tapControl(`Log Back squat set ${setNumber}`, 'checkbox');
  }

  it('stores the target RPE on the last set for “About right”', async () => {
    const app = await launchApp({ isSubscriber: true, sessions });
    await logSquatSets(4);
    await tapControl('About right');
    expect(getFirstWorkingSets(app).map(({ rpe }) => rpe)).toEqual([null, null, null, 7]);
  });

  it('raises the next sets after “Too easy” while calibrating', async () => {
    const app = await launchApp({ isSubscriber: true });
    await logSquatSets(1);
    await tapControl('Too easy');
    expect(getFirstWorkingSets(app).map(({ kg }) => kg)).toEqual([55, 60, 60, 60]);
  });

  it('can be skipped', async () => {
    await launchApp({ isSubscriber: true });
    await logSquatSets(1);
    await tapControl('Skip rating');
    expect(screen.queryByText('Too easy')).toBeNull();
  });
});
