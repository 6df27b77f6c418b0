import type { TrackingType } from '../exercises';
import { formatDuration } from '../time';
import { formatCount, formatInteger, formatWeight, type WeightUnit } from '../units';
import type { SetValues } from './set-entry';

/** Returns `102.5 × 6`, `+10 × 5`, `−30 × 8`, `12 reps`, `1:15` or `40 kg · 400 m · 1:30`. */
export function formatSet(
  set: SetValues,
  tracking: TrackingType,
  unit: WeightUnit,
  { showUnit = false } = {},
): string {
  const weight = formatWeight(set.kg, unit) + (showUnit ? ` ${unit}` : '');
  const duration = formatDuration(set.durationSec ?? 0);
  switch (tracking) {
    case 'weightReps':
      return `${weight} × ${set.reps}`;
    case 'bodyweight':
    case 'assisted':
      if (set.kg === 0) return formatCount(set.reps, 'rep');
      return `${tracking === 'assisted' ? '−' : '+'}${weight} × ${set.reps}`;
    case 'duration':
      return duration;
    case 'distanceDuration':
      return [
        set.kg > 0 && `${formatWeight(set.kg, unit)} ${unit}`,
        set.distanceM && `${formatInteger(set.distanceM)} m`,
        set.durationSec && duration,
      ]
        .filter(Boolean)
        .join(' · ');
  }
}
