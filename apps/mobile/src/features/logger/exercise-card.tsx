import { addSet, findPreviousSet, isLogged, isPlateLoaded, type ExerciseBlock } from '@tracker/core';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLoadContext } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { ExerciseHeader } from './exercise-header';
import type { SessionEditor } from './session-editor';
import { SetSheet } from './set-sheet/set-sheet';
import { SetColumnHeaders, SetRow } from './set-row';
import type { ExerciseProgress } from './use-exercise-progress';

interface ExerciseCardProps {
  block: ExerciseBlock;
  progress: ExerciseProgress;
  /** The other exercises of the block's superset. */
  partnerNames: string;
  nextSetId: string | null;
  editor: SessionEditor;
}

export const ExerciseCard = memo(function ExerciseCard({
  block,
  progress,
  partnerNames,
  nextSetId,
  editor,
}: ExerciseCardProps): ReactNode {
  const styles = useStyles();
  const { createId } = useServices();
  const context = useLoadContext(block.exerciseId);
  const [openSetId, setOpenSetId] = useState<string | null>(null);
  const openSet = block.sets.find((set) => set.id === openSetId);
  const pendingSet =
    block.sets.find((set) => set.id === nextSetId) ?? block.sets.find((set) => !isLogged(set));
  const hasTargets = block.sets.some((set) => set.targetReps !== null);
  const { name } = context.exercise;

  return (
    <View style={styles.card}>
      <ExerciseHeader block={block} exercise={context.exercise} partnerNames={partnerNames} editor={editor} />
      <SetColumnHeaders unit={context.unit} hasTargets={hasTargets} />
      {block.sets.map((set) => (
        <SetRow
          key={set.id}
          location={{ block, set }}
          context={context}
          hasTargets={hasTargets}
          isNext={set.id === nextSetId}
          previousSet={findPreviousSet({ block, set }, progress.previousSets)}
          record={progress.recordsBySetId.get(set.id)}
          editor={editor}
          onOpen={() => setOpenSetId(set.id)}
        />
      ))}
      <Row justify="space-between" style={styles.footer}>
        <TextButton
          label="Add set"
          spokenLabel={`Add set to ${name}`}
          icon={Plus}
          size="small"
          onPress={() => editor.updateSession((session) => addSet(session, block.id, createId()))}
        />
        {pendingSet && isPlateLoaded(context.exercise) && (
          <Pressable
            aria-label={`Load bar for ${name}`}
            onPress={() => setOpenSetId(pendingSet.id)}
            style={styles.loadBar}
          >
            <LoadGlyph kg={pendingSet.kg} context={context} width={34} />
            <Text variant="footnoteStrong" color="textSecondary">
              Load bar
            </Text>
          </Pressable>
        )}
      </Row>
      {openSet && (
        <SetSheet
          key={openSet.id}
          location={{ block, set: openSet }}
          context={context}
          progress={progress}
          editor={editor}
          onClose={() => setOpenSetId(null)}
        />
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  card: { borderBottomWidth: 1, borderColor: colors.border },
  footer: { paddingHorizontal: SCREEN_MARGIN },
  loadBar: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET },
}));
