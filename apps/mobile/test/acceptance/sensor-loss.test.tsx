import { screen } from '@testing-library/react-native';
import { startRecording } from '../cardio-actions';
import { pairSensor } from '../sensor-actions';
import { launchApp } from '../test-app';
import { advanceTime } from '../user-actions';

async function loseStrapDuringRide() {
  const app = await launchApp({ prepareApp: (testApp) => pairSensor(testApp, 'strap') });
  app.fakes.bluetooth.setEffort({ heartRateBpm: 150 });
  await startRecording('Ride', 'Indoor');
  await advanceTime(5000);
  expect(screen.getByLabelText('Heart rate: 150 bpm')).toBeOnTheScreen();
  app.fakes.bluetooth.setSensorOn('strap', false);
  await advanceTime(15_000);
  return app;
}

it('shows a dash and keeps recording when the strap is off for 15 s', async () => {
  await loseStrapDuringRide();

  expect(screen.getByLabelText('Heart rate: — bpm')).toBeOnTheScreen();
  expect(screen.getByText('Chest strap lost')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 0:20')).toBeOnTheScreen();
});

it('shows the heart rate again when the strap returns', async () => {
  const app = await loseStrapDuringRide();

  app.fakes.bluetooth.setSensorOn('strap', true);
  await advanceTime(3000);

  expect(screen.getByLabelText('Heart rate: 150 bpm')).toBeOnTheScreen();
  expect(screen.queryByText('Chest strap lost')).toBeNull();
});
