import { roundToDecimals } from '../math';
import { splitDuration } from '../time';
import { formatInteger, METRES_PER_UNIT, parseDecimal, type ParsedNumber, type WeightUnit } from '../units';
import { MAX_RECORDING_SEC, type CardioEffort } from './cardio-entry';
import { formatPoolLength, getPoolUnit } from './format-cardio';
import { isPossibleSpeed, type Sport } from './sports';

export type LengthUnit = keyof typeof METRES_PER_UNIT;

export interface DurationText {
  hours: string;
  minutes: string;
  seconds: string;
}

const MIN_POOL_LENGTH = 5;
const MAX_POOL_LENGTH = 200;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}[ ,.]\d{3}$/;

/** Returns metres; empty text is 0. In a small unit, `1,500` and `1.500` both mean fifteen hundred. */
export function parseLength(text: string, unit: LengthUnit): ParsedNumber {
  const normalized = text.normalize('NFKC').trim();
  if (normalized === '') return { value: 0 };
  if (GROUPED_INTEGER_PATTERN.test(normalized)) {
    // Nobody covers thousands of kilometres in a session, or measures one in millimetres.
    const isLargeUnit = unit === 'km' || unit === 'mi';
    return { value: Number(normalized.replace(/[ ,.]/, isLargeUnit ? '.' : '')) * METRES_PER_UNIT[unit] };
  }
  const { value } = parseDecimal(normalized);
  return value === undefined
    ? { error: `Enter a number of ${unit}, without the unit.` }
    : { value: value * METRES_PER_UNIT[unit] };
}

/** Returns the text of a length field; 0 and null are empty. */
export function formatLengthInput(lengthM: number | null, unit: LengthUnit): string {
  const decimalCount = unit === 'km' || unit === 'mi' ? 2 : 0;
  return lengthM ? String(roundToDecimals(lengthM / METRES_PER_UNIT[unit], decimalCount)) : '';
}

/** Empty text is 0. */
export function parseOptionalInteger(text: string, min: number, max: number): ParsedNumber {
  const normalized = text.normalize('NFKC').trim();
  const value = Number(normalized);
  if (normalized === '' || (/^\d+$/.test(normalized) && value >= min && value <= max)) return { value };
  return { error: `Enter a whole number from ${min} to ${formatInteger(max)}.` };
}

/** Returns the distance in metres of a typed number of pool lengths. */
export function parseLengthCount(text: string, poolLengthM: number): ParsedNumber {
  const count = parseOptionalInteger(text, 0, 9999);
  return count.value === undefined ? count : { value: count.value * poolLengthM };
}

/** Without a stored length, the pool is 25 m, or 25 yd in imperial units. */
export function formatPoolInput(
  poolLengthM: number | null,
  weightUnit: WeightUnit,
): { poolLength: string; poolUnit: 'm' | 'yd' } {
  if (!poolLengthM) return { poolLength: '25', poolUnit: weightUnit === 'kg' ? 'm' : 'yd' };
  return { poolLength: formatPoolLength(poolLengthM).value, poolUnit: getPoolUnit(poolLengthM) };
}

export function parsePoolLength(text: string, unit: 'm' | 'yd'): ParsedNumber {
  const { value } = parseDecimal(text);
  if (value === undefined || value < MIN_POOL_LENGTH || value > MAX_POOL_LENGTH)
    return { error: `Enter a length from ${MIN_POOL_LENGTH} to ${MAX_POOL_LENGTH} ${unit}.` };
  return { value: roundToDecimals(value, 2) * METRES_PER_UNIT[unit] };
}

export function formatDurationInput(durationSec: number): DurationText {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const formatPart = (count: number): string => (count === 0 ? '' : String(count));
  return { hours: formatPart(hours), minutes: formatPart(minutes), seconds: formatPart(seconds) };
}

/** Returns seconds. Minutes and seconds can exceed 59. */
export function parseDurationInput({ hours, minutes, seconds }: DurationText): ParsedNumber {
  const durationSec = [hours, minutes, seconds].reduce(
    (total, text) => total * 60 + (parseOptionalInteger(text, 0, Infinity).value ?? NaN),
    0,
  );
  if (Number.isNaN(durationSec)) return { error: 'Use whole numbers for hours, minutes and seconds.' };
  if (durationSec === 0) return { error: 'Enter how long it took.' };
  return durationSec > MAX_RECORDING_SEC
    ? { error: 'A session can last up to 48 hours.' }
    : { value: durationSec };
}

/** Returns user-facing text when a typed distance cannot have been covered in its time. */
export function getSpeedError(sport: Sport, { distanceM, durationSec }: CardioEffort): string | undefined {
  return isPossibleSpeed(sport, distanceM, durationSec)
    ? undefined
    : `That is too far to ${sport} in this time.`;
}
