import {
  formatSet,
  getSetNumber,
  isWorkingSet,
  type LoadContext,
  type SetEntry,
  type SetLocation,
  type SetType,
  type SetValues,
} from '@tracker/core';
import type { ColorName } from '../../ui/theme/colors';

/** `letter` replaces the number of the set in its row. */
export const SET_TYPE_MARKS = {
  normal: null,
  warmup: { letter: 'W', label: 'Warm-up', color: 'warning' },
  drop: { letter: 'D', label: 'Drop set', color: 'textSecondary' },
  failure: { letter: 'F', label: 'Failure', color: 'danger' },
} as const satisfies Record<SetType, { letter: string; label: string; color: ColorName } | null>;

/** Returns `set 3` or `warm-up 1`. */
export function getSetName(location: SetLocation): string {
  return `${isWorkingSet(location.set) ? 'set' : 'warm-up'} ${getSetNumber(location)}`;
}

/** Returns `Set 3`, `Set 4 · Drop set` or `Warm-up 1`. */
export function getSetTitle(location: SetLocation): string {
  const { type } = location.set;
  const setNumber = getSetNumber(location);
  if (type === 'warmup') return `Warm-up ${setNumber}`;
  return type === 'normal' ? `Set ${setNumber}` : `Set ${setNumber} · ${SET_TYPE_MARKS[type].label}`;
}

export function getTarget({ targetKg, targetReps }: SetEntry): SetValues | null {
  return targetReps === null ? null : { kg: targetKg ?? 0, reps: targetReps };
}

/** Formats with the unit: `92.5 kg × 10`. */
export function formatFullSet(set: SetValues, { exercise, unit }: LoadContext): string {
  return formatSet(set, exercise.tracking, unit, { showUnit: true });
}

/** Formats for a narrow column: `92.5×10`. */
export function formatCompactSet(set: SetValues | null, { exercise, unit }: LoadContext): string {
  return set ? formatSet(set, exercise.tracking, unit).replace(' × ', '×') : '—';
}
