import { findMaximum } from '../collections';
import { createScopeFilter, type RecordScope } from '../records';
import { compareDates, type LocalDate } from '../time';
import { getMedianHeartRateEstimate, type AerobicEstimate } from './aerobic-capacity';
import { sliceDateWindow } from './date-window';
import { FITNESS_WINDOW_DAYS } from './measures';
import type { ReadinessMetric, ReadinessSource } from './readiness-document';
import type { ScoreCalculator } from './score-calculator';

export interface BestReading {
  value: number;
  date: LocalDate;
  source: ReadinessSource;
}

export interface PhysiologyBests {
  vo2Max: AerobicEstimate | null;
  restingHr: BestReading | null;
  hrvRmssd: BestReading | null;
  hrvSdnn: BestReading | null;
}

/** As in the score, heart-rate estimates count only as the median of their window. */
function listVo2MaxCandidates(calculator: ScoreCalculator, today: LocalDate): AerobicEstimate[] {
  const estimates = calculator.inputs.history.sessions
    .flatMap((session) => calculator.getAerobicEstimates(session))
    .sort((a, b) => compareDates(a.date, b.date));
  const heartRateEstimates = estimates.filter(({ method }) => method === 'heartRate');
  const medians = [...heartRateEstimates.map(({ date }) => date), today].flatMap(
    (date) =>
      getMedianHeartRateEstimate(sliceDateWindow(heartRateEstimates, date, FITNESS_WINDOW_DAYS)) ?? [],
  );
  return [...estimates.filter(({ method }) => method !== 'heartRate'), ...medians];
}

export function getPhysiologyBests(
  calculator: ScoreCalculator,
  scope: RecordScope,
  today: LocalDate,
): PhysiologyBests {
  const isInScope = createScopeFilter(scope, today);
  const estimates = listVo2MaxCandidates(calculator, today).filter(({ date }) => isInScope(date));
  const entries = calculator.inputs.readinessEntries.filter(({ date }) => isInScope(date));
  const listReadings = (metric: ReadinessMetric): BestReading[] =>
    entries.flatMap(({ date, source, [metric]: value }) => (value === null ? [] : { value, date, source }));
  return {
    vo2Max: findMaximum(estimates, ({ vo2Max }) => vo2Max),
    restingHr: findMaximum(listReadings('restingHr'), ({ value }) => -value),
    hrvRmssd: findMaximum(listReadings('hrvRmssdMs'), ({ value }) => value),
    hrvSdnn: findMaximum(listReadings('hrvSdnnMs'), ({ value }) => value),
  };
}
