import { MAX_NAME_LENGTH } from '../limits';
import type { SetValues } from '../sessions/set-entry';
import { convertToKg, getDisplayWeight, parseDecimal, type ParsedNumber, type WeightUnit } from '../units';
import {
  exerciseSchema,
  MAX_ALIAS_COUNT,
  MAX_SPECIAL_BAR_KG,
  trackingTypeSchema,
  type Exercise,
  type TrackingType,
} from './exercise';
import { isPlateLoaded } from './loads';
import { normalizeName } from './name-words';

type SetMeasure = 'kg' | 'reps' | 'durationSec' | 'distanceM';

const TRACKED_MEASURES: Record<TrackingType, readonly SetMeasure[]> = {
  weightReps: ['kg', 'reps'],
  bodyweight: ['kg', 'reps'],
  assisted: ['kg', 'reps'],
  duration: ['durationSec'],
  distanceDuration: ['kg', 'durationSec', 'distanceM'],
};

/** Returns the tracking types that show every value of `loggedSets` that `current` shows. */
export function getCompatibleTrackingTypes(
  current: TrackingType,
  loggedSets: readonly SetValues[],
): TrackingType[] {
  const loggedMeasures = TRACKED_MEASURES[current].filter((measure) =>
    loggedSets.some((set) => (set[measure] ?? 0) > 0),
  );
  return trackingTypeSchema.options.filter((tracking) =>
    loggedMeasures.every((measure) => TRACKED_MEASURES[tracking].includes(measure)),
  );
}

/** Ignores case, accents, spacing, punctuation and plurals. Archived exercises count; aliases do not. */
export function findExerciseByName(exercises: readonly Exercise[], name: string): Exercise | null {
  const normalizedName = normalizeName(name);
  return exercises.find((exercise) => normalizeName(exercise.name) === normalizedName) ?? null;
}

/** Returns user-facing text when `name` cannot replace `savedName`, which is empty for a new exercise. */
export function getExerciseNameError(
  name: string,
  savedName: string,
  exercises: readonly Exercise[],
): string | null {
  if (normalizeName(name) === '') return 'Enter a name.';
  if (name.length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  // Two offline devices can create the same name, and both exercises must stay editable.
  if (normalizeName(name) === normalizeName(savedName)) return null;
  const duplicate = findExerciseByName(exercises, name);
  if (!duplicate) return null;
  return `“${duplicate.name}” is already in your ${duplicate.isArchived ? 'archive' : 'exercises'}.`;
}

/** Parses a bar weight typed in `unit` into kg. */
export function parseSpecialBarWeight(text: string, unit: WeightUnit): ParsedNumber {
  const parsed = parseDecimal(text);
  if (parsed.error !== undefined) return parsed;
  const kg = convertToKg(parsed.value, unit);
  if (kg > 0 && kg <= MAX_SPECIAL_BAR_KG) return { value: kg };
  const maxWeight = Math.floor(getDisplayWeight(MAX_SPECIAL_BAR_KG, unit));
  return { error: `Enter a weight above 0 and up to ${maxWeight} ${unit}.` };
}

/**
 * Applies `changes` and clears the fields that no longer apply. A previous name becomes an alias, so that a
 * later import of the same file finds the exercise.
 */
export function editCustomExercise(saved: Exercise, changes: Partial<Exercise>): Exercise {
  const edited = { ...saved, ...changes };
  const name = edited.name.trim().replace(/\s+/g, ' ');
  const isRenamed = saved.name !== '' && normalizeName(saved.name) !== normalizeName(name);
  return exerciseSchema.parse({
    ...edited,
    name,
    aliases: isRenamed
      ? [...new Set([...saved.aliases, saved.name])].slice(0, MAX_ALIAS_COUNT)
      : saved.aliases,
    secondaryMuscles: edited.secondaryMuscles.filter((muscle) => !edited.primaryMuscles.includes(muscle)),
    liftsBodyweight:
      edited.tracking === 'assisted' || (edited.tracking === 'bodyweight' && edited.liftsBodyweight),
    barKg: isPlateLoaded(edited) ? edited.barKg : null,
  });
}
