// SEAM
import { NO_CONSTRAINTS, type TrainingConstraints } from '@tracker/core';

/** What the coach remembers for today's plan. The result keeps its identity while the memory is unchanged. */
export function useTrainingConstraints(): TrainingConstraints {
  return NO_CONSTRAINTS;
}
