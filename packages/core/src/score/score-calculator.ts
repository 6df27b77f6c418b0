import type { History } from '../history';
import { getAge, type Profile } from '../profile';
import { findBodyweightKg, type BodyweightEntry } from '../progress/bodyweight';
import type { SessionSummary } from '../sessions';
import { addDays, type LocalDate } from '../time';
import { ACTIVITY_WINDOW_DAYS, getActiveMinutes } from './active-minutes';
import {
  DEFAULT_RESTING_HR,
  getBestAerobicEstimate,
  listAerobicEstimates,
  type AerobicEstimate,
} from './aerobic-capacity';
import { getScoreTotal, type ComponentValues } from './components';
import { sliceDateWindow } from './date-window';
import {
  FITNESS_WINDOW_DAYS,
  getComponentValues,
  RECOVERY_WINDOW_DAYS,
  WELLNESS_WINDOW_DAYS,
  type ScoreMeasures,
} from './measures';
import {
  BASELINE_WINDOW_DAYS,
  computeReadiness,
  getRestingHrBaseline,
  listSleepHours,
  type Readiness,
} from './readiness';
import type { ReadinessEntry } from './readiness-document';
import { findTopLifts, getStrengthRatio } from './top-lifts';

/** The days of readiness entries that one score reads: its oldest run needs a resting heart rate baseline. */
export const SCORE_READINESS_DAYS = FITNESS_WINDOW_DAYS + BASELINE_WINDOW_DAYS;

export interface ScoreInputs {
  history: History;
  profile: Profile;
  /** In date order. */
  readinessEntries: readonly ReadinessEntry[];
  /** In date order. */
  bodyweightEntries: readonly BodyweightEntry[];
}

export interface Score {
  date: LocalDate;
  /** Null until a session is completed. */
  total: number | null;
  values: ComponentValues;
  measures: ScoreMeasures;
  /** Null without a session in the fitness window. */
  lastSessionDate: LocalDate | null;
}

/** Computes the score of any date from the windows that end on it. `inputs` must not change. */
export class ScoreCalculator {
  private readonly readinessCache = new Map<LocalDate, Readiness>();
  private readonly estimateCache = new Map<string, AerobicEstimate[]>();

  constructor(readonly inputs: ScoreInputs) {}

  /** `isIncluded` leaves sessions out, to give the score at a moment within `date`. */
  computeScore(date: LocalDate, isIncluded: (session: SessionSummary) => boolean = () => true): Score {
    const { history, profile } = this.inputs;
    const isCounted = (session: SessionSummary): boolean => session.localDate <= date && isIncluded(session);
    const sessions = history
      .getSessionsBetween(addDays(date, 1 - FITNESS_WINDOW_DAYS), date)
      .filter(isIncluded);
    const hasTrained = sessions.length > 0 || history.sessions.some(isCounted);
    const measures = this.getMeasures(date, sessions, hasTrained);
    const values = getComponentValues(measures, profile.sex, getAge(profile, date));
    const sessionDates = sessions.map(({ localDate }) => localDate).sort();
    return {
      date,
      total: hasTrained ? getScoreTotal(values) : null,
      values,
      measures,
      lastSessionDate: sessionDates.at(-1) ?? null,
    };
  }

  /** Uses the age and resting heart rate of the session's date, so that an estimate does not drift later. */
  getAerobicEstimates(session: SessionSummary): AerobicEstimate[] {
    if (session.cardio.length === 0) return [];
    const { id, localDate } = session;
    const estimates =
      this.estimateCache.get(id) ??
      listAerobicEstimates(session, {
        age: getAge(this.inputs.profile, localDate),
        restingHr: getRestingHrBaseline(this.getBaselineEntries(localDate), localDate) ?? DEFAULT_RESTING_HR,
      });
    this.estimateCache.set(id, estimates);
    return estimates;
  }

  private getMeasures(
    date: LocalDate,
    sessions: readonly SessionSummary[],
    hasTrained: boolean,
  ): ScoreMeasures {
    const firstActivityDate = addDays(date, 1 - ACTIVITY_WINDOW_DAYS);
    const activitySessions = sessions.filter(({ localDate }) => localDate >= firstActivityDate);
    const topLifts = findTopLifts(sessions);
    const bodyweightKg = this.getBodyweightKg(date);
    return {
      activeMinutes: hasTrained ? getActiveMinutes(activitySessions) : null,
      aerobicEstimate: getBestAerobicEstimate(
        sessions.flatMap((session) => this.getAerobicEstimates(session)),
      ),
      topLifts,
      bodyweightKg,
      strengthRatio: getStrengthRatio(topLifts, bodyweightKg),
      readinessScores: this.listReadiness(date, RECOVERY_WINDOW_DAYS).flatMap(({ score }) => score ?? []),
      sleepHours: listSleepHours(sliceDateWindow(this.inputs.readinessEntries, date, WELLNESS_WINDOW_DAYS)),
    };
  }

  private listReadiness(lastDate: LocalDate, dayCount: number): Readiness[] {
    const entries = sliceDateWindow(this.inputs.readinessEntries, lastDate, dayCount);
    return [...new Set(entries.map(({ date }) => date))].map((date) => {
      const readiness =
        this.readinessCache.get(date) ?? computeReadiness(this.getBaselineEntries(date), date);
      this.readinessCache.set(date, readiness);
      return readiness;
    });
  }

  private getBaselineEntries(date: LocalDate): ReadinessEntry[] {
    return sliceDateWindow(this.inputs.readinessEntries, date, BASELINE_WINDOW_DAYS + 1);
  }

  /** The profile holds the current bodyweight, which applies from the last weigh-in on. */
  private getBodyweightKg(date: LocalDate): number {
    const { bodyweightEntries, profile } = this.inputs;
    const lastWeighIn = bodyweightEntries.findLast(({ kg }) => kg !== null);
    const hasLaterWeighIn = lastWeighIn !== undefined && lastWeighIn.localDate > date;
    return (hasLaterWeighIn ? findBodyweightKg(bodyweightEntries, date) : null) ?? profile.bodyweightKg;
  }
}
