import { HOUR_MS, MINUTE_MS } from '@tracker/core';
import { screen } from '@testing-library/react-native';
import { startRecording } from '../cardio-actions';
import { pairSensor } from '../sensor-actions';
import { launchApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';

it('shows the route, charts, splits and zones of an outdoor run in its Summary', async () => {
  const app = await launchApp({ prepareApp: (testApp) => pairSensor(testApp, 'strap') });
  app.fakes.locationTracker.controls.setState({ speedMps: 5 });
  await startRecording('Run', 'Outdoor');
  await advanceTime(221_000);
  expect(screen.getByLabelText('Pace /km: 3:20')).toBeOnTheScreen();

  await tapControl('End');
  await tapControl('End run');

  expect(screen.getByLabelText('Map of the route')).toBeOnTheScreen();
  for (const name of ['Pace', 'Heart rate', 'Elevation', 'Splits', 'Heart-rate zones', 'Best efforts'])
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it.each([
  ['denied', 'Location is off'],
  ['approximate', 'Precise location is off'],
] as const)('records time only when location is %s', async (permission, bannerTitle) => {
  const app = await launchApp();
  app.fakes.locationTracker.controls.setState({ permission });
  await startRecording('Run', 'Outdoor');
  await advanceTime(10_000);

  expect(screen.getByText(bannerTitle)).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 0:10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: — km')).toBeOnTheScreen();
});

it('shows the pace, stroke rate and power of a rower', async () => {
  const app = await launchApp({ prepareApp: (testApp) => pairSensor(testApp, 'rower') });
  app.fakes.bluetooth.setEffort({ speedMps: 4, strokeRateSpm: 26, powerW: 180 });
  await startRecording('Row', 'Indoor');
  await advanceTime(5000);

  for (const label of ['Pace: 2:05 /500 m', 'Stroke rate: 26 spm', 'Power: 180 W'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('counts pool lengths with each lap', async () => {
  const app = await launchApp({ profile: { unit: 'lb' } });
  await startRecording('Swim', 'Pool');
  await app.suspendApp(4 * MINUTE_MS);

  await tapControl('Lap');
  await fillField('Lengths in this lap', '8');
  await tapControl('Add 8 lengths');

  expect(screen.getByLabelText('Distance: 200 yd')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg pace: 2:00 /100 yd')).toBeOnTheScreen();
});

it('reopens a recording that was interrupted overnight as paused', async () => {
  const app = await launchApp();
  await startRecording('Run', 'Outdoor');
  await advanceTime(30_000);

  await app.restartApp({ downtimeMs: 12 * HOUR_MS });

  expect(screen.getByText('Recording recovered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 0:30')).toBeOnTheScreen();
});

it('keeps recording after Keep going and while minimized', async () => {
  await launchApp();
  await startRecording('Row', 'Indoor');
  await tapControl('End');
  await tapControl('Keep going');
  await tapControl('Minimize recording');
  await advanceTime(12_500);

  expect(screen.getByRole('button', { name: 'Return to Indoor row' })).toHaveTextContent(/0:12/);
});

it('refuses a typed distance that is impossible in the recorded time', async () => {
  await launchApp();
  await startRecording('Run', 'Indoor');
  await tapControl('End');
  await fillField('Distance', '5');

  expect(screen.getByText('That is too far to run in this time.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'End run' })).toBeDisabled();
});

it('saves nothing of a discarded recording', async () => {
  const app = await launchApp();
  await startRecording('Walk', 'Outdoor');
  await advanceTime(10_000);
  await tapControl('End');
  await tapControl('Discard walk');
  await tapControl('Discard');

  expect([app.activeSession, app.documents.getHistory().sessions, app.documents.listIds('track')]).toEqual([
    null,
    [],
    [],
  ]);
});
