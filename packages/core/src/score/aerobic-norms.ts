import { clamp } from '../math';
import type { Sex } from '../profile';

const FIRST_DECADE = 2;
const LAST_DECADE = 7;
const PERCENTILES = [5, 10, 25, 50, 75, 90, 95];

/**
 * Treadmill VO₂ max in ml/kg/min at `PERCENTILES`, one row per decade of age from 20–29 to 70–79.
 * FRIEND registry: Kaminsky, Arena and Myers, Mayo Clin Proc 2015;90:1515–1523.
 */
const NORMS = {
  male: [
    [29.0, 32.1, 40.1, 48.0, 55.2, 61.8, 66.3],
    [27.2, 30.2, 35.9, 42.4, 49.2, 56.5, 59.8],
    [24.2, 26.8, 31.9, 37.8, 45.0, 52.1, 55.6],
    [20.9, 22.8, 27.1, 32.6, 39.7, 45.6, 50.7],
    [17.4, 19.8, 23.7, 28.2, 34.5, 40.3, 43.0],
    [16.3, 17.1, 20.4, 24.4, 30.4, 36.6, 39.7],
  ],
  female: [
    [21.7, 23.9, 30.5, 37.6, 44.7, 51.3, 56.0],
    [19.0, 20.9, 25.3, 30.2, 36.1, 41.4, 45.8],
    [17.0, 18.8, 22.1, 26.7, 32.4, 38.4, 41.7],
    [16.0, 17.3, 19.9, 23.4, 27.6, 32.0, 35.9],
    [13.4, 14.6, 17.2, 20.0, 23.8, 27.0, 29.4],
    [13.1, 13.6, 15.6, 18.3, 20.8, 23.1, 24.1],
  ],
};

function getNormPoint(sex: Sex, age: number, index: number): { vo2Max: number; percentile: number } {
  const rowIndex = clamp(Math.floor(age / 10), FIRST_DECADE, LAST_DECADE) - FIRST_DECADE;
  const male = NORMS.male[rowIndex]?.[index];
  const female = NORMS.female[rowIndex]?.[index];
  const percentile = PERCENTILES[index];
  if (male === undefined || female === undefined || percentile === undefined) {
    throw new RangeError(`No aerobic norm for age ${age} and index ${index}`);
  }
  return { vo2Max: { male, female, other: (male + female) / 2 }[sex], percentile };
}

/** Interpolates linearly between the norms, extends the end segments and limits the result to 0–100. */
export function getAerobicPercentile(vo2Max: number, sex: Sex, age: number): number {
  let upperIndex = 1;
  while (upperIndex < PERCENTILES.length - 1 && vo2Max > getNormPoint(sex, age, upperIndex).vo2Max) {
    upperIndex += 1;
  }
  const lower = getNormPoint(sex, age, upperIndex - 1);
  const upper = getNormPoint(sex, age, upperIndex);
  const fraction = (vo2Max - lower.vo2Max) / (upper.vo2Max - lower.vo2Max);
  return clamp(lower.percentile + fraction * (upper.percentile - lower.percentile), 0, 100);
}
