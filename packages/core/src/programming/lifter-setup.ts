import type { Exercise, LoadContext } from '../exercises';
import type { ExerciseSettings, Profile, Settings } from '../profile';

/** The lifter's documents that decide units, loads and rest. */
export interface LifterSetup {
  profile: Profile;
  settings: Settings;
  exerciseSettings: readonly ExerciseSettings[];
}

export function findExerciseSettings(exerciseId: string, setup: LifterSetup): ExerciseSettings | undefined {
  return setup.exerciseSettings.find((settings) => settings.exerciseId === exerciseId);
}

/** Returns the exercise's own rest, or else the lifter's default. */
export function getConfiguredRestSec(exerciseId: string, setup: LifterSetup): number {
  return findExerciseSettings(exerciseId, setup)?.restSec ?? setup.settings.defaultRestSec;
}

export function createLoadContext(exercise: Exercise, setup: LifterSetup): LoadContext {
  const unit = findExerciseSettings(exercise.id, setup)?.unit ?? setup.profile.unit;
  return { exercise, unit, inventory: setup.settings.inventories[unit] };
}
