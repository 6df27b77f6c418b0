import {
  formatDuration,
  formatInteger,
  formatWeight,
  isBlankSet,
  isLogged,
  isPlateLoaded,
  type Exercise,
  type LoadContext,
  type SetEntry,
  type TrackingType,
} from '@tracker/core';

export type SetField = 'weight' | 'reps' | 'time' | 'distance' | 'RPE';

/** What a set of each tracking type measures, in column order. */
export const MEASURED_FIELDS: Record<TrackingType, readonly [SetField, ...SetField[]]> = {
  weightReps: ['weight', 'reps'],
  bodyweight: ['weight', 'reps'],
  assisted: ['weight', 'reps'],
  duration: ['time'],
  distanceDuration: ['weight', 'distance', 'time'],
};

const WEIGHT_SIGNS: Partial<Record<TrackingType, string>> = { bodyweight: '+', assisted: '−' };

/** The table has room for three values, so RPE is left to the sheet when a set measures three. */
export function getRowFields({ tracking }: Exercise, includesRpe: boolean): readonly SetField[] {
  const fields = MEASURED_FIELDS[tracking];
  return includesRpe && fields.length < 3 ? [...fields, 'RPE'] : fields;
}

export function hasField({ tracking }: Exercise, field: SetField): boolean {
  return MEASURED_FIELDS[tracking].includes(field);
}

export function hasSameFields(a: Exercise, b: Exercise): boolean {
  return MEASURED_FIELDS[a.tracking].join() === MEASURED_FIELDS[b.tracking].join();
}

export function getFieldHeader(field: SetField, { exercise, unit }: LoadContext): string {
  const weight = (WEIGHT_SIGNS[exercise.tracking] ?? '') + unit;
  return { weight, reps: 'Reps', time: 'Time', distance: 'Metres', RPE: 'RPE' }[field];
}

/** Returns null for a field that has no value yet. */
export function formatField(field: SetField, set: SetEntry, { exercise, unit }: LoadContext): string | null {
  switch (field) {
    case 'weight':
      return set.kg === 0 ? null : (WEIGHT_SIGNS[exercise.tracking] ?? '') + formatWeight(set.kg, unit);
    case 'reps':
      return set.reps === 0 && !isLogged(set) ? null : String(set.reps);
    case 'time':
      return set.durationSec ? formatDuration(set.durationSec) : null;
    case 'distance':
      return set.distanceM ? formatInteger(set.distanceM) : null;
    case 'RPE':
      return set.rpe === null ? null : String(set.rpe);
  }
}

/** Returns the field to fill in before one tap can log `set`, or null when it is complete. */
export function findMissingField(set: SetEntry, exercise: Exercise): SetField | null {
  if (isPlateLoaded(exercise) && set.kg === 0) return 'weight';
  if (!isBlankSet(set)) return null;
  const [firstField, secondField = firstField] = MEASURED_FIELDS[exercise.tracking];
  return exercise.tracking === 'bodyweight' || set.kg > 0 ? secondField : firstField;
}
