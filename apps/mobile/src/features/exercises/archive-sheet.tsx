import { EQUIPMENT_LABELS, formatCount, type Exercise } from '@tracker/core';
import type { ReactNode } from 'react';
import { useDocumentStore, useHistory } from '../../data/hooks';
import { TextButton } from '../../ui/button';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheets/sheet';
import { setExerciseArchived } from './archive-exercise';

interface ArchiveSheetProps {
  exercises: readonly Exercise[];
  onClose: () => void;
}

export function ArchiveSheet({ exercises, onClose }: ArchiveSheetProps): ReactNode {
  const documents = useDocumentStore();
  const history = useHistory();

  function restoreExercise(exerciseId: string): void {
    if (setExerciseArchived(documents, exerciseId, false) && exercises.length === 1) onClose();
  }

  return (
    <Sheet title="Archived" subtitle="Hidden when you add exercises. Their history stays." onClose={onClose}>
      <DividedList>
        {exercises.map(({ id, name, equipment }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${EQUIPMENT_LABELS[equipment]} · ${formatCount(history.getPerformances(id).length, 'session')}`}
            trailing={
              <TextButton
                label="Restore"
                spokenLabel={`Restore ${name}`}
                onPress={() => restoreExercise(id)}
              />
            }
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
