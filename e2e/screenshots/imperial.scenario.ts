import { test } from './fixtures';

test('pounds and miles', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Settings');
  await phone.tapControl(/^lb/, 'radio');
  await phone.tapControl('Back');
  await camera.captureState('home');
  await phone.tapControl('History', 'tab');
  await camera.captureState('history');
  await phone.tapControl('Progress', 'tab');
  await phone.tapControl('Records', 'radio');
  await camera.captureState('records');
  await phone.tapControl(/^Outdoor run 5 km/);
  await camera.captureState('run');
  await phone.tapControl('Back');
  await phone.tapControl('Start a session');
  await phone.tapControl(/Full body A/);
  await camera.captureVariants('logger');
  await phone.tapControl(/^Back squat set 1 weight/);
  await camera.captureState('bar-builder');
});
