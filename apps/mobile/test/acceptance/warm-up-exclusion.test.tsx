import { screen } from '@testing-library/react-native';
import { buildLiftSession } from '@tracker/core/test';
import { openRecords } from '../progress-actions';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';
import { finishWorkout, logTypedSet, startWorkout } from '../workout-actions';

describe('a warm-up of 120 × 1 after a best e1RM of 90', () => {
  beforeEach(async () => {
    await launchApp({ sessions: [buildLiftSession('bench-press', [{ kg: 75, reps: 6 }])] });
    await startWorkout('Bench press');
    await tapControl('Bench press set 1 is a warm-up', 'checkbox');
    await logTypedSet('Bench press warm-up 1', '120', '1');
  });

  it('shows no record badge', () => {
    expect(screen.queryByText('All-time record')).toBeNull();
  });

  it('leaves the record at 90', async () => {
    await finishWorkout();
    await openRecords();
    expect(screen.getByText('90.0')).toBeVisible();
  });
});
