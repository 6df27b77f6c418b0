import { test } from './fixtures';

test('with data', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await camera.captureVariants('filled');
  await phone.scrollContent(2000);
  await camera.captureState('filled-end');
  await phone.scrollContent(-2000);
  await phone.tapControl(/^Readiness/);
  await camera.captureVariants('readiness');
  await phone.closeSheet();
  await phone.tapControl('Start a session');
  await camera.captureVariants('start-strength');
  await phone.tapControl('Cardio', 'radio');
  await camera.captureVariants('start-cardio');
  await phone.closeSheet();
  await phone.setOffline(true);
  await camera.captureState('offline');
});

test('a new free account', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.getText('No sessions yet').waitFor();
  await camera.captureVariants('empty');
  await phone.openApp('/sheet/readiness');
  await phone.getText('No readiness yet today').waitFor();
  await camera.captureState('readiness-empty');
  await phone.closeSheet();
  await phone.tapControl('Start a session');
  await camera.captureState('start-empty');
});
