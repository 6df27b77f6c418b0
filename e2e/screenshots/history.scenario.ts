import { Phone } from '../phone';
import { test } from './fixtures';

const PULL_URL = /\/v1\/sync\/pull/;
const PUSH_URL = /\/v1\/sync\/push/;

test('with data', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('History', 'tab');
  await camera.captureVariants('filled');
  await phone.tapControl('Log a past session');
  await camera.captureState('log-session');
  await phone.closeSheet();
  await phone.tapControl('Previous month');
  await phone.tapControl(/^Monday .*, 1 session/);
  await camera.captureVariants('day');
  await phone.tapControl(/ sets/);
  await phone.getControl('Edit').waitFor();
  await camera.captureVariants('detail');
  await phone.scrollContent(3000);
  await camera.captureState('detail-end');
  await phone.tapControl('Delete session');
  await camera.captureVariants('delete');
  await phone.closeSheet();
  await phone.tapControl(/^Save as routine/);
  await camera.captureState('save-routine');
  await phone.closeSheet();
  await phone.tapControl('Edit');
  await camera.captureVariants('edit');
  await phone.fillField('Name', 'Legs');
  await phone.tapControl('Back');
  await camera.captureState('unsaved-changes');
});

test('without data', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('History', 'tab');
  await camera.captureState('empty');
  await phone.tapControl('Log a past session');
  await phone.tapControl(/^Log a workout/);
  await camera.captureVariants('new-workout');
  await phone.tapControl('Back');
  await phone.tapControl('Log a past session');
  await phone.tapControl(/^Log cardio/);
  await camera.captureVariants('new-cardio');
  await phone.tapControl('Add session');
  await camera.captureState('new-cardio-invalid');
});

test('during the first download', async ({ browser, phone, camera }) => {
  await phone.suspendRequests(PULL_URL);
  await phone.page.route(
    PULL_URL,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
    },
    { times: 1 },
  );
  const otherPhone = new Phone(await browser.newPage());
  const [email] = await Promise.all([otherPhone.createAccount(), otherPhone.page.waitForResponse(PUSH_URL)]);
  await otherPhone.page.close();
  await phone.openApp();
  await phone.signIn(email);
  await phone.getControl('Start workout').waitFor();
  await camera.captureState('home-loading');
  await phone.tapControl('History', 'tab');
  await camera.captureState('loading');
});
