import { test } from './fixtures';

test('connected', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl(/Import past cardio/);
  await phone.getText('added.').waitFor();
  await camera.captureState('imported');
  await phone.tapControl('Connect Oura');
  await phone.getText('Rest HR').waitFor();
  await phone.tapControl('Connect Strava');
  await camera.captureVariants('filled');
  await phone.tapControl('Strava', 'switch');
  await camera.captureState('disconnect');
});

test('denied and unavailable', async ({ phone, camera }) => {
  const abortRequests = await phone.suspendRequests(/\/v1\/providers/);
  await phone.createAccount();
  await phone.toggleDevMenuItem('Deny health access');
  await phone.tapControl('Settings');
  await phone.tapControl(/^Integrations/);
  await phone.tapControl('Import past cardio');
  await phone.getText('Access is off').waitFor();
  await camera.captureState('denied-loading');
  abortRequests();
  await phone.getControl('Retry').waitFor();
  await camera.captureState('denied-error');
});
