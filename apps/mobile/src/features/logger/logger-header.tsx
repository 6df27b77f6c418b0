import { isLogged, isWorkingSet, type ExerciseBlock, type Session } from '@tracker/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column, Row } from '../../ui/layout';
import { ProgressSegment } from '../../ui/progress';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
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

export function LoggerHeader({ session, onFinish }: { session: Session; onFinish: () => void }): ReactNode {
  return (
    <Column gap={8} style={styles.header}>
      <Row gap={4} style={styles.titleRow}>
        <IconButton icon={ChevronDown} iconSize={24} label="Minimize workout" onPress={goBack} />
        <Column fill>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {session.title}
          </Text>
          <WorkoutStatus session={session} />
        </Column>
        <Button label="Finish" variant="secondary" size="small" onPress={onFinish} />
      </Row>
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
  progress: { overflow: 'hidden' },
});
