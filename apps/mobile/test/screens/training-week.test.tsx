import { DAY_MS, formatSet, BUNDLED_CATALOG, type BlockSummary } from '@tracker/core';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import {
  addCardioEntry,
  addExercise,
  changeSetType,
  editSet,
  finishWorkout,
  logPrefilledSet,
  logTimedSet,
  logTypedSet,
  selectExerciseOption,
  startWorkout,
} from '../workout-actions';

async function renameWorkout(name: string) {
  await tapControl('Rename Strength');
  await fillField('Name', name);
  await tapControl('Save name');
}

async function logPushDay() {
  await startWorkout('Dumbbell bench press');
  await renameWorkout('Push');
  await logTypedSet('Dumbbell bench press set 1', '23,5', '8');
  await editSet('Dumbbell bench press set 1', '32,5');
  await changeSetType('Dumbbell bench press set 1', 'Failure');
  await selectExerciseOption('Dumbbell bench press', 'Add drop set');
  await logPrefilledSet('Dumbbell bench press set 2');
  await addExercise('Assisted dip');
  await logTypedSet('Assisted dip set 1', '20', '8');
  await addExercise('Push-up');
  await logTypedSet('Push-up set 1', '', '20');
  await addExercise('Plank');
  await logTimedSet('Plank set 1', '75');
  await tapControl('Finish');
  await tapControl('Save as routine');
  await tapControl('Save routine');
  await tapControl('Save session');
}

async function logPullDay() {
  await startWorkout('Pull-up');
  await renameWorkout('Pull');
  await logTypedSet('Pull-up set 1', '10', '5');
  await addExercise('Seated cable row');
  await logTypedSet('Seated cable row set 1', '5', '10');
  await addCardioEntry('12', '2');
  await finishWorkout();
}

async function logLegDay() {
  await startWorkout('Back squat');
  await tapControl('Back squat set 1 is a warm-up', 'checkbox');
  await logTypedSet('Back squat warm-up 1', '60', '5');
  await tapControl('Add set to Back squat');
  await logTypedSet('Back squat set 1', '102.5', '5');
  await addExercise('Leg press');
  await logTypedSet('Leg press set 1', '180', '12');
  await addExercise('Sled push');
  await tapControl(/^Sled push set 1 distance/);
  await fillField('Distance in metres', '40');
  await fillField('Seconds', '30');
  await tapControl('Log set');
  await finishWorkout();
}

function describeSets({ blocks }: { blocks: readonly BlockSummary[] }) {
  return blocks.flatMap(({ exerciseId, sets }) => {
    const { tracking } = BUNDLED_CATALOG.getExercise(exerciseId);
    return sets.map((set) => `${set.type ?? 'normal'} ${formatSet(set, tracking, 'kg')}`);
  });
}

it('logs, corrects and repeats a week with every kind of set', async () => {
  const pushSets = ['failure 32.5 × 8', 'drop 26 × 8', 'normal −20 × 8', 'normal 20 reps', 'normal 1:15'];
  const pullSets = ['normal +10 × 5', 'normal 55 × 10'];
  const legSets = ['warmup 60 × 5', 'normal 102.5 × 5', 'normal 180 × 12', 'normal 40 m · 0:30'];
  const app = await launchApp();

  for (const logDay of [logPushDay, logPullDay, logLegDay]) {
    await logDay();
    await app.suspendApp(2 * DAY_MS);
  }
  await tapControl(/^Pull/);
  await tapControl('Edit');
  await editSet('Seated cable row set 1', '55');
  await tapControl('Yes, 55 kg');
  await tapControl('Save session');
  const { sessions } = app.documents.getHistory();
  expect(sessions.map(describeSets)).toEqual([pushSets, pullSets, legSets]);
  expect(sessions[1].cardio).toMatchObject([{ distanceM: 2000 }]);

  await tapControl('Repeat workout');
  await logPrefilledSet('Pull-up set 1');
  await logPrefilledSet('Seated cable row set 1');
  await finishWorkout();
  expect(describeSets(app.documents.getHistory().sessions[3])).toEqual(pullSets);

  await tapControl('Start a session');
  await tapControl(/^Push/);
  expect(describeSets(app.activeSession!)).toEqual(pushSets);
});
