import { findNextSet, type ExerciseBlock, type Session } from '@tracker/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCatalog, useDocumentStore } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { openExercisePicker } from '../exercises/picker-request';
import { SessionNoteRow } from '../session/session-note-row';
import { addExercises } from './add-exercises';
import { ExerciseCard } from './exercise-card';
import type { SessionEditor } from './session-editor';
import { useExerciseProgress } from './use-exercise-progress';

interface ExerciseListProps {
  session: Session;
  editor: SessionEditor;
}

interface ExerciseListItemProps extends ExerciseListProps {
  block: ExerciseBlock;
  nextSetId: string | null;
}

/** Reduces the session to props that change only with this block, so that the memoized card can skip renders. */
function ExerciseListItem({ session, block, editor, nextSetId }: ExerciseListItemProps): ReactNode {
  const { getExercise } = useCatalog();
  const progress = useExerciseProgress(session, block.exerciseId);
  const partnerNames = session.blocks
    .filter(
      (other) =>
        other !== block && other.supersetGroup !== null && other.supersetGroup === block.supersetGroup,
    )
    .map((other) => getExercise(other.exerciseId).name)
    .join(', ');
  return (
    <ExerciseCard
      block={block}
      progress={progress}
      partnerNames={partnerNames}
      nextSetId={nextSetId}
      editor={editor}
    />
  );
}

export function ExerciseList({ session, editor }: ExerciseListProps): ReactNode {
  const documents = useDocumentStore();
  const { createId } = useServices();
  const next = findNextSet(session);
  const isEmpty = session.blocks.length === 0;

  function pickExercises(): void {
    openExercisePicker({
      title: 'Add exercises',
      isMultiple: true,
      onSelect: (selection) =>
        editor.updateSession((current) => addExercises(current, selection, documents, createId)),
    });
  }

  return (
    <>
      {session.blocks.map((block) => (
        <ExerciseListItem
          key={block.id}
          session={session}
          block={block}
          editor={editor}
          nextSetId={next?.block === block ? next.set.id : null}
        />
      ))}
      <Column gap={8} style={{ flexGrow: 1, padding: SCREEN_MARGIN }}>
        {isEmpty && (
          <EmptyState
            icon={Dumbbell}
            title="What are you lifting?"
            message="Add an exercise. Your sets from last time are filled in, ready for one tap."
          />
        )}
        <Button
          label="Add exercises"
          icon={Plus}
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={pickExercises}
        />
        <SessionNoteRow
          notes={session.notes}
          onChange={(notes) => editor.updateSession((current) => ({ ...current, notes }))}
        />
      </Column>
    </>
  );
}
