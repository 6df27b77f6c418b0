import { test } from './fixtures';
import type { ScenarioPhone } from './scenario-phone';

/** Shorter than the gaps after which the recorder reports a lost sensor or signal. */
const CLOCK_STEP_SEC = 4;

async function advanceTime({ page }: ScenarioPhone, durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += CLOCK_STEP_SEC)
    await page.clock.fastForward(CLOCK_STEP_SEC * 1000);
}

async function startRecording(phone: ScenarioPhone, sport: string, setting: string) {
  await phone.tapControl('Start a session');
  for (const option of ['Cardio', sport, setting]) await phone.tapControl(option, 'radio');
  await phone.tapControl(`Start ${setting.toLowerCase()} ${sport.toLowerCase()}`);
  await phone.getControl('Pause').waitFor();
}

async function pairSensors(phone: ScenarioPhone, names: string[]) {
  await phone.tapControl('Sensors');
  for (const name of names) await phone.tapControl(`Pair ${name}`);
  await phone.tapControl('Done');
}

test.beforeEach(async ({ page, phone }) => {
  await page.clock.install();
  await phone.openDemoAccount();
});

test('an outdoor run', async ({ phone, camera }) => {
  await startRecording(phone, 'Run', 'Outdoor');
  await camera.captureState('run-start');
  await pairSensors(phone, ['Chest strap']);
  await advanceTime(phone, 1060);
  await camera.captureVariants('run');
  await phone.tapControl('Outdoor run options');
  await camera.captureState('options');
  await phone.closeSheet();
  await phone.tapControl('End');
  await camera.captureVariants('end');
  await phone.closeSheet('End run');
  await phone.getText('Session complete').waitFor();
  await camera.captureVariants('summary');
});

test('an indoor ride', async ({ phone, camera }) => {
  await startRecording(phone, 'Ride', 'Indoor');
  await camera.captureState('ride-without-sensors');
  await pairSensors(phone, ['Chest strap', 'Studio bike 04']);
  await advanceTime(phone, 540);
  await camera.captureVariants('ride');
  await phone.tapControl(/^Show all splits/);
  await camera.captureState('splits');
  await phone.closeSheet();
  await phone.toggleDevMenuItem('Drop Chest strap');
  await advanceTime(phone, 15);
  await camera.captureState('sensor-lost');
});

test('a pool swim', async ({ phone, camera }) => {
  await startRecording(phone, 'Swim', 'Pool');
  await advanceTime(phone, 120);
  await phone.tapControl('Lap');
  await camera.captureState('pool-lap');
  await phone.closeSheet('Add 4 lengths');
  await phone.tapControl('Pause');
  await camera.captureVariants('pool-paused');
  await phone.tapControl('End');
  await phone.tapControl('Discard swim');
  await camera.captureState('discard');
});

test('location denied', async ({ phone, camera }) => {
  await phone.toggleDevMenuItem('Deny location');
  await startRecording(phone, 'Run', 'Outdoor');
  await phone.getText('Recording time only').waitFor();
  await camera.captureState('denied');
});

test('a recording after the app was closed', async ({ page, phone, camera }) => {
  await startRecording(phone, 'Run', 'Outdoor');
  await advanceTime(phone, 120);
  await page.goto('about:blank');
  await page.clock.fastForward('30:00');
  await phone.openApp();
  await phone.getText('Recording recovered').waitFor();
  await camera.captureState('recovered');
});
