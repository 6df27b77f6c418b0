import { test } from './fixtures';

test('pairing', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('Settings');
  await phone.tapControl(/^Sensors/);
  await phone.getControl('Pair Chest strap').waitFor();
  await camera.captureState('scanning');
  await phone.tapControl('Pair Chest strap');
  await phone.tapControl('Pair Cadence pod 7F3A');
  await phone.scrollContent(-2000);
  await camera.captureVariants('paired');
  await phone.tapControl(/^Cadence pod/);
  await camera.captureVariants('sensor');
  await phone.tapControl(/^Wheel circumference/);
  await camera.captureVariants('wheel');
  await phone.tapControl('Save');
  await phone.getText('Forget this sensor').waitFor();
  await phone.closeSheet();
  await phone.toggleDevMenuItem('Turn Bluetooth off');
  await camera.captureState('bluetooth-off');
  await phone.toggleDevMenuItem('Deny Bluetooth');
  await camera.captureState('denied');
});
