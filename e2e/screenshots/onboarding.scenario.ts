import { createEmail } from '../phone';
import { test } from './fixtures';

test('sign-in and onboarding', async ({ phone, camera }) => {
  await phone.openApp();
  await phone.getText('One score').waitFor();
  await camera.captureVariants('sign-in');
  await phone.fillField('Email', 'alex@');
  await phone.tapControl('Send code');
  await camera.captureState('sign-in-invalid');
  const code = await phone.requestCode(createEmail());
  await camera.captureVariants('code');
  await phone.fillField('Six-digit code', code === '000000' ? '000001' : '000000');
  await camera.captureState('code-wrong');
  await phone.fillField('Six-digit code', code);
  await phone.getText('1 of 4').waitFor();
  await phone.tapControl('Continue');
  await camera.captureState('body-invalid');
  await phone.tapControl('Female', 'radio');
  await phone.fillField('Birth year', '1992');
  await phone.fillField('Bodyweight', '64');
  await camera.captureVariants('body');
  await phone.tapControl('Continue');
  await phone.tapControl('Intermediate', 'radio');
  await camera.captureVariants('training');
  await phone.tapControl('Continue');
  await camera.captureVariants('equipment');
  await phone.tapControl('Continue');
  await camera.captureVariants('ranking');
});

test('first sync and an unknown link', async ({ phone, camera }) => {
  await phone.openApp('/unknown');
  await phone.getControl('Go to sign-in').waitFor();
  await camera.captureState('not-found');
  await phone.tapControl('Go to sign-in');
  const abortRequests = await phone.suspendRequests(/\/v1\/sync\/pull/);
  await phone.signIn(createEmail());
  await camera.captureState('first-sync-loading');
  abortRequests();
  await phone.getText('We couldn’t fetch your training').waitFor();
  await camera.captureState('first-sync-error');
});
