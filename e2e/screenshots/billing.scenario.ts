import { test } from './fixtures';

test('free, trial and subscribed', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('Coach', 'tab');
  await camera.captureVariants('coach-free');
  await phone.tapControl('Generate workout');
  await phone.getText('Yearly').waitFor();
  await camera.captureVariants('paywall');
  await phone.setOffline(true);
  await camera.captureState('paywall-offline');
  await phone.setOffline(false);
  await phone.tapControl('Start 7-day free trial');
  await phone.getText('Why this load').waitFor();
  await phone.tapControl('Back');
  await phone.tapControl('Home', 'tab');
  await phone.tapControl('Settings');
  await phone.tapControl(/^Coach plan/);
  await camera.captureState('paywall-trial');
  await phone.tapControl(/^Subscribe/);
  await camera.captureState('purchased');
  await phone.tapControl(/^Coach plan/);
  await camera.captureVariants('subscribed');
});

test('a lapsed trial', async ({ page, phone, camera }) => {
  await page.route('**/v1/billing/entitlement*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), aiEntitled: false, trialEndsAt: Date.now() - 60_000 },
    });
  });
  await phone.createAccount();
  await phone.tapControl('Generate workout');
  await phone.getText('Yearly').waitFor();
  await camera.captureState('paywall-lapsed');
});
