import { isLogged, isWorkingSet, type ExerciseBlock, type Session } from '@tracker/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { ProgressSegment } from '../../ui/progress';
import { NameSheet } from '../../ui/sheets/name-sheet';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/typography';
import { useActiveSessionEditor } from './session-editor';
import { useExerciseProgress } from './use-exercise-progress';
import { WorkoutStatus } from './workout-status';

function BlockProgress({ session, block }: { session: Session; block: ExerciseBlock }): ReactNode {
  const { recordsBySetId } = useExerciseProgress(session, block.exerciseId);
  const sets = block.sets.filter(isWorkingSet);
  return (
    <Row gap={2} style={{ flex: sets.length }}>
      {sets.map((set) => {
        const loggedColor = recordsBySetId.has(set.id) ? 'recordFill' : 'accent';
        return <ProgressSegment key={set.id} color={isLogged(set) ? loggedColor : 'border'} />;
      })}
    </Row>
  );
}

function SessionTitle({ session }: { session: Session }): ReactNode {
  const editor = useActiveSessionEditor();
  const [isRenaming, setIsRenaming] = useState(false);

  function renameSession(title: string): void {
    if (editor.updateSession((current) => ({ ...current, title }))) setIsRenaming(false);
  }

  return (
    <>
      <Pressable
        aria-label={`Rename ${session.title}`}
        onPress={() => setIsRenaming(true)}
        style={styles.titleButton}
      >
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {session.title}
        </Text>
        <Icon icon={Pencil} size={14} color="textTertiary" />
      </Pressable>
      {isRenaming && (
        <NameSheet
          title="Rename workout"
          initialName={session.title}
          saveLabel="Save name"
          getError={(name) => (name === '' ? 'Give your workout a name.' : null)}
          onSave={renameSession}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function LoggerHeader({ session, onFinish }: { session: Session; onFinish: () => void }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap={8} style={styles.header}>
      <Row gap={4} style={styles.titleRow}>
        <IconButton icon={ChevronDown} iconSize={24} label="Minimize workout" onPress={goBack} />
        <Column fill>
          <SessionTitle session={session} />
          {!isLargeText && <WorkoutStatus session={session} showsVolume />}
        </Column>
        <Button label="Finish" variant="secondary" size="small" onPress={onFinish} />
      </Row>
      {isLargeText && <WorkoutStatus session={session} />}
      <Row gap={6} aria-hidden style={styles.progress}>
        {session.blocks.map((block) => (
          <BlockProgress key={block.id} session={session} block={block} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  titleRow: { marginLeft: -12 },
  // The padding extends the touch target over the status line without moving it.
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 4,
    paddingVertical: 11,
    marginVertical: -11,
    zIndex: 1,
  },
  title: { flexShrink: 1 },
  progress: { overflow: 'hidden' },
});
