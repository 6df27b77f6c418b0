import { formatInteger, type ParsedNumber } from '../units';
import type { SensorType } from './sensor-types';

/** A remembered device. It is never synced, because iOS gives a device a different `id` on each phone. */
export interface PairedSensor {
  id: string;
  name: string;
  types: SensorType[];
  /** Epoch milliseconds. */
  lastSeenAt: number;
  /** Null until the user sets it or the device reports wheel revolutions. */
  wheelCircumferenceMm: number | null;
}

/** A 700 × 25c tyre. */
export const DEFAULT_WHEEL_CIRCUMFERENCE_MM = 2105;

const MIN_WHEEL_CIRCUMFERENCE_MM = 900;
const MAX_WHEEL_CIRCUMFERENCE_MM = 3000;
const MILLIMETRES_PATTERN = /^(\d[., ]?)?\d{3}( ?mm)?$/i;

/** Parses typed millimetres. `2,105` is unambiguous here: read as a decimal, it is the same length in metres. */
export function parseWheelCircumference(text: string): ParsedNumber {
  const match = MILLIMETRES_PATTERN.exec(text.normalize('NFKC').trim());
  const value = Number(match?.[0].replace(/\D/g, ''));
  if (value >= MIN_WHEEL_CIRCUMFERENCE_MM && value <= MAX_WHEEL_CIRCUMFERENCE_MM) return { value };
  const range = `${MIN_WHEEL_CIRCUMFERENCE_MM} to ${formatInteger(MAX_WHEEL_CIRCUMFERENCE_MM)}`;
  return { error: `Enter the distance around the tyre in whole millimetres, from ${range}.` };
}
