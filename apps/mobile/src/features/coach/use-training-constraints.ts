import { getTrainingConstraints, type TrainingConstraints } from '@tracker/core';
import { useMemo } from 'react';
import { useToday } from '../../platform/use-clock';
import { useMemories } from './use-thread';

/** What the coach remembers for today's plan. The result keeps its identity while the memory is unchanged. */
export function useTrainingConstraints(): TrainingConstraints {
  const memories = useMemories();
  const today = useToday();
  return useMemo(() => getTrainingConstraints(memories, today), [memories, today]);
}
