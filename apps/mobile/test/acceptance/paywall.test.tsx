import { screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';
import { logSets, startWorkout } from '../workout-actions';

describe('Generate workout for a free user', () => {
  beforeEach(async () => {
    await launchApp();
    await tapControl('Generate workout');
  });

  it('opens the Paywall', () => {
    expect(screen.getByRole('button', { name: 'Start 7-day free trial' })).toBeVisible();
  });

  it('leaves manual logging available after the Paywall is dismissed', async () => {
    await tapControl('Close');
    await startWorkout('Back squat');
    await logSets('Back squat', 1);
    expect(screen.getByRole('checkbox', { name: 'Log Back squat set 1' })).toBeChecked();
  });

  it('shows a volume day after the trial starts', async () => {
    await tapControl('Start 7-day free trial');
    expect(screen.getByRole('heading', { name: 'Volume day' })).toBeVisible();
  });
});
