import { test } from './fixtures';

test('a planned workout with a record', async ({ phone, camera }) => {
  await phone.openDemoAccount();
  await phone.tapControl('Start workout');
  await phone.getControl('Finish').waitFor();
  await camera.captureState('planned');
  for (const setName of ['warm-up 1', 'warm-up 2', 'warm-up 3', 'set 1'])
    await phone.tapControl(`Log Back squat ${setName}`, 'checkbox');
  await phone.tapControl(/^Back squat set 2 weight/);
  await phone.tapControl('20 kg bar', 'radio');
  for (const weight of [25, 15, 5, 2.5]) await phone.tapControl(`Add ${weight} kg plate`);
  await phone.tapControl('Increase RPE');
  await camera.captureVariants('bar-builder');
  await phone.closeSheet('Log set');
  await camera.captureVariants('record');
  await phone.setOffline(true);
  await camera.captureState('offline');
  await phone.setOffline(false);
  await phone.tapControl('Minimize workout');
  await camera.captureState('minimized');
  await phone.tapControl(/^Return to/);
  await phone.tapControl('Finish');
  await camera.captureVariants('finish');
  await phone.tapControl('Finish workout');
  await phone.getText('Session complete').waitFor();
  await camera.captureVariants('summary');
});

test('each kind of set', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('Start a session');
  await phone.tapControl('Start empty workout');
  await camera.captureState('empty');
  await phone.addExercises(['Dumbbell bench press', 'Plank', 'Sled push']);
  await phone.tapControl(/^Dumbbell bench press set 1 weight/);
  await phone.fillField('Weight in kg', '32.5');
  await phone.fillField('Reps', '8');
  await camera.captureVariants('weight-set');
  await phone.tapControl('Set options');
  await camera.captureState('set-options');
  await phone.closeSheet('Log set');
  await phone.tapControl(/^Plank set 1 time/);
  await phone.fillField('Seconds', '45');
  await camera.captureVariants('timed-set');
  await phone.closeSheet('Log set');
  await phone.tapControl(/^Sled push set 1 distance/);
  await camera.captureVariants('distance-set');
  await phone.closeSheet();
  await phone.tapControl(/^Dumbbell bench press set 1 weight/);
  await phone.fillField('Weight in kg', '325');
  await phone.tapControl('Save set');
  await camera.captureState('unusual-load');
});

test('menus', async ({ phone, camera }) => {
  await phone.createAccount();
  await phone.tapControl('Start a session');
  await phone.tapControl('Start empty workout');
  await phone.addExercises(['Back squat', 'Pull-up']);
  await phone.tapControl(/^Rename/);
  await camera.captureState('rename');
  await phone.closeSheet();
  await phone.tapControl('Note for Back squat');
  await camera.captureState('note');
  await phone.closeSheet();
  await phone.tapControl('Options for Back squat');
  await camera.captureVariants('exercise-menu');
  await phone.tapControl('Superset with…');
  await camera.captureState('superset');
  await phone.closeSheet('2. Pull-up');
  await phone.tapControl('Options for Back squat');
  await phone.tapControl('Reorder exercises');
  await camera.captureState('reorder');
  await phone.closeSheet();
  await phone.tapControl('Add cardio');
  await camera.captureVariants('cardio-entry');
  await phone.closeSheet();
  await phone.tapControl('Add a session note');
  await camera.captureState('session-note');
  await phone.closeSheet();
  await phone.tapControl('Discard workout');
  await camera.captureState('discard');
});

test('a routine that runs late', async ({ phone, camera }) => {
  await phone.page.clock.install();
  await phone.openDemoAccount();
  await phone.tapControl('Start a session');
  await phone.tapControl(/^Full body B/);
  await phone.tapControl(/^Deadlift set 1 weight/);
  await phone.tapControl('20 kg bar', 'radio');
  while (!(await phone.getText('no 1.25 kg plates left').isVisible()))
    await phone.tapControl('Add 1.25 kg plate');
  await camera.captureState('plate-refused');
  await phone.closeSheet('Log set');
  await phone.tapControl('Options for Deadlift');
  await phone.tapControl('Remove exercise');
  await camera.captureState('remove-exercise');
  await phone.closeSheet();
  await phone.tapControl('Add set to Deadlift');
  await phone.page.clock.fastForward('13:00:00');
  await phone.tapControl('Finish');
  await camera.captureState('late-finish');
  await phone.tapControl(/^End at/);
  await phone.tapControl(/^Update routine/);
  await camera.captureVariants('update-routine');
});
