import {
  addSet,
  getBlockWarmups,
  isLogged,
  isPlateLoaded,
  isWorkingSet,
  replacePendingWarmups,
  updateBlock,
  type ExerciseBlock,
  type LoadContext,
  type SetEntry,
} from '@tracker/core';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services-context';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme/metrics';
import type { SessionEditor } from './session-editor';

interface ExerciseFooterProps {
  block: ExerciseBlock;
  context: LoadContext;
  nextSetId: string | null;
  editor: SessionEditor;
  onLoadBar: (set: SetEntry) => void;
}

export function ExerciseFooter({
  block,
  context,
  nextSetId,
  editor,
  onLoadBar,
}: ExerciseFooterProps): ReactNode {
  const { createId } = useServices();
  const { name } = context.exercise;
  const pendingSet =
    block.sets.find((set) => set.id === nextSetId) ?? block.sets.find((set) => !isLogged(set));
  const canWarmUp = editor.mode !== 'past' && block.sets.every((set) => isWorkingSet(set) && !isLogged(set));
  const warmups = canWarmUp ? getBlockWarmups(block, context) : [];

  function addWarmups(): void {
    editor.updateSession((session) =>
      updateBlock(session, block.id, (current) => replacePendingWarmups(current, warmups, createId)),
    );
  }

  return (
    <Row wrap style={styles.footer}>
      <TextButton
        label="Add set"
        spokenLabel={`Add set to ${name}`}
        icon={Plus}
        size="small"
        onPress={() => editor.updateSession((session) => addSet(session, block.id, createId()))}
      />
      {warmups.length > 0 && (
        <TextButton
          label="Add warm-up"
          spokenLabel={`Add warm-up sets to ${name}`}
          icon={Flame}
          size="small"
          color="textSecondary"
          onPress={addWarmups}
        />
      )}
      {editor.mode === 'active' && pendingSet && isPlateLoaded(context.exercise) && (
        <Pressable
          aria-label={`Load bar for ${name}`}
          onPress={() => onLoadBar(pendingSet)}
          style={styles.loadBar}
        >
          <LoadGlyph kg={pendingSet.kg} context={context} width={34} />
          <Text variant="footnoteStrong" color="textSecondary">
            Load bar
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, columnGap: 16 },
  loadBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    marginLeft: 'auto',
  },
});
