import { compareSessions, type Session } from '../sessions';
import { addDays, type LocalDate } from '../time';
import { getPointChange, SCORE_COMPONENTS, type ScoreComponent } from './components';
import { getDriverReason } from './driver-reasons';
import type { Score, ScoreCalculator } from './score-calculator';
import type { ScoreSnapshot } from './score-snapshot';

/** The number of days that `findLatestScoreChange` searches. */
export const SCORE_CHANGE_SEARCH_DAYS = 7;

export interface ScoreDriver {
  component: ScoreComponent;
  /** The change of the component's value, with null taken as 0. */
  delta: number;
  /** What the change adds to the total. */
  points: number;
  reason: string;
}

export interface ScoreChange {
  previous: Score;
  current: Score;
  /** Null unless both scores have a total. */
  delta: number | null;
  /** Largest first. */
  drivers: ScoreDriver[];
}

function compareScores(previous: Score, current: Score): ScoreChange {
  const drivers = SCORE_COMPONENTS.filter(
    (component) => previous.values[component] !== current.values[component],
  )
    .map((component) => ({
      component,
      delta: (current.values[component] ?? 0) - (previous.values[component] ?? 0),
      points: getPointChange(component, previous.values, current.values),
      reason: getDriverReason(component, previous, current),
    }))
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const delta = previous.total === null || current.total === null ? null : current.total - previous.total;
  return { previous, current, delta, drivers };
}

/** Compares the scores just before and just after `session`, so that later sessions do not change the result. */
export function getSessionScoreChange(
  calculator: ScoreCalculator,
  session: Pick<Session, 'id' | 'startedAt' | 'localDate'>,
): ScoreChange {
  return compareScores(
    calculator.computeScore(session.localDate, (other) => compareSessions(other, session) < 0),
    calculator.computeScore(session.localDate, (other) => compareSessions(other, session) <= 0),
  );
}

export function getDailyScoreChange(calculator: ScoreCalculator, date: LocalDate): ScoreChange {
  return compareScores(calculator.computeScore(addDays(date, -1)), calculator.computeScore(date));
}

/** Returns the change of the most recent day, up to that of `score`, on which a component changed. */
export function findLatestScoreChange(calculator: ScoreCalculator, score: Score): ScoreChange | null {
  let current = score;
  for (let dayCount = 0; dayCount < SCORE_CHANGE_SEARCH_DAYS && current.total !== null; dayCount += 1) {
    const change = compareScores(calculator.computeScore(addDays(current.date, -1)), current);
    if (change.drivers.length > 0) return change;
    current = change.previous;
  }
  return null;
}

export function createScoreSnapshot(calculator: ScoreCalculator, date: LocalDate): ScoreSnapshot {
  const { current, drivers } = getDailyScoreChange(calculator, date);
  return {
    date,
    total: current.total,
    ...current.values,
    lastSessionDate: current.lastSessionDate,
    drivers: drivers.map(({ component, delta, reason }) => ({ component, delta, reason })),
  };
}
