import { test } from './fixtures';

test('preview', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Preview');
  await phone.getText('Why this load').waitFor();
  await camera.captureVariants('filled');
  await phone.tapControl(/^Back squat/);
  await camera.captureState('exercise-menu');
  await phone.tapControl('Change weight');
  await camera.captureVariants('load');
  await phone.closeSheet();
  await phone.setOffline(true);
  await phone.tapControl('Refresh plan');
  await phone.getText('Coach is offline').waitFor();
  await camera.captureState('offline');
});

test('back-off after a short night', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl(/^Readiness/);
  await phone.fillField('Last night’s sleep', '2.5');
  await phone.tapControl('Save sleep');
  await camera.captureState('readiness-low');
  await phone.closeSheet();
  await phone.tapControl('Generate workout');
  await phone.tapControl('Start 7-day free trial');
  await phone.getText('Readiness is low today').waitFor();
  await camera.captureVariants('back-off');
  await phone.tapControl('Back');
  await camera.captureState('back-off-home');
});

test('generation unavailable', async ({ phone, camera }) => {
  const abortRequests = await phone.suspendRequests(/\/v1\/coach\/workout/);
  await phone.createAccount();
  await phone.tapControl('Generate workout');
  await phone.tapControl('Start 7-day free trial');
  await phone.getText('Preview').waitFor();
  await camera.captureState('loading');
  abortRequests();
  await phone.getText('Coach is offline').waitFor();
  await camera.captureState('error');
});
