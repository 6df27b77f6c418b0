import { MINUTE_MS } from '@tracker/core';
import { advanceTime } from '../user-actions';
import { launchInBackground, type BackgroundApp } from './background-app';
import { connectWatch, type TestWatch } from './test-watch';

let app: BackgroundApp;
let watch: TestWatch;

beforeEach(async () => {
  app = await launchInBackground();
  app.fakes.locationTracker.controls.setState({ permission: 'precise', speedMps: 4 });
  watch = await connectWatch(app.fakes.watchLink);
});

async function runWithHeartRate(durationSec: number, bpm: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 5) {
    await watch.sendHeartRate(bpm);
    await advanceTime(5000);
  }
}

it('saves a whole run once from duplicated, delayed and reordered commands', async () => {
  await watch.startOption('Outdoor run');
  await runWithHeartRate(100, 150);
  await watch.sendCommand('lap');
  await watch.sendCommand('pause');
  await advanceTime(20_000);
  await watch.sendCommand('resume');
  await advanceTime(5000);
  await watch.redeliverMessages();
  await runWithHeartRate(145, 150);

  watch.leaveRange();
  await watch.sendCommand('finish');
  await advanceTime(60_000);
  await watch.redeliverMessages();

  const [session, ...extraSessions] = app.listSessions();
  const entry = session!.cardio[0]!;
  expect(entry).toMatchObject({ sport: 'run', durationSec: 250, avgHr: 150 });
  expect(entry.distanceM / 1000).toBeCloseTo(1, 1);
  expect(entry.laps.map(({ durationSec }) => Math.round(durationSec))).toEqual([100, 150]);
  expect(extraSessions).toEqual([]);
});

it('sends the live pace and heart rate', async () => {
  await watch.startOption('Outdoor run');
  await runWithHeartRate(60, 158);
  expect(watch.snapshot.cardio).toMatchObject({
    metrics: [{ unit: 'km' }, { value: expect.stringMatching(/^4:[01]\d$/), unit: '/km' }],
    heartRate: '158',
  });
});

it('stops the stopwatch during a pause', async () => {
  await watch.startOption('Indoor ride');
  await advanceTime(30_000);
  await watch.sendCommand('pause');
  expect(watch.snapshot.cardio).not.toHaveProperty('timerStartedAt');
  expect(watch.snapshot.cardio!.duration).toBe('0:30');
});

it('ignores a pause that arrives a minute late', async () => {
  await watch.startOption('Indoor ride');
  watch.leaveRange();
  await watch.sendCommand('pause');
  await advanceTime(MINUTE_MS);
  await watch.redeliverMessages();
  expect(watch.snapshot.cardio).toHaveProperty('timerStartedAt');
});

it('ends a pool swim when End was pressed, not when the phone leaves the locker', async () => {
  await watch.startOption('Pool swim');
  watch.leaveRange();
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await watch.sendCommand('finish');
  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
  await app.startProcess();
  await watch.redeliverMessages();
  expect(app.listSessions()[0]!.cardio).toMatchObject([{ durationSec: 1800, poolLengthM: 25 }]);
});

it('says that a run is time-only without the location permission', async () => {
  app.fakes.locationTracker.controls.setState({ permission: 'denied' });
  await watch.startOption('Outdoor run');
  await advanceTime(3000);
  expect(watch.snapshot.cardio!.notice).toBe('Time only. Allow location on iPhone');
});
