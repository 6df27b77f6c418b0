import {
  formatRecordValue,
  formatRelativeDate,
  formatSet,
  getBests,
  getRecordKind,
  type RecordEntry,
  type RecordScope,
} from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useCatalog, useHistory, useLoadContext } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { EmptyState } from '../../ui/empty-state';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { LoadGlyph } from '../../ui/plates/plate-stack';

function LiftRecordRow({ exerciseId, record }: { exerciseId: string; record: RecordEntry }): ReactNode {
  const today = useToday();
  const context = useLoadContext(exerciseId);
  const { exercise, unit } = context;
  return (
    <ListRow
      leading={<LoadGlyph kg={record.set.kg} context={context} />}
      title={exercise.name}
      subtitle={`${formatSet(record.set, exercise.tracking, unit)} · ${formatRelativeDate(record.localDate, today)}`}
      trailing={
        <Quantity
          variant="title2"
          color={record.localDate === today ? 'record' : 'textPrimary'}
          {...formatRecordValue(record.value, getRecordKind(exercise), unit)}
        />
      }
    />
  );
}

export function LiftRecords({ scope }: { scope: RecordScope }): ReactNode {
  const history = useHistory();
  const today = useToday();
  const { getExercise } = useCatalog();
  const rows = history.getExerciseIds().flatMap((exerciseId) => {
    const { best } = getBests(history.getPerformances(exerciseId), getExercise(exerciseId), scope, today);
    return best ? <LiftRecordRow key={exerciseId} exerciseId={exerciseId} record={best} /> : [];
  });
  if (rows.length === 0)
    return (
      <EmptyState
        icon={Trophy}
        title="No records yet"
        message="Log a working set and your best lifts appear here."
      />
    );
  return <DividedList>{rows}</DividedList>;
}
