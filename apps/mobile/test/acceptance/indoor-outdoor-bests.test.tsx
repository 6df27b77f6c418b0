import { MINUTE_MS } from '@tracker/core';
import { buildCardioSession } from '@tracker/core/test/cardio-builders';
import { screen } from '@testing-library/react-native';
import { startRecording } from '../cardio-actions';
import { openRecords } from '../progress-actions';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';

it('sets the indoor 5 km best to 24:00 and leaves the outdoor best at 25:00', async () => {
  const app = await launchApp({
    sessions: [buildCardioSession({ indoor: false, distanceM: 5000, durationSec: 1500 })],
  });

  await startRecording('Run', 'Indoor');
  await app.suspendApp(24 * MINUTE_MS);
  await tapControl('End');
  await fillField('Distance', '5');
  await tapControl('End run');
  await tapControl('Save session');
  await openRecords();

  expect(screen.getByLabelText(/^Indoor run 5 km: 24:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Outdoor run 5 km: 25:00/)).toBeOnTheScreen();
});
