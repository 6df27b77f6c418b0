import {
  getExerciseRecords,
  type Exercise,
  type ExerciseRecords,
  type LocalDate,
  type Performance,
  type WeightUnit,
} from '@tracker/core';
import { useMemo } from 'react';
import { useHistory, useLoadContext } from '../../../data/hooks';
import { useToday } from '../../../platform/use-clock';

export interface ExerciseDetail {
  exercise: Exercise;
  unit: WeightUnit;
  today: LocalDate;
  /** Oldest first. */
  performances: readonly Performance[];
  records: ExerciseRecords;
}

export function useExerciseDetail(exerciseId: string): ExerciseDetail {
  const history = useHistory();
  const today = useToday();
  const { exercise, unit } = useLoadContext(exerciseId);
  return useMemo(() => {
    const performances = history.getPerformances(exercise.id);
    return {
      exercise,
      unit,
      today,
      performances,
      records: getExerciseRecords(performances, exercise, today),
    };
  }, [history, exercise, unit, today]);
}
