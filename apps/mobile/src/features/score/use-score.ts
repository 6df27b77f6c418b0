import { findLatestScoreChange, type Score, type ScoreChange } from '@tracker/core';
import { useMemo } from 'react';
import { useToday } from '../../platform/use-clock';
import { useScoreCalculator } from './use-score-calculator';

export interface ScoreState {
  score: Score;
  /** The most recent daily change; null when nothing changed in a week. */
  change: ScoreChange | null;
}

export function useScore(): ScoreState {
  const today = useToday();
  const calculator = useScoreCalculator(today);
  return useMemo(() => {
    const score = calculator.computeScore(today);
    return { score, change: findLatestScoreChange(calculator, score) };
  }, [calculator, today]);
}
