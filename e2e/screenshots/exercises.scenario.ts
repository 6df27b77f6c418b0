import { test } from './fixtures';

const LONG_NAME = 'Trap-bar deadlift from blocks with the high handles';

test('library', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Settings');
  await phone.tapControl(/^Exercises/);
  await camera.captureVariants('library');
  await phone.tapControl('Filter by muscle or equipment');
  await camera.captureVariants('filter');
  await phone.closeSheet();
  await phone.fillField('Search exercises', 'bench');
  await phone.tapControl('Bench press');
  await camera.captureVariants('detail');
  await phone.scrollContent(760);
  await camera.captureState('detail-end');
  await phone.tapControl('Back');
  await phone.fillField('Search exercises', 'Trap-bar deadlift');
  await phone.tapControl('Trap-bar deadlift');
  await camera.captureState('detail-empty');
  await phone.tapControl('Exercise options');
  await phone.tapControl(/^Create a variation/);
  await phone.fillField('Exercise name', 'Deadlift');
  await phone.tapControl('Save exercise');
  await camera.captureState('form-invalid');
  await phone.fillField('Exercise name', LONG_NAME);
  await camera.captureVariants('form');
  await phone.tapControl('Save exercise');
  await phone.getText(LONG_NAME).waitFor();
  await phone.tapControl('Exercise options');
  await camera.captureState('menu-long-name');
  await phone.closeSheet(/^Archive/);
  await camera.captureState('detail-archived');
  await phone.tapControl('Back');
  await phone.tapControl('Back');
  await phone.tapControl('Archived exercises');
  await camera.captureState('archive');
});

test('picker', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Start a session');
  await phone.tapControl('Start empty workout');
  await phone.tapControl('Add exercises');
  await phone.tapControl('Press', 'radio');
  await phone.tapControl('Overhead press', 'checkbox');
  await phone.tapControl('Bench press', 'checkbox');
  await camera.captureVariants('picker');
  await phone.fillField('Search exercises', LONG_NAME);
  await camera.captureState('picker-empty');
});
