import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';
import { buildPendingBlock, launchWorkout, logPrefilledSet } from '../workout-actions';
import { connectWatch } from './test-watch';

let app: TestApp;

describe('a rest of 120 s', () => {
  beforeEach(async () => {
    app = await launchWorkout({ blocks: [buildPendingBlock('back-squat', [{}, {}, {}], { restSec: 120 })] });
  });

  it('has 20 s left after a suspension from 10 s to 100 s', async () => {
    await logPrefilledSet('Back squat set 1');
    await advanceTime(10_000);
    await app.suspendApp(90_000);
    expect(screen.getByText('0:20')).toBeVisible();
  });

  it('notifies exactly once, at 120 s, after a suspension from 10 s to 100 s', async () => {
    const startedAt = Date.now();
    await logPrefilledSet('Back squat set 1');
    await advanceTime(10_000);
    await app.suspendApp(90_000);
    await app.suspendApp(5 * MINUTE_MS);
    expect(app.fakes.notifications.listDelivered('restFinished')).toMatchObject([
      { deliverAt: startedAt + 120_000, body: 'Next: Back squat · 100 kg × 5' },
    ]);
  });

  it('does not notify after Skip', async () => {
    await logPrefilledSet('Back squat set 1');
    await tapControl('Skip rest');
    await app.suspendApp(5 * MINUTE_MS);
    expect(app.fakes.notifications.listDelivered('restFinished')).toEqual([]);
  });

  it('notifies only for the new rest after the next set', async () => {
    await logPrefilledSet('Back squat set 1');
    await app.suspendApp(MINUTE_MS);
    const loggedAt = Date.now();
    await logPrefilledSet('Back squat set 2');
    await app.suspendApp(5 * MINUTE_MS);
    expect(app.fakes.notifications.listDelivered('restFinished')).toMatchObject([
      { deliverAt: loggedAt + 120_000 },
    ]);
  });

  it('notifies once across restarts', async () => {
    await logPrefilledSet('Back squat set 1');
    await app.restartApp({ downtimeMs: MINUTE_MS });
    await app.restartApp({ downtimeMs: 5 * MINUTE_MS });
    expect(app.fakes.notifications.listDelivered('restFinished')).toHaveLength(1);
  });

  it('asks for permission when it starts, not before', async () => {
    const { controls } = app.fakes.notifications;
    expect(controls.getState().promptCount).toBe(0);
    await logPrefilledSet('Back squat set 1');
    expect(controls.getState().promptCount).toBe(1);
  });

  it('waits for the foreground to ask when it starts in the background', async () => {
    const { controls } = app.fakes.notifications;
    controls.setState({ isForeground: false });
    const watch = await connectWatch(app.fakes.watchLink);
    await watch.logSet();
    expect(controls.getState().promptCount).toBe(0);
    controls.setState({ isForeground: true });
    await app.suspendApp(10_000);
    expect(controls.getState().promptCount).toBe(1);
  });

  it('does not ask again after a dismissed prompt', async () => {
    const { controls } = app.fakes.notifications;
    controls.setState({ promptResult: 'undetermined' });
    await logPrefilledSet('Back squat set 1');
    await logPrefilledSet('Back squat set 2');
    expect(controls.getState().promptCount).toBe(1);
  });

  it('runs without a message when scheduling fails', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(app.fakes.notifications, 'scheduleNotification').mockRejectedValue(new Error('Unavailable'));
    await logPrefilledSet('Back squat set 1');
    warnSpy.mockRestore();
    expect(screen.getByRole('button', { name: 'Skip rest' })).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the score notification', () => {
  it('follows a session by ten minutes', async () => {
    app = await launchWorkout({ blocks: [buildPendingBlock('back-squat', [{}])] });
    await app.suspendApp(30 * MINUTE_MS);
    await logPrefilledSet('Back squat set 1');
    const endedAt = Date.now();
    await tapControl('Finish');
    await app.suspendApp(15 * MINUTE_MS);
    expect(app.fakes.notifications.listVisible()).toMatchObject([
      { title: expect.stringMatching(/^Your first score is \d+$/), deliverAt: endedAt + 10 * MINUTE_MS },
    ]);
  });
});

describe('the trial notification', () => {
  beforeEach(async () => {
    app = await launchApp({ isSubscriber: true, initialUrl: '/settings/notifications' });
  });

  it('is due a day before the trial ends', () => {
    expect(app.fakes.notifications.getPending('trialEnding')!.deliverAt).toBe(NOW + 6 * DAY_MS);
  });

  it('is cancelled by a subscription', async () => {
    app.billing.startSubscription();
    await app.suspendApp(MINUTE_MS);
    expect(app.fakes.notifications.getPending('trialEnding')).toBeUndefined();
  });

  it('stays off after it is turned off in Settings', async () => {
    await tapControl('Trial ending', 'switch');
    await app.restartApp();
    expect(app.fakes.notifications.getPending('trialEnding')).toBeUndefined();
  });
});

describe('the Notifications screen', () => {
  it('asks for permission', async () => {
    app = await launchApp({ initialUrl: '/settings' });
    await tapControl('Notifications');
    await tapControl('Allow');
    expect(app.fakes.notifications.controls.getState().permission).toBe('granted');
    expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
  });

  describe('when permission is denied', () => {
    beforeEach(async () => {
      app = await launchApp({
        isSubscriber: true,
        initialUrl: '/settings/notifications',
        prepareApp: ({ fakes }) => fakes.notifications.controls.setState({ permission: 'denied' }),
      });
    });

    it('says that notifications are off', () => {
      expect(screen.getByText('Notifications are off')).toBeVisible();
    });

    it('recovers once they are allowed in the system’s settings', async () => {
      app.fakes.notifications.controls.setState({ permission: 'granted' });
      await app.suspendApp(MINUTE_MS);
      expect(screen.queryByText('Notifications are off')).toBeNull();
      expect(app.fakes.notifications.getPending('trialEnding')).toBeDefined();
    });
  });
});
