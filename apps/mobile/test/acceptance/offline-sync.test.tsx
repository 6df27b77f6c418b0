import { screen } from '@testing-library/react-native';
import { getAllSets } from '@tracker/core';
import { launchApp, type TestApp } from '../test-app';
import { tapControl } from '../user-actions';
import { finishWorkout, logSets, startWorkout } from '../workout-actions';

describe('3 sets logged offline', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp();
    await app.setOnline(false);
    await startWorkout('Back squat');
    await logSets('Back squat', 3);
    await finishWorkout();
  });

  it('show as queued in History', () => {
    expect(screen.getByText('Queued')).toBeVisible();
  });

  it('are counted in the offline banner', async () => {
    await tapControl('Home', 'tab');
    expect(screen.getByText('3 sets are saved here and will sync later.')).toBeVisible();
  });

  it('show as synced after reconnecting', async () => {
    await app.setOnline(true);
    await tapControl(/3 sets/);
    expect(screen.getByText('Synced')).toBeVisible();
  });

  it('reach the server once', async () => {
    await app.setOnline(true);
    expect(app.sync.listBodies('session').flatMap((session) => getAllSets(session))).toHaveLength(3);
  });
});
