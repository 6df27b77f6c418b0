import {
  formatSet,
  getSetNumber,
  isWorkingSet,
  type LoadContext,
  type SetEntry,
  type SetLocation,
  type SetValues,
} from '@tracker/core';

/** Returns `set 3` or `warm-up 1`. */
export function getSetName(location: SetLocation): string {
  return `${isWorkingSet(location.set) ? 'set' : 'warm-up'} ${getSetNumber(location)}`;
}

export function getTarget({ targetKg, targetReps }: SetEntry): SetValues | null {
  return targetReps === null ? null : { kg: targetKg ?? 0, reps: targetReps };
}

/** Formats for a narrow column: `92.5×10`. */
export function formatCompactSet(set: SetValues | null, { exercise, unit }: LoadContext): string {
  return set ? formatSet(set, exercise.tracking, unit).replace(' × ', '×') : '—';
}
