import { test } from './fixtures';

test('conversation', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Coach', 'tab');
  await phone.getText('Tell me what’s going on').waitFor();
  await camera.captureState('empty');
  await phone.tapControl('Talk to your coach');
  await camera.captureVariants('voice');
  await phone.getControl('Keep talking').waitFor();
  await phone.closeSheet('Send');
  await phone.getText('Remembered').waitFor();
  await camera.captureVariants('filled');
  await phone.toggleDevMenuItem('Deny microphone');
  await phone.tapControl('Talk to your coach');
  await camera.captureState('voice-denied');
  await phone.closeSheet();
  await phone.setOffline(true);
  await phone.fillField('Message your coach', 'Am I getting stronger?');
  await phone.tapControl('Send');
  await phone.getText('Coach is offline').waitFor();
  await camera.captureState('offline');
  await phone.setOffline(false);
  await phone.tapControl(/^Remembers/);
  await camera.captureVariants('memory');
});

test('thread unavailable', async ({ phone, camera }) => {
  const abortRequests = await phone.suspendRequests(/\/v1\/coach\/thread/);
  await phone.openDemoAccount();
  await phone.tapControl('Coach', 'tab');
  await camera.captureState('loading');
  abortRequests();
  await phone.getText('Coach is offline').waitFor();
  await camera.captureState('error');
});
