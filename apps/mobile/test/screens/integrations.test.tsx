import { screen } from '@testing-library/react-native';
import { connectProviderEndpoint, createReadinessEntry, HOUR_MS, MINUTE_MS } from '@tracker/core';
import { buildDocument, buildLiftSession, NOW, TODAY } from '@tracker/core/test';
import { ApiError } from '../../src/data/api-client';
import { buildHealthRun } from '../health-builders';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

const initialUrl = '/settings/integrations';
const SUBSCRIBER = {
  isSubscriber: true,
  sessions: [buildLiftSession('back-squat', [{ kg: 125, reps: 2 }], { dayType: 'volume' })],
};

function launchIntegrations(prepareApp?: (app: TestApp) => void) {
  return launchApp({ initialUrl, prepareApp });
}

function launchWithHealthStore(controls: object) {
  return launchIntegrations((app) => app.fakes.healthStore.controls.setState(controls));
}

describe('health store', () => {
  it('imports past cardio with one tap on the empty Home', async () => {
    await launchApp({
      prepareApp: (app) =>
        app.fakes.healthStore.controls.setState({ access: 'undetermined', workouts: [buildHealthRun(2)] }),
    });
    await tapControl(/Import past cardio/);
    expect(screen.getByText('1 run added.')).toBeVisible();
  });

  it.each([
    ['denied', 'Allow access to import'],
    ['unavailable', 'Apple Health isn’t on this device'],
  ])('disables the import and explains why when access is %s', async (access, explanation) => {
    await launchWithHealthStore({ access });
    expect(screen.getByText(explanation)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import past cardio' })).toBeDisabled();
  });

  it('enables the import when the user returns from allowing access', async () => {
    const app = await launchWithHealthStore({ access: 'denied' });
    app.fakes.healthStore.controls.setState({ access: 'granted' });
    await app.suspendApp(MINUTE_MS);
    expect(screen.getByRole('button', { name: 'Import past cardio' })).toBeEnabled();
  });

  it('says where to check access when the import finds nothing', async () => {
    await launchWithHealthStore({ workouts: [] });
    await tapControl('Import past cardio');
    expect(screen.getByText(/check that Strength Tracker may read your workouts/)).toBeVisible();
  });

  it('shows a failed import', async () => {
    const app = await launchIntegrations();
    jest
      .spyOn(app.fakes.healthStore, 'readWorkouts')
      .mockRejectedValue(new Error('Protected data is unavailable'));
    await tapControl('Import past cardio');
    expect(screen.getByText(/The import stopped early/)).toBeVisible();
  });

  it.each([
    ['returns to the foreground', (app: TestApp) => app.suspendApp(HOUR_MS)],
    ['restarts', (app: TestApp) => app.restartApp({ downtimeMs: HOUR_MS })],
  ])('adds a new workout when the app %s', async (_title, resumeApp) => {
    const app = await launchWithHealthStore({ workouts: [] });
    await tapControl('Apple Health', 'switch');
    app.fakes.healthStore.controls.setState({ workouts: [buildHealthRun(0)] });
    await resumeApp(app);
    await advanceTime();
    expect(app.documents.getHistory().sessions).toHaveLength(1);
  });

  it('writes a workout when the user finishes it', async () => {
    const app = await launchApp({ ...SUBSCRIBER, initialUrl });
    await tapControl('Apple Health', 'switch');
    await tapControl('Back');
    await tapControl('Start workout');
    await tapControl('Log Back squat set 1', 'checkbox');
    await tapControl('Finish');
    await tapControl('Finish workout');
    expect(app.fakes.healthStore.writes).toMatchObject([{ cardio: null }]);
  });
});

describe('providers', () => {
  it('lowers readiness and eases the workout when the ring reports a bad night', async () => {
    const app = await launchApp({ ...SUBSCRIBER, initialUrl });
    await tapControl('Connect Oura');
    const night = createReadinessEntry({ date: TODAY, source: 'oura', sleepHours: 2.8 });
    app.sync.storeDocument(app.account.userId, buildDocument('readiness', night));
    app.providers.setLink('oura', { lastSyncAt: NOW });
    await advanceTime(2000);
    await tapControl('Back');
    expect(screen.getByRole('button', { name: /Readiness 35/ })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Medium day, eased' })).toBeVisible();
  });

  it('shows the time of the last sync', async () => {
    await launchIntegrations((app) =>
      app.providers.setLink('intervals', { lastSyncAt: NOW - 2 * MINUTE_MS }),
    );
    expect(screen.getByText('Connected · synced 2 min ago')).toBeVisible();
  });

  it('offers only the providers that the server lists', async () => {
    await launchIntegrations((app) => app.providers.offeredIds.delete('oura'));
    expect(screen.getByText('Fitness platforms')).toBeVisible();
    expect(screen.queryByText('Sleep and recovery')).toBeNull();
  });

  it('stays disconnected when the user closes the browser', async () => {
    await launchApp({ initialUrl, services: { authBrowser: { openAuthSession: async () => null } } });
    await tapControl('Connect Strava');
    expect(screen.getByRole('button', { name: 'Connect Strava' })).toBeEnabled();
  });

  it('explains a consent without the upload permission', async () => {
    const app = await launchIntegrations();
    app.server.setHandler(connectProviderEndpoint, () => {
      throw new ApiError(400, 'scope_missing', 'scope must include activity:write');
    });
    await tapControl('Connect Strava');
    expect(screen.getByText('Try again, and let Strava accept uploads.')).toBeVisible();
  });

  it('reconnects a revoked link', async () => {
    await launchIntegrations((app) => app.providers.setLink('oura', { error: 'revoked' }));
    await tapControl('Reconnect');
    expect(screen.getByText('Connected · syncing…')).toBeVisible();
  });

  it('disconnects after a confirmation', async () => {
    await launchIntegrations((app) => app.providers.setLink('strava'));
    await tapControl('Strava', 'switch');
    await tapControl('Disconnect');
    expect(screen.getByRole('button', { name: 'Connect Strava' })).toBeVisible();
  });

  it('keeps the links on screen offline', async () => {
    const app = await launchIntegrations((app) => app.providers.setLink('strava'));
    await app.setOnline(false);
    await app.restartApp({ initialUrl });
    expect(screen.getByText('These may be out of date')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Strava' })).toBeChecked();
  });
});
