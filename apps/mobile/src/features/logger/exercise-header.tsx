import {
  formatCount,
  isLogged,
  removeBlock,
  updateBlock,
  type Exercise,
  type ExerciseBlock,
} from '@tracker/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { MenuSheet } from '../../ui/sheets/menu-sheet';
import { NoteSheet } from '../../ui/sheets/note-sheet';
import { formatRest, RestSheet } from '../../ui/sheets/rest-sheet';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import type { SessionEditor } from './session-editor';

interface ExerciseHeaderProps {
  block: ExerciseBlock;
  exercise: Exercise;
  partnerNames: string;
  editor: SessionEditor;
}

export function ExerciseHeader({ block, exercise, partnerNames, editor }: ExerciseHeaderProps): ReactNode {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'menu' | 'note' | 'rest' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const loggedCount = block.sets.filter(isLogged).length;
  const removeExercise = (): void => editor.updateSession((session) => removeBlock(session, block.id));

  function changeBlock(changes: Partial<ExerciseBlock>): void {
    editor.updateSession((session) =>
      updateBlock(session, block.id, (current) => ({ ...current, ...changes })),
    );
  }

  return (
    <Row style={styles.header}>
      {block.supersetGroup !== null && (
        <View accessible aria-label={`Superset ${block.supersetGroup}`} style={styles.supersetLetter}>
          <Text variant="tableValue" color="background">
            {block.supersetGroup}
          </Text>
        </View>
      )}
      <Column fill>
        <Text role="heading" variant="title3">
          {exercise.name}
        </Text>
        {partnerNames !== '' && (
          <Text variant="footnote" color="textSecondary">
            Superset with {partnerNames}
          </Text>
        )}
        {block.notes !== '' && (
          <Text variant="footnote" color="textSecondary" numberOfLines={3}>
            {block.notes}
          </Text>
        )}
      </Column>
      <IconButton
        icon={NotebookPen}
        iconSize={20}
        color="textSecondary"
        label={`Note for ${exercise.name}`}
        onPress={() => setOpenSheet('note')}
      />
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={`Options for ${exercise.name}`}
        onPress={() => setOpenSheet('menu')}
      />

      {openSheet === 'menu' && (
        <MenuSheet
          title={exercise.name}
          onClose={closeSheet}
          items={[
            {
              icon: Timer,
              title: 'Rest',
              value: formatRest(block.restSec),
              onPress: () => setOpenSheet('rest'),
            },
            {
              icon: Trash,
              title: 'Remove exercise',
              isDestructive: true,
              onPress: loggedCount > 0 ? () => setOpenSheet('remove') : removeExercise,
            },
          ]}
        />
      )}
      {openSheet === 'note' && (
        <NoteSheet
          title="Exercise note"
          subtitle={exercise.name}
          placeholder="Rack height, grip, cues…"
          note={block.notes}
          onChange={(notes) => changeBlock({ notes })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rest' && (
        <RestSheet
          title="Rest"
          subtitle={exercise.name}
          restSec={block.restSec}
          onChange={(restSec) => changeBlock({ restSec })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          isDestructive
          title={`Remove ${exercise.name}?`}
          message={`${formatCount(loggedCount, 'logged set')} will be removed with it.`}
          confirmLabel="Remove exercise"
          cancelLabel="Keep it"
          onConfirm={removeExercise}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 6, paddingVertical: 6 },
  supersetLetter: {
    minWidth: 30,
    minHeight: 30,
    marginRight: 10,
    borderRadius: RADII.cell,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textPrimary,
  },
}));
