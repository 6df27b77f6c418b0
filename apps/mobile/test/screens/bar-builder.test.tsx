import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { launchApp, type TestApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { openSet, startWorkout } from '../workout-actions';

describe('bar builder', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp();
    await startWorkout('Back squat');
    await openSet('Back squat set 1');
  });

  it.each(['82.5', '82,5'])('stores 82.5 kg for a typed %s', async (text) => {
    await fillField('Weight in kg', text);
    await fillField('Reps', '5');
    await tapControl('Log set');
    expect(app.activeSession?.blocks[0]?.sets[0]?.kg).toBe(82.5);
  });

  it('asks for the reps when only plates were added', async () => {
    await tapControl('Add 25 kg plate');
    await tapControl('Log set');
    expect(screen.getByText('Enter your reps.')).toBeVisible();
  });

  it('logs 0 typed reps as a missed attempt', async () => {
    await fillField('Reps', '0');
    await tapControl('Log set');
    expect(app.activeSession?.blocks[0]?.sets).toMatchObject([{ reps: 0, loggedAt: expect.any(Number) }]);
  });

  it.each([
    [20, 'heavy'],
    [15, 'light'],
  ])('answers a %d kg plate with a %s haptic', async (weight, expected) => {
    const playEffect = jest.spyOn(app.fakes.haptics, 'playEffect');
    await tapControl(`Add ${weight} kg plate`);
    expect(playEffect.mock.calls).toEqual([[expected]]);
  });

  it('shows the plates for a typed weight', async () => {
    await fillField('Weight in kg', '102.5');
    expect(screen.getByText('20 bar + 2 × (25 + 15 + 1.25)')).toBeVisible();
  });

  it('refuses a plate when none is left', async () => {
    for (let tapCount = 0; tapCount < 3; tapCount += 1) await tapControl('Add 15 kg plate');
    expect(screen.getByText('You have no 15 kg plates left')).toBeVisible();
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('80');
  });

  it('hides the plates while the keyboard is open', async () => {
    await jest.mocked(useKeyboardState).withImplementation(
      (select) => select({ isVisible: true }),
      () => fillField('Reps', '5'),
    );
    expect(screen.queryByRole('button', { name: 'Add 25 kg plate' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Log set' })).toBeVisible();
  });

  it('refuses a weight above 600 kg', async () => {
    await fillField('Weight in kg', '601');
    expect(screen.getByRole('button', { name: 'Log set' })).toBeDisabled();
  });

  it('keeps the weight without logging it when the sheet is closed', async () => {
    await tapControl('Add 25 kg plate');
    await tapControl('Close');
    expect(app.activeSession?.blocks[0]?.sets).toMatchObject([{ kg: 70, loggedAt: null }]);
  });
});
