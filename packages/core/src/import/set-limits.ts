import { MAX_RECORDING_SEC } from '../cardio';
import type { Equipment } from '../exercises';
import { MAX_REPS } from '../limits';
import { HOUR_SEC } from '../time';
import { convertFromKg, formatInteger } from '../units';
import { getMaxPlausibleKg } from '../workout';
import type { ImportedSet } from './imported-workout';

const MAX_DISTANCE_KM = 2000;

function formatInBothUnits(kg: number): string {
  return `${formatInteger(kg)} kg (${formatInteger(convertFromKg(kg, 'lb'))} lb)`;
}

/** Returns user-facing text when `set` cannot have been performed with `equipment`. */
export function getImplausibleSetReason(set: ImportedSet, equipment: Equipment): string | null {
  const { exerciseName, kg, reps, durationSec, distanceM, details } = set;
  const maxKg = getMaxPlausibleKg(equipment);
  if (kg > maxKg) return `${exerciseName}: the weight is over the limit of ${formatInBothUnits(maxKg)}.`;
  if (reps > MAX_REPS)
    return `${exerciseName}: ${formatInteger(reps)} reps is over the limit of ${MAX_REPS}.`;
  if (!Number.isInteger(reps)) return `${exerciseName}: ${reps} isn’t a whole number of reps.`;
  if ((durationSec ?? 0) > MAX_RECORDING_SEC) {
    return `${exerciseName}: the time is over the limit of ${MAX_RECORDING_SEC / HOUR_SEC} hours.`;
  }
  if ((distanceM ?? 0) > MAX_DISTANCE_KM * 1000) {
    return `${exerciseName}: the distance is over the limit of ${formatInteger(MAX_DISTANCE_KM)} km.`;
  }
  // This app logs a failed attempt as 0 reps; other apps export sets that were never performed that way.
  if (reps === 0 && !durationSec && !distanceM && !details)
    return `${exerciseName}: no reps, time or distance.`;
  return null;
}
