import { screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';
import { logTypedSet, startWorkout } from '../workout-actions';

it('keeps the active workout after a screen crashes', async () => {
  const playEffect = jest.fn();
  const app = await launchApp({ services: { haptics: { playEffect } } });
  await startWorkout('Bench press');
  // React reports every error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  playEffect.mockImplementation((effect) => {
    if (effect === 'medium') throw new Error('The effect of a logged set failed');
  });

  await logTypedSet('Bench press set 1', '60', '10');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  logError.mockRestore();
  await tapControl('Try again');

  expect(screen.getByLabelText('Log Bench press set 1')).toBeChecked();
  expect(app.activeSession?.blocks[0]?.sets).toMatchObject([{ kg: 60, reps: 10 }]);
});
