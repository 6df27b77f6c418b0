import { test } from './fixtures';

test('list and form', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Start a session');
  await phone.tapControl(/^All routines/);
  await camera.captureVariants('filled');
  await phone.tapControl('Edit Full body A');
  await camera.captureVariants('form');
  await phone.tapControl('Back');
  for (const name of ['Full body A', 'Full body B']) {
    await phone.tapControl(`Options for ${name}`);
    await camera.captureState('menu');
    await phone.tapControl('Delete routine');
    await camera.captureState('delete');
    await phone.closeSheet('Delete routine');
  }
  await camera.captureState('empty');
  await phone.tapControl('New routine');
  await camera.captureState('form-empty');
  await phone.addExercises(['Back squat']);
  await phone.tapControl('Save routine');
  await camera.captureState('form-invalid');
});
