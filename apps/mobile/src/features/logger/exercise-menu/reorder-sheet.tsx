import { moveBlock, type Session } from '@tracker/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useCatalog } from '../../../data/hooks';
import { Button, IconButton } from '../../../ui/button';
import { DividedList, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list';
import { useSelectionFeedback } from '../../../ui/selection-feedback';
import { Sheet } from '../../../ui/sheets/sheet';
import type { SessionEditor } from '../session-editor';
import { SupersetLetter } from '../superset-letter';

interface ReorderSheetProps {
  session: Session;
  editor: SessionEditor;
  onClose: () => void;
}

export function ReorderSheet({ session, editor, onClose }: ReorderSheetProps): ReactNode {
  const { getExercise } = useCatalog();
  const playFeedback = useSelectionFeedback();

  function moveExercise(blockId: string, offset: -1 | 1): void {
    playFeedback();
    editor.updateSession((current) => moveBlock(current, blockId, offset));
  }

  return (
    <Sheet title="Reorder exercises" onClose={onClose}>
      <DividedList>
        {session.blocks.map(({ id, exerciseId, supersetGroup }, index) => {
          const { name } = getExercise(exerciseId);
          const buttons = (
            <Row gap={6}>
              <IconButton
                icon={ArrowUp}
                iconSize={20}
                background="surfaceRaised"
                label={`Move ${name} up`}
                isDisabled={index === 0}
                onPress={() => moveExercise(id, -1)}
              />
              <IconButton
                icon={ArrowDown}
                iconSize={20}
                background="surfaceRaised"
                label={`Move ${name} down`}
                isDisabled={index === session.blocks.length - 1}
                onPress={() => moveExercise(id, 1)}
              />
            </Row>
          );
          return (
            <ListRow
              key={id}
              title={name}
              leading={<SupersetLetter group={supersetGroup} />}
              trailing={buttons}
            />
          );
        })}
      </DividedList>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
