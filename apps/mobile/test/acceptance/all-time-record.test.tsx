import { screen } from '@testing-library/react-native';
import { buildLiftSession } from '@tracker/core/test';
import { openRecords } from '../progress-actions';
import { launchApp } from '../test-app';
import { finishWorkout, logTypedSet, startWorkout } from '../workout-actions';

describe('85 × 5 after a best e1RM of 90', () => {
  beforeEach(async () => {
    await launchApp({ sessions: [buildLiftSession('bench-press', [{ kg: 75, reps: 6 }])] });
    await startWorkout('Bench press');
    await logTypedSet('Bench press set 1', '85', '5');
  });

  it('shows the record badge at once', () => {
    expect(screen.getByText('All-time record')).toBeVisible();
  });

  it('makes the all-time record 99.2', async () => {
    await finishWorkout();
    await openRecords();
    expect(screen.getByText('99.2')).toBeVisible();
  });
});
