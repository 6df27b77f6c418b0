import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@tracker/core';
import { launchApp } from '../test-app';
import { advanceTime } from '../user-actions';
import { buildPendingBlock, launchWorkout } from '../workout-actions';
import { BackgroundApp } from './background-app';
import { connectWatch } from './test-watch';

/** Opens the app as a subscriber, closes it, and launches it in the background `downtimeMs` later. */
async function relaunchSubscriber(downtimeMs: number) {
  const device = await launchApp({ isSubscriber: true });
  await advanceTime(1000);
  device.stopProcess();
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  const app = new BackgroundApp(device);
  await app.startProcess();
  return { app, watch: await connectWatch(app.fakes.watchLink) };
}

it('starts today’s plan after a background launch', async () => {
  const { app, watch } = await relaunchSubscriber(0);
  await watch.startOption('Volume day');
  expect(app.activeState.session!.dayType).toBe('volume');
});

it('does not offer yesterday’s plan', async () => {
  const { watch } = await relaunchSubscriber(DAY_MS);
  expect(watch.snapshot.menu).not.toHaveProperty('plan');
});

it('offers no plan to a free account', async () => {
  const app = await launchApp();
  await advanceTime(1000);
  const watch = await connectWatch(app.fakes.watchLink);
  expect(watch.snapshot.menu).not.toHaveProperty('plan');
});

it('opens the Summary on the phone when the watch finishes the workout', async () => {
  const app = await launchWorkout({ blocks: [buildPendingBlock('back-squat', [{}])] });
  const watch = await connectWatch(app.fakes.watchLink);
  await watch.logSet();
  await watch.sendCommand('finish');
  expect(screen.getByRole('button', { name: 'Save session' })).toBeVisible();
});
