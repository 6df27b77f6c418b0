import { fillField, tapControl } from './user-actions';

export async function addExercise(name: string) {
  await tapControl('Add exercises');
  await fillField('Search exercises', name);
  await tapControl(name, 'checkbox');
  await tapControl('Add 1 exercise');
}

export async function startWorkout(exerciseName: string) {
  await tapControl('Start a session');
  await tapControl('Start empty workout');
  await addExercise(exerciseName);
}

/** `setName` is the exercise and its set: `Back squat set 1`. */
export async function openSet(setName: string) {
  await tapControl(new RegExp(`^${setName} weight`));
}

export async function logTypedSet(setName: string, weight: string, reps: string, unit = 'kg') {
  await openSet(setName);
  await fillField(`Weight in ${unit}`, weight);
  await fillField('Reps', reps);
  await tapControl('Log set');
}

/** Logs `setCount` sets of 100 kg × 5. */
export async function logSets(exerciseName: string, setCount: number) {
  await logTypedSet(`${exerciseName} set 1`, '100', '5');
  for (let setNumber = 2; setNumber <= setCount; setNumber += 1) {
    await tapControl(`Add set to ${exerciseName}`);
    await tapControl(`Log ${exerciseName} set ${setNumber}`, 'checkbox');
  }
}

/** Finishes a workout without pending sets, and leaves the Summary for History. */
export async function finishWorkout() {
  await tapControl('Finish');
  await tapControl('Save session');
}
