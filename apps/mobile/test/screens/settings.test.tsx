import { screen } from '@testing-library/react-native';
import { convertToKg } from '@tracker/core';
import { openRecords } from '../progress-actions';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { finishWorkout, logTypedSet, openSet, startWorkout } from '../workout-actions';

async function switchUnit(unit: string) {
  await tapControl('Settings');
  await tapControl(unit, 'radio');
  await tapControl('Back');
}

describe('units', () => {
  it('keeps a set of 225 lb unchanged through ten switches to kg and back', async () => {
    const app = await launchApp({ profile: { unit: 'lb' } });
    await startWorkout('Bench press');
    await logTypedSet('Bench press set 1', '225', '5', 'lb');
    await tapControl('Minimize workout');
    await tapControl('Settings');

    for (let switchCount = 0; switchCount < 10; switchCount += 1) {
      await tapControl('kg', 'radio');
      await tapControl('lb', 'radio');
    }

    expect(app.activeSession?.blocks[0]?.sets[0]?.kg).toBe(convertToKg(225, 'lb'));
  });

  it('does not store the displayed 102.06 kg when a set of 225 lb is saved unedited', async () => {
    const app = await launchApp({ profile: { unit: 'lb' } });
    await startWorkout('Bench press');
    await logTypedSet('Bench press set 1', '225', '5', 'lb');
    await tapControl('Minimize workout');
    await switchUnit('kg');
    await tapControl('Resume workout');

    await tapControl('Bench press set 1 weight: 102.06');
    await tapControl('Save set');

    expect(app.activeSession?.blocks[0]?.sets[0]?.kg).toBe(convertToKg(225, 'lb'));
  });

  it('reads 115 as pounds after a switch from kg', async () => {
    await launchApp();
    await switchUnit('lb');
    await startWorkout('Bench press');
    await logTypedSet('Bench press set 1', '115', '5', 'lb');
    await finishWorkout();
    await openRecords();
    expect(screen.getByText('134.2')).toBeVisible();
  });
});

describe('bars and plates', () => {
  async function openBarBuilder() {
    await tapControl('Back');
    await startWorkout('Back squat');
    await openSet('Back squat set 1');
  }

  beforeEach(() => launchApp({ initialUrl: '/settings/plates' }));

  it('makes the bar builder refuse a plate with no pairs', async () => {
    await tapControl('Decrease 1.25 kg pairs');
    await tapControl('Decrease 1.25 kg pairs');
    await openBarBuilder();
    await tapControl('Add 1.25 kg plate');
    expect(screen.getByText('No 1.25 kg plates in your inventory')).toBeVisible();
  });

  it('offers an added plate size in the bar builder', async () => {
    await tapControl('Add a plate size');
    await fillField('Weight of one plate, kg', '0,5');
    await tapControl('Add plate');
    await openBarBuilder();
    await tapControl('Add 0.5 kg plate');
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('21');
  });
});
