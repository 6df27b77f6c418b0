import {
  findBrokenRecords,
  getAllSets,
  getExerciseRecords,
  getHeaviestSetKg,
  getPriorPerformances,
  type BrokenRecord,
  type ExerciseRecords,
  type Session,
  type SetValues,
} from '@tracker/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useHistory, useLoadContext } from '../../data/hooks';

export interface ExerciseProgress {
  previousSets: readonly SetValues[];
  /** The records before this session. */
  priorRecords: ExerciseRecords;
  /** The weight of the heaviest working set before this session. */
  priorHeaviestKg: number | null;
  /** For each set that beat a record, the one with the widest scope. */
  recordsBySetId: ReadonlyMap<string, BrokenRecord>;
  bodyweightKg: number;
}

/** Compares an exercise with its history. History is read once, so logging a set costs the same at any history size. */
export function useExerciseProgress(session: Session, exerciseId: string): ExerciseProgress {
  const { id, startedAt, localDate, bodyweightKg } = session;
  const history = useHistory();
  const { exercise } = useLoadContext(exerciseId);
  const selectBlocks = useShallow(({ blocks }: Session) =>
    blocks.filter((block) => block.exerciseId === exerciseId),
  );
  const blocks = selectBlocks(session);

  const prior = useMemo(() => {
    const performances = getPriorPerformances(history, exercise.id, { id, startedAt });
    return {
      previousSets: performances.at(-1)?.sets ?? [],
      priorHeaviestKg: performances.reduce<number | null>(
        (kg, { topSets }) => getHeaviestSetKg(topSets, kg),
        null,
      ),
      priorRecords: getExerciseRecords(performances, exercise, localDate),
    };
  }, [history, exercise, id, startedAt, localDate]);

  return useMemo(() => {
    const records = findBrokenRecords(
      getAllSets({ blocks }),
      exercise,
      { id, localDate, bodyweightKg },
      prior.priorRecords,
    );
    // Records are listed widest first, and the last entry of a key wins.
    const recordsBySetId = new Map(records.reverse().map((record) => [record.setId, record]));
    return { ...prior, recordsBySetId, bodyweightKg };
  }, [blocks, exercise, id, localDate, bodyweightKg, prior]);
}
