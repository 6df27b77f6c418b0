import { findPreviousSet, type ExerciseBlock } from '@tracker/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLoadContext } from '../../data/hooks';
import { createStyles } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/typography';
import { EffortPrompt } from '../plan/effort-prompt';
import { ExerciseFooter } from './exercise-footer';
import { ExerciseHeader } from './exercise-header';
import type { SessionEditor } from './session-editor';
import { getRowFields } from './set-fields';
import { SetRow } from './set-row/set-row';
import { TableHeader } from './set-row/table-row';
import type { ExerciseProgress } from './use-exercise-progress';
import { useSetCommands } from './use-set-commands';

export interface ExerciseCardProps {
  block: ExerciseBlock;
  progress: ExerciseProgress;
  /** The other exercises of the block's superset. */
  partnerNames: string;
  nextSetId: string | null;
  editor: SessionEditor;
  onOpenMenu: (blockId: string) => void;
}

export const ExerciseCard = memo(function ExerciseCard({
  block,
  progress,
  partnerNames,
  nextSetId,
  editor,
  onOpenMenu,
}: ExerciseCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const context = useLoadContext(block.exerciseId);
  const { commands, setSheet } = useSetCommands(block, context, progress, editor);
  const isActive = editor.mode === 'active';
  const hasTargets = isActive && block.sets.some((set) => set.targetReps !== null);
  const fields = getRowFields(context.exercise, editor.mode !== 'routine');

  return (
    <View style={styles.card}>
      <ExerciseHeader
        block={block}
        exercise={context.exercise}
        partnerNames={partnerNames}
        editor={editor}
        onOpenMenu={() => onOpenMenu(block.id)}
      />
      {!isLargeText && block.sets.length > 0 && (
        <TableHeader context={context} fields={fields} hasTargets={hasTargets} />
      )}
      {block.sets.map((set) => (
        <SetRow
          key={set.id}
          location={{ block, set }}
          context={context}
          fields={fields}
          mode={editor.mode}
          hasTargets={hasTargets}
          isNext={set.id === nextSetId}
          previousSet={findPreviousSet({ block, set }, progress.previousSets)}
          record={progress.recordsBySetId.get(set.id)}
          commands={commands}
        />
      ))}
      {isActive && <EffortPrompt block={block} editor={editor} />}
      <ExerciseFooter
        block={block}
        context={context}
        nextSetId={nextSetId}
        editor={editor}
        onLoadBar={(set) => commands.openSet(set, 'weight')}
      />
      {setSheet}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  card: { borderBottomWidth: 1, borderColor: colors.border },
}));
