import {
  SCORE_CHANGE_SEARCH_DAYS,
  SCORE_READINESS_DAYS,
  ScoreCalculator,
  type LocalDate,
  type ReadinessEntry,
} from '@tracker/core';
import { useMemo } from 'react';
import { useDocumentList, useHistory, useProfile } from '../../data/hooks';
import { useReadinessEntries } from '../readiness/use-readiness-entries';

function useCalculator(readinessEntries: readonly ReadinessEntry[]): ScoreCalculator {
  const history = useHistory();
  const profile = useProfile();
  const bodyweightEntries = useDocumentList('bodyweight');
  return useMemo(
    () => new ScoreCalculator({ history, profile, readinessEntries, bodyweightEntries }),
    [history, profile, readinessEntries, bodyweightEntries],
  );
}

/** Valid for `date` and the week before it. Returns the same calculator until one of its inputs changes. */
export function useScoreCalculator(date: LocalDate): ScoreCalculator {
  return useCalculator(useReadinessEntries(date, SCORE_READINESS_DAYS + SCORE_CHANGE_SEARCH_DAYS));
}

/** Valid for any date. It reads every readiness entry, so keep it off the start-up path. */
export function useLifetimeScoreCalculator(): ScoreCalculator {
  return useCalculator(useDocumentList('readiness'));
}
