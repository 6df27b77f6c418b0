import type { ParsedNumber, WeightUnit } from '../units';
import { isPoolSwim, type CardioActivity, type CardioEntry } from './cardio-entry';
import {
  formatDurationInput,
  formatLengthInput,
  formatPoolInput,
  getSpeedError,
  parseDurationInput,
  parseLength,
  parseOptionalInteger,
  parsePoolLength,
  type DurationText,
} from './cardio-input';
import { getCardioUnits, type CardioUnits } from './format-cardio';

export interface CardioFormValues extends Pick<CardioEntry, 'sport' | 'indoor'> {
  poolLength: string;
  poolUnit: 'm' | 'yd';
  distance: string;
  duration: DurationText;
  elevationGain: string;
  avgHr: string;
  avgPower: string;
}

type CardioChanges = CardioActivity &
  Pick<CardioEntry, 'distanceM' | 'durationSec' | 'elevationGainM' | 'avgHr' | 'avgPowerW'>;

export interface CardioForm {
  values: CardioFormValues;
  units: CardioUnits;
  errors: Partial<Record<keyof CardioFormValues, string>>;
  /** Null while there are errors. */
  changes: CardioChanges | null;
}

/** Returns the form of `entry` after the user's `edits`. A field that was not edited keeps its exact stored value. */
export function getCardioForm(
  entry: CardioEntry,
  edits: Partial<CardioFormValues>,
  weightUnit: WeightUnit,
): CardioForm {
  const { sport = entry.sport, indoor = entry.indoor } = edits;
  const errors: CardioForm['errors'] = {};

  function readField(name: keyof CardioFormValues, { value, error }: ParsedNumber): number {
    if (error !== undefined) errors[name] = error;
    return value ?? 0;
  }

  /** Returns null for an empty field. */
  function readEditedField(
    name: keyof CardioFormValues,
    storedValue: number | null,
    parsed: ParsedNumber,
  ): number | null {
    return name in edits ? readField(name, parsed) || null : storedValue;
  }

  const { poolLength, poolUnit } = { ...formatPoolInput(entry.poolLengthM, weightUnit), ...edits };
  const poolLengthM = isPoolSwim({ sport, indoor })
    ? readField('poolLength', parsePoolLength(poolLength, poolUnit))
    : null;
  const units = getCardioUnits({ sport, poolLengthM }, weightUnit);

  const values: CardioFormValues = {
    sport,
    indoor,
    poolLength,
    poolUnit,
    distance: formatLengthInput(entry.distanceM, units.distance),
    duration: formatDurationInput(entry.durationSec),
    elevationGain: formatLengthInput(entry.elevationGainM, units.elevation),
    avgHr: entry.avgHr?.toFixed(0) ?? '',
    avgPower: entry.avgPowerW?.toFixed(0) ?? '',
    ...edits,
  };
  const typedDurationSec = readField('duration', parseDurationInput(values.duration));
  const changes: CardioChanges = {
    sport,
    indoor,
    poolLengthM,
    distanceM:
      readEditedField('distance', entry.distanceM, parseLength(values.distance, units.distance)) ?? 0,
    durationSec: edits.duration ? typedDurationSec : entry.durationSec,
    elevationGainM: readEditedField(
      'elevationGain',
      entry.elevationGainM,
      parseLength(values.elevationGain, units.elevation),
    ),
    avgHr: readEditedField('avgHr', entry.avgHr, parseOptionalInteger(values.avgHr, 30, 250)),
    avgPowerW: readEditedField('avgPower', entry.avgPowerW, parseOptionalInteger(values.avgPower, 0, 2500)),
  };
  const speedError = errors.duration === undefined ? getSpeedError(sport, changes) : undefined;
  if (speedError !== undefined) errors.distance = speedError;
  return { values, units, errors, changes: Object.keys(errors).length === 0 ? changes : null };
}
