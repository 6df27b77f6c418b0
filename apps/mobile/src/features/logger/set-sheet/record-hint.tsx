import { beatsRecord, formatE1rm, getSetE1rm, type LoadContext, type SetValues } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/badge';
import type { ExerciseProgress } from '../use-exercise-progress';

interface RecordHintProps {
  set: SetValues;
  context: LoadContext;
  progress: ExerciseProgress;
}

/** Renders only when logging `set` would beat the all-time e1RM. */
export function RecordHint({ set, context: { exercise, unit }, progress }: RecordHintProps): ReactNode {
  const e1rmKg = getSetE1rm(set, exercise, progress.bodyweightKg);
  const priorBest = progress.priorRecords.alltime.best;
  if (e1rmKg === null || !priorBest) return null;
  const sessionRecords = [...progress.recordsBySetId.values()].filter((record) => record.kind === 'e1rm');
  const bestKg = Math.max(priorBest.value, ...sessionRecords.map((record) => record.value));
  if (!beatsRecord(e1rmKg, { value: bestKg })) return null;
  return (
    <Badge
      icon={Trophy}
      tone="record"
      label={`e1RM ${formatE1rm(e1rmKg, unit)} would beat your best of ${formatE1rm(bestKg, unit)}`}
    />
  );
}
