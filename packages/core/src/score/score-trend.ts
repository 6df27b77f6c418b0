import { addDays, countDaysBetween, type LocalDate } from '../time';
import type { ScoreCalculator } from './score-calculator';

const MAX_DAILY_STEPS = 90;
const MAX_WEEKLY_STEPS = 52;

export interface ScoreTrendPoint {
  date: LocalDate;
  total: number;
}

/**
 * Returns totals, oldest first, from `dayCount` days before `today` or the first session, whichever is later.
 * They are computed from the sessions instead of read from snapshots, so that imports and edits apply to the past.
 */
export function computeScoreTrend(
  calculator: ScoreCalculator,
  today: LocalDate,
  dayCount: number,
): ScoreTrendPoint[] {
  const firstSession = calculator.inputs.history.sessions[0];
  if (!firstSession) return [];
  const spanDays = Math.min(dayCount, countDaysBetween(firstSession.localDate, today));
  // Longer steps are whole weeks, so that a weekly training pattern does not alias.
  const stepDays = spanDays <= MAX_DAILY_STEPS ? 1 : 7 * Math.ceil(spanDays / MAX_WEEKLY_STEPS / 7);
  const points: ScoreTrendPoint[] = [];
  for (let ageDays = 0; ageDays <= spanDays; ageDays += stepDays) {
    const { date, total } = calculator.computeScore(addDays(today, -ageDays));
    if (total !== null) points.unshift({ date, total });
  }
  return points;
}
