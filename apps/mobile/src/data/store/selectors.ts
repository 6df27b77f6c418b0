import {
  createExerciseCatalog,
  DEFAULT_SETTINGS,
  getExerciseSettingsId,
  memoizeByIdentity,
  PROFILE_ID,
  SETTINGS_ID,
  type Exercise,
  type ExerciseCatalog,
  type LoadContext,
  type Profile,
  type Settings,
} from '@tracker/core';
import type { DocumentStore } from './document-store';

const getCachedCatalog = memoizeByIdentity((customExercises: readonly Exercise[]) =>
  createExerciseCatalog(customExercises),
);

/** Call only after onboarding. */
export function getProfile(documents: DocumentStore): Profile {
  const profile = documents.getBody('profile', PROFILE_ID);
  if (!profile) throw new Error('getProfile requires a completed onboarding');
  return profile;
}

export function getSettings(documents: DocumentStore): Settings {
  return documents.getBody('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

/** Returns the same catalog until a custom exercise changes. */
export function getCatalog(documents: DocumentStore): ExerciseCatalog {
  return getCachedCatalog(documents.listBodies('exercise'));
}

/** Returns the exercise with its own unit, or else the profile's, and the plates in that unit. */
export function getLoadContext(documents: DocumentStore, exerciseId: string): LoadContext {
  const unit =
    documents.getBody('exerciseSettings', getExerciseSettingsId(exerciseId))?.unit ??
    getProfile(documents).unit;
  return {
    exercise: getCatalog(documents).getExercise(exerciseId),
    unit,
    inventory: getSettings(documents).inventories[unit],
  };
}

export function getExerciseRestSec(documents: DocumentStore, exerciseId: string): number {
  return (
    documents.getBody('exerciseSettings', getExerciseSettingsId(exerciseId))?.restSec ??
    getSettings(documents).defaultRestSec
  );
}
