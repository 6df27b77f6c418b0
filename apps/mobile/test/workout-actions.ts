import { act, screen, within } from '@testing-library/react-native';
import type { ExerciseBlock, Session, SetEntry } from '@tracker/core';
import { buildBlock, buildSession, NOW } from '@tracker/core/test';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { launchApp } from './test-app';
import { advanceTime, fillField, tapControl } from './user-actions';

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

/** Opens the logger on an active session that started at `NOW`. */
export function launchWorkout(fields: Partial<Session>, options: Parameters<typeof launchApp>[0] = {}) {
  const session = buildSession({ status: 'active', startedAt: NOW, endedAt: null, ...fields });
  return launchApp({ ...options, prepareApp: (app) => app.account.store.activeSession.saveSession(session) });
}

export function buildPendingBlock(
  exerciseId: string,
  sets: Partial<SetEntry>[] = [{ kg: 0, reps: 0 }],
  fields: Partial<ExerciseBlock> = {},
) {
  return buildBlock(
    exerciseId,
    sets.map((set) => ({ loggedAt: null, ...set })),
    fields,
  );
}

export async function logPrefilledSet(setName: string) {
  await tapControl(`Log ${setName}`, 'checkbox');
}

export async function logTimedSet(setName: string, seconds: string) {
  await tapControl(new RegExp(`^${setName} time`));
  await fillField('Seconds', seconds);
  await tapControl('Log set');
}

/** Changes a logged set, or any set of a past session or a routine. */
export async function editSet(setName: string, weight: string, reps?: string) {
  await openSet(setName);
  await fillField('Weight in kg', weight);
  if (reps !== undefined) await fillField('Reps', reps);
  await tapControl('Save set');
}

export async function changeSetType(setName: string, typeLabel: 'Drop set' | 'Failure') {
  await openSet(setName);
  await tapControl('Set options');
  await tapControl(typeLabel, 'radio');
  await tapControl('Close');
}

export async function selectExerciseOption(exerciseName: string, option: string | RegExp) {
  await tapControl(`Options for ${exerciseName}`);
  await tapControl(option);
}

export async function addCardioEntry(minutes: string, distance: string) {
  await tapControl('Add cardio');
  await fillField('Minutes', minutes);
  await fillField('Distance', distance);
  await tapControl('Save cardio');
}

/** Drags the row of a set in the active workout `distance` points to the left. */
export async function swipeSet(setName: string, distance = 200) {
  const row = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast((detector) => within(detector).queryByLabelText(`Log ${setName}`));
  act(() => fireGestureHandler(row!.props.gesture, [{ translationX: 0 }, { translationX: -distance }]));
  await advanceTime();
}
