import { buildDocument } from '@tracker/core/test';
import { test } from './fixtures';

test('a rejected change', async ({ page, phone, camera }) => {
  await page.route('**/v1/sync/push', async (route) => {
    const response = await route.fetch();
    const results = (await response.json()).results.map(({ id }) => ({
      id,
      status: 'rejected',
      error: 'body: invalid',
    }));
    await route.fulfill({ response, json: { results } });
  });
  await phone.createAccount();
  await phone.getText('didn’t sync').waitFor();
  await camera.captureState('sync-failed');
});

test('a refused token', async ({ page, phone, camera }) => {
  await phone.createAccount();
  await page.route('**/v1/sync/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer revoked' } }),
  );
  await phone.reconnectNetwork();
  await phone.getText('Please sign in again').waitFor();
  await camera.captureState('token-refused');
});

test('a screen that throws', async ({ page, phone, camera }) => {
  await phone.openDemoAccount();
  // Settings without their fields make Home throw.
  page.removeAllListeners('pageerror');
  await page.route('**/v1/sync/pull*', async (route) => {
    const response = await route.fetch();
    const documents = [buildDocument('settings', {}, { updatedAt: Date.now() })];
    await route.fulfill({ response, json: { ...(await response.json()), documents } });
  });
  await phone.reconnectNetwork();
  await phone.getText('Something went wrong').waitFor();
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await camera.captureState('error-screen');
});
