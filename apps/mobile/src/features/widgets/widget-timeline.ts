import {
  ACTIVE_MINUTES_GOAL,
  addDays,
  COMPONENT_MAX_POINTS,
  computeReadiness,
  findLatestScoreChange,
  formatLocalDate,
  getWeekStart,
  LOW_READINESS,
  MINUTE_MS,
  SCORE_COMPONENTS,
  type History,
  type LocalDate,
  type ReadinessEntry,
  type Score,
  type ScoreCalculator,
} from '@tracker/core';
import { getToday, type Clock } from '../../platform/clock';
import type {
  PlanWidgetContent,
  ReadinessWidgetContent,
  ScoreWidgetContent,
  WeekWidgetContent,
  WidgetEntry,
} from '../../platform/widgets';
import { LINK_ROUTES } from '../shell/link-routes';

/** After this many days without the app running, the widgets ask the user to open it. */
const TIMELINE_DAY_COUNT = 7;

function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

function getDayStart(date: LocalDate, clock: Clock): number {
  const utcMidnight = Date.parse(date);
  // The offset at UTC midnight differs from the one at local midnight when the clocks change between the two.
  const estimate = utcMidnight - clock.getUtcOffsetMin(utcMidnight) * MINUTE_MS;
  return utcMidnight - clock.getUtcOffsetMin(estimate) * MINUTE_MS;
}

function createScoreContent(score: Score, calculator: ScoreCalculator): ScoreWidgetContent {
  return {
    route: LINK_ROUTES.score,
    total: String(score.total ?? '—'),
    delta: findLatestScoreChange(calculator, score)?.delta ?? 0,
    arcs: SCORE_COMPONENTS.map((component) => {
      const maxPoints = COMPONENT_MAX_POINTS[component];
      const value = score.total === null ? 0 : (score.values[component] ?? 0);
      return { points: (maxPoints * value) / 100, maxPoints };
    }),
  };
}

function createReadinessContent(date: LocalDate, entries: readonly ReadinessEntry[]): ReadinessWidgetContent {
  const days = listDates(addDays(date, -6), 7).map((day) => ({
    initial: formatLocalDate(day, 'EEEEE'),
    score: computeReadiness(entries, day).score ?? undefined,
  }));
  const score = days.at(-1)?.score;
  return { route: LINK_ROUTES.readiness, score, isLow: score !== undefined && score < LOW_READINESS, days };
}

function createWeekContent(
  { date, measures }: Score,
  history: History,
  plannedDates: readonly LocalDate[],
): WeekWidgetContent {
  const weekStart = getWeekStart(date);
  const weekSessions = history.getSessionsSince(weekStart);
  return {
    route: LINK_ROUTES.history,
    activeMinutes: Math.round(measures.activeMinutes ?? 0),
    goalMinutes: ACTIVE_MINUTES_GOAL,
    days: listDates(weekStart, 7).map((day) => {
      const sessions = weekSessions.filter(({ localDate }) => localDate === day);
      return {
        initial: formatLocalDate(day, 'EEEEE'),
        dayOfMonth: formatLocalDate(day, 'd'),
        isToday: day === date,
        isPlanned: plannedDates.includes(day),
        activity: sessions.some(({ kind }) => kind === 'strength')
          ? 'strength'
          : sessions[0]?.cardio[0]?.sport,
      };
    }),
  };
}

/** Has an entry for each coming midnight, so that the widgets never show one day's values on the next. */
export function createWidgetTimeline(
  calculator: ScoreCalculator,
  getPlanContent: (date: LocalDate) => PlanWidgetContent,
  plannedDates: readonly LocalDate[],
  clock: Clock,
): WidgetEntry[] {
  const { history, readinessEntries } = calculator.inputs;
  const today = getToday(clock);
  const entries = listDates(today, TIMELINE_DAY_COUNT).map((date) => {
    const score = calculator.computeScore(date);
    const content = {
      score: createScoreContent(score, calculator),
      readiness: createReadinessContent(date, readinessEntries),
      plan: getPlanContent(date),
      week: createWeekContent(score, history, plannedDates),
    };
    return { startsAt: getDayStart(date, clock), content };
  });
  return [...entries, { startsAt: getDayStart(addDays(today, TIMELINE_DAY_COUNT), clock) }];
}
