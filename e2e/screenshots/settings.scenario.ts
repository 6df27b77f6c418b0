import { test } from './fixtures';

test('settings and their sheets', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('Settings');
  await camera.captureVariants('filled');
  await phone.tapControl(/^Default rest/);
  await camera.captureVariants('rest');
  await phone.closeSheet();
  await phone.tapControl(/^Appearance/);
  await camera.captureState('appearance');
  await phone.closeSheet();
  await phone.tapControl(/^Sign out/);
  await camera.captureState('sign-out');
  await phone.closeSheet();
  await camera.captureState('filled-end');
  await phone.tapControl(/^Delete account/);
  await camera.captureVariants('delete-account');
  await phone.closeSheet();
  await phone.tapControl(/^Bars and plates/);
  await camera.captureVariants('plates');
  await phone.tapControl('Add a plate size');
  await phone.tapControl('Add plate');
  await camera.captureState('add-plate-invalid');
  await phone.closeSheet();
  await phone.tapControl('Back');
  await phone.tapControl(/^Notifications/);
  await camera.captureVariants('notifications');
  await phone.tapControl('Back');
  await phone.toggleDevMenuItem('Deny notifications');
  await phone.tapControl(/^Notifications/);
  await camera.captureState('notifications-denied');
  await phone.tapControl('Back');
  await phone.tapControl(/@example.com|^Profile/);
  await camera.captureVariants('profile');
});

test('export while offline', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Settings');
  await phone.setOffline(true);
  await phone.tapControl(/^Export all data/);
  await phone.getText('Export what’s on this phone?').waitFor();
  await camera.captureState('export-offline');
});
