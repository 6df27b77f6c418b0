import { buildLiftSession } from '@tracker/core/test';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { selectExerciseOption, startWorkout } from '../workout-actions';

async function openPicker(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp(options);
  await tapControl('Start a session');
  await tapControl('Start empty workout');
  await tapControl('Add exercises');
  return app;
}

it('lists a recent exercise first, with its latest e1RM', async () => {
  await openPicker({ sessions: [buildLiftSession('overhead-press', [{ kg: 54, reps: 5 }])] });
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Overhead press.*63\.0/);
});

it('keeps the selection across searches', async () => {
  const app = await openPicker();
  await fillField('Search exercises', 'rdl');
  await tapControl('Romanian deadlift', 'checkbox');
  await fillField('Search exercises', 'bnech');
  await tapControl('Bench press', 'checkbox');
  await tapControl('Add 2 exercises');
  expect(app.activeSession.blocks.map((block) => block.exerciseId)).toEqual([
    'romanian-deadlift',
    'bench-press',
  ]);
});

it('filters by muscle and equipment', async () => {
  await openPicker();
  await tapControl('Filter by muscle or equipment');
  await tapControl('Calves', 'radio');
  await tapControl('Barbell', 'radio');
  await tapControl('Show 1 exercise');
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Barbell calf raise');
});

it('offers to clear filters that hide every match', async () => {
  await openPicker();
  await tapControl('Squat', 'radio');
  await fillField('Search exercises', 'plank');
  await tapControl('Clear filters');
  expect(screen.getByRole('checkbox', { name: 'Plank' })).toBeOnTheScreen();
});

it('creates and selects an exercise from a query without results', async () => {
  const app = await openPicker();
  await fillField('Search exercises', 'Zottman curl');
  await tapControl('Create “Zottman curl”');
  await tapControl('Save exercise');
  await tapControl('Add 1 exercise');
  const [{ exerciseId }] = app.activeSession.blocks;
  expect(app.documents.getBody('exercise', exerciseId)).toMatchObject({ name: 'Zottman curl', custom: true });
});

it('swaps to an exercise created in the picker', async () => {
  const app = await launchApp();
  await startWorkout('Back squat');
  await selectExerciseOption('Back squat', 'Swap exercise');
  await tapControl('Create');
  await fillField('Exercise name', 'Hatfield squat');
  await tapControl('Save exercise');
  const [created] = app.documents.listBodies('exercise');
  expect(app.activeSession.blocks).toMatchObject([{ exerciseId: created.id }]);
  expect(screen).toHavePathname('/workout');
});
