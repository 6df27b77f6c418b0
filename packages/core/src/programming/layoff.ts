import { clamp } from '../math';
import { countDaysBetween, type LocalDate } from '../time';

const LOSS_PER_WEEK = 0.015;
const MIN_LAYOFF_FACTOR = 0.7;

export function countWholeWeeks(from: LocalDate, to: LocalDate): number {
  return Math.max(0, Math.floor(countDaysBetween(from, to) / 7));
}

/** Returns the fraction of strength assumed to remain after `weekCount` whole weeks; 1 below two weeks. */
export function getLayoffFactor(weekCount: number): number {
  return clamp(1 - LOSS_PER_WEEK * (weekCount - 1), MIN_LAYOFF_FACTOR, 1);
}
