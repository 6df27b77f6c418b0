import { MAX_NAME_LENGTH, type Session } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/layout';
import { Screen, ScreenHeader } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { ExerciseList } from './exercise-list';
import type { SessionEditor } from './session-editor';

interface DraftScreenProps {
  title: string;
  draft: Session;
  editor: SessionEditor;
  nameError: string | null;
  /** Why saving was refused. It is shown beside the button, because its field can be off screen. */
  saveError: string | null;
  saveLabel: string;
  onSave: () => void;
  /** Fields between the name and the exercises. */
  children?: ReactNode;
}

/** The form of a past session or a routine: its name, its exercises and a save button. */
export function DraftScreen({
  title,
  draft,
  editor,
  nameError,
  saveError,
  saveLabel,
  onSave,
  children,
}: DraftScreenProps): ReactNode {
  const isEmpty = draft.blocks.length === 0 && draft.cardio.length === 0;
  const footer = (
    <>
      <ErrorText message={saveError} />
      <Button label={saveLabel} isDisabled={isEmpty} onPress={onSave} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <TextField
        label="Name"
        placeholder="Push day"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={draft.title}
        error={nameError}
        onChangeText={(text) => editor.updateSession((session) => ({ ...session, title: text }))}
      />
      {children}
      <View style={styles.exercises}>
        <Divider />
        <ExerciseList session={draft} editor={editor} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  exercises: { flexGrow: 1, marginHorizontal: -SCREEN_MARGIN, marginBottom: -SCREEN_MARGIN },
});
