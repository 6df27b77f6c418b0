import { updateBlock, type Exercise, type ExerciseBlock } from '@tracker/core';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { NoteSheet } from '../../ui/sheets/note-sheet';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import type { SessionEditor } from './session-editor';
import { SupersetLetter } from './superset-letter';

interface ExerciseHeaderProps {
  block: ExerciseBlock;
  exercise: Exercise;
  partnerNames: string;
  editor: SessionEditor;
  onOpenMenu: () => void;
}

export function ExerciseHeader({
  block,
  exercise,
  partnerNames,
  editor,
  onOpenMenu,
}: ExerciseHeaderProps): ReactNode {
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  function changeNotes(notes: string): void {
    editor.updateSession((session) => updateBlock(session, block.id, (current) => ({ ...current, notes })));
  }

  return (
    <Row style={styles.header}>
      <Row fill gap={12}>
        <SupersetLetter group={block.supersetGroup} />
        <Column fill>
          <Pressable role="link" style={styles.link} onPress={() => router.push(`/exercise/${exercise.id}`)}>
            <Text role="heading" variant="title3">
              {exercise.name}
            </Text>
          </Pressable>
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
      </Row>
      <IconButton
        icon={NotebookPen}
        iconSize={20}
        color="textSecondary"
        label={`Note for ${exercise.name}`}
        onPress={() => setIsNoteOpen(true)}
      />
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={`Options for ${exercise.name}`}
        onPress={onOpenMenu}
      />
      {isNoteOpen && (
        <NoteSheet
          title="Exercise note"
          subtitle={exercise.name}
          placeholder="Rack height, grip, cues…"
          note={block.notes}
          onChange={changeNotes}
          onClose={() => setIsNoteOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 6, paddingVertical: 6 },
  // The padding extends the touch target over the caption without moving it.
  link: { paddingVertical: 11, marginVertical: -11, zIndex: 1 },
});
