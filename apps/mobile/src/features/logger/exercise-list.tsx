import { findNextSet, getSupersetPartners, type Session } from '@tracker/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useCatalog, useDocumentStore } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, DividedList } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { openExercisePicker } from '../exercises/picker-request';
import { SessionNoteRow } from '../session/session-note-row';
import { addExercises } from './add-exercises';
import { CardioEntries } from './cardio-entries';
import { ExerciseCard, type ExerciseCardProps } from './exercise-card';
import { ExerciseMenu, type MenuPage } from './exercise-menu/exercise-menu';
import type { EditorMode, SessionEditor } from './session-editor';
import { useExerciseProgress } from './use-exercise-progress';

const EMPTY_TEXTS: Record<EditorMode, { title: string; message: string }> = {
  active: {
    title: 'What are you lifting?',
    message: 'Add an exercise. Your sets from last time are filled in, ready for one tap.',
  },
  past: { title: 'What did you lift?', message: 'Add the exercises, then fill in the sets you did.' },
  routine: { title: 'What’s in this routine?', message: 'Add exercises in the order you do them.' },
};

interface ExerciseListProps {
  session: Session;
  editor: SessionEditor;
}

interface ExerciseListItemProps extends Omit<ExerciseCardProps, 'progress' | 'partnerNames'> {
  session: Session;
}

/** Reduces the session to props that change only with this block, so that the memoized card can skip renders. */
function ExerciseListItem({ session, block, ...cardProps }: ExerciseListItemProps): ReactNode {
  const { getExercise } = useCatalog();
  const progress = useExerciseProgress(session, block.exerciseId);
  const partnerNames = getSupersetPartners(session, block)
    .map((partner) => getExercise(partner.exerciseId).name)
    .join(', ');
  return <ExerciseCard block={block} progress={progress} partnerNames={partnerNames} {...cardProps} />;
}

/** The exercises of a session or a routine. It spans the full width of the screen. */
export function ExerciseList({ session, editor }: ExerciseListProps): ReactNode {
  const documents = useDocumentStore();
  const { createId } = useServices();
  const next = findNextSet(session);
  const isEmpty = session.blocks.length === 0 && session.cardio.length === 0;
  // The menu reads the whole session, so it renders here and not in the memoized cards.
  const [menu, setMenu] = useState<{ blockId: string; page: MenuPage } | null>(null);
  const openMenu = useCallback((blockId: string) => setMenu({ blockId, page: 'options' }), []);
  const menuBlock = session.blocks.find(({ id }) => id === menu?.blockId);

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
          onOpenMenu={openMenu}
        />
      ))}
      <Column gap={8} style={{ flexGrow: 1, padding: SCREEN_MARGIN }}>
        {isEmpty && <EmptyState icon={Dumbbell} {...EMPTY_TEXTS[editor.mode]} />}
        <Button
          label="Add exercises"
          icon={Plus}
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={pickExercises}
        />
        {editor.mode !== 'routine' && (
          <DividedList>
            <CardioEntries entries={session.cardio} editor={editor} />
            <SessionNoteRow
              notes={session.notes}
              onChange={(notes) => editor.updateSession((current) => ({ ...current, notes }))}
            />
          </DividedList>
        )}
      </Column>
      {menu && menuBlock && (
        <ExerciseMenu
          session={session}
          block={menuBlock}
          editor={editor}
          page={menu.page}
          onOpenPage={(page) => setMenu({ blockId: menuBlock.id, page })}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}
