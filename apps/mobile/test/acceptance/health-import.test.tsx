import { screen } from '@testing-library/react-native';
import { convertWorkout } from '../../../../packages/core/test/integration-builders';
import { buildHealthRun } from '../health-builders';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

it('adds 3 sessions from 4 past runs, of which 1 was imported before', async () => {
  const app = await launchApp({
    sessions: [convertWorkout({ ...buildHealthRun(2), sourceId: 'appleHealth:run-2' }, 'health')!],
  });
  app.fakes.healthStore.controls.setState({
    workouts: [2, 4, 6, 8].map((ageDays) => buildHealthRun(ageDays)),
  });
  await tapControl('Settings');
  await tapControl(/Integrations/);
  await tapControl('Import past cardio');
  expect(screen.getByText('3 runs added. 1 was already here.')).toBeVisible();
  expect(app.documents.getHistory().sessions).toHaveLength(4);
});
