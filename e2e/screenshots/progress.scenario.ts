import { test } from './fixtures';

test('with data', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Progress', 'tab');
  await phone.getText('percentile').waitFor();
  await camera.captureVariants('score');
  await phone.tapControl(/^Strength, /);
  await camera.captureVariants('score-component');
  await phone.closeSheet();
  await phone.tapControl(/^Trend period/);
  await camera.captureState('trend-period');
  await phone.closeSheet();
  await phone.tapControl('Keep my score private', 'switch');
  await camera.captureState('ranking-private');
  await phone.tapControl('Records', 'radio');
  await camera.captureVariants('records');
  await phone.scrollContent(3000);
  await camera.captureState('records-end');
  await phone.tapControl('Trends', 'radio');
  await camera.captureVariants('trends');
  await phone.scrollContent(3000);
  await camera.captureState('trends-end');
  await phone.tapControl('Log bodyweight');
  await camera.captureVariants('weigh-in');
});

test('ranking unavailable', async ({ phone, camera }) => {
  const abortRequests = await phone.suspendRequests(/\/v1\/ranking/);
  await phone.openDemoAccount();
  await phone.tapControl('Progress', 'tab');
  await phone.scrollContent(3000);
  await camera.captureState('ranking-loading');
  abortRequests();
  await phone.getText('Can’t load your ranking').waitFor();
  await camera.captureState('ranking-error');
});

test('without data', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('Progress', 'tab');
  await camera.captureState('score-empty');
  await phone.tapControl('Records', 'radio');
  await camera.captureState('records-empty');
  await phone.tapControl('Trends', 'radio');
  await camera.captureState('trends-empty');
});

test('a small cohort', async ({ phone, camera }) => {
  await phone.page.route(/\/v1\/ranking/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { status: 'smallCohort' } }),
  );
  await phone.openDemoAccount();
  await phone.tapControl('Progress', 'tab');
  await phone.getText('Not enough lifters yet').waitFor();
  await camera.captureState('ranking-small-cohort');
});
