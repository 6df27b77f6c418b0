import { formatCount, isWorkingSet, type Routine, type RoutineBlock } from '@tracker/core';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCatalog } from '../../data/hooks';
import { Button, IconButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { MenuSheet } from '../../ui/sheets/menu-sheet';
import { Text } from '../../ui/text';
import { useRoutineDescription } from './use-routine-description';
import { useRoutineCommands } from './use-routines';

const MAX_LISTED_EXERCISES = 6;

function ExerciseLine({ block }: { block: RoutineBlock }): ReactNode {
  const { name } = useCatalog().getExercise(block.exerciseId);
  return (
    <Row gap={8}>
      <Text variant="tableValue" color="textSecondary" style={{ minWidth: 26 }}>
        {block.sets.filter(isWorkingSet).length} ×
      </Text>
      <Text fill>{name}</Text>
      {block.supersetGroup !== null && (
        <Text variant="caption" color="textTertiary">
          Superset {block.supersetGroup}
        </Text>
      )}
    </Row>
  );
}

export function RoutineCard({ routine }: { routine: Routine }): ReactNode {
  const { startRoutine, duplicateRoutine, deleteRoutine } = useRoutineCommands();
  const description = useRoutineDescription(routine);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const editRoutine = (): void => router.push(`/routine/${routine.id}`);
  const unlistedCount = routine.blocks.length - MAX_LISTED_EXERCISES;

  return (
    <Card gap={12}>
      <Row gap={8} style={{ marginRight: -8 }}>
        <Column fill>
          <Text role="heading" variant="title2">
            {routine.name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        </Column>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={`Options for ${routine.name}`}
          onPress={() => setOpenSheet('menu')}
        />
      </Row>
      <Column gap={6}>
        {routine.blocks.slice(0, MAX_LISTED_EXERCISES).map((block, index) => (
          <ExerciseLine key={index} block={block} />
        ))}
        {unlistedCount > 0 && (
          <Text variant="footnote" color="textTertiary">
            and {formatCount(unlistedCount, 'more exercise')}
          </Text>
        )}
      </Column>
      <Row gap={8} wrap>
        <Button
          fill
          size="medium"
          label="Start"
          spokenLabel={`Start ${routine.name}`}
          onPress={() => startRoutine(routine)}
        />
        <Button
          size="medium"
          variant="secondary"
          icon={Pencil}
          label="Edit"
          spokenLabel={`Edit ${routine.name}`}
          onPress={editRoutine}
        />
      </Row>
      {openSheet === 'menu' && (
        <MenuSheet
          title={routine.name}
          onClose={closeSheet}
          items={[
            { icon: Copy, title: 'Duplicate routine', onPress: () => duplicateRoutine(routine) },
            {
              icon: Trash,
              title: 'Delete routine',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${routine.name}?`}
          message="The routine is removed from all your devices. Workouts you did with it stay in History."
          confirmLabel="Delete routine"
          cancelLabel="Keep routine"
          onConfirm={() => deleteRoutine(routine)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
