import {
  formatCount,
  formatDuration,
  getPlannedKg,
  getSuggestedKg,
  isPlannable,
  type ExerciseEdit,
  type LoadContext,
  type PlannedExercise,
} from '@tracker/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useLoadContext } from '../../data/hooks';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Pressable } from '../../ui/pressable';
import { MenuSheet, type MenuItem } from '../../ui/sheets/menu-sheet';
import { Text } from '../../ui/text';
import { openExercisePicker } from '../exercises/picker-request';
import { LoadSheet } from './load-sheet';
import { formatPlannedWeight, needsStartingLoad, PlannedLoad } from './planned-load';

function describeSets({ sets, restSec }: PlannedExercise): string {
  const { reps, rpe } = sets[0] ?? { reps: 0, rpe: 0 };
  return `${sets.length} × ${reps} · RPE ${rpe}${restSec > 0 ? ` · rest ${formatDuration(restSec)}` : ''}`;
}

function getReason(planned: PlannedExercise, context: LoadContext): string {
  if (planned.chosenKg === undefined) return planned.reason;
  if (planned.needsLoad) return 'The starting weight you chose.';
  return `You chose it; the suggestion was ${formatPlannedWeight(getSuggestedKg(planned), context)} ${context.unit}.`;
}

function ExerciseDetails({
  planned,
  context,
}: {
  planned: PlannedExercise;
  context: LoadContext;
}): ReactNode {
  const { usualKg, warmupSets } = planned;
  return (
    <Row gap={12} align="flex-start" style={{ paddingVertical: 14 }}>
      <Column style={{ paddingTop: 6 }}>
        <LoadGlyph kg={getPlannedKg(planned)} context={context} width={50} />
      </Column>
      <Column gap={6} fill>
        <Row gap={8} align="flex-start">
          <Column fill style={{ paddingTop: 2 }}>
            <Text variant="title3">{context.exercise.name}</Text>
            <Text variant="footnote" color="textSecondary">
              {describeSets(planned)}
            </Text>
          </Column>
          <Column align="flex-end">
            <PlannedLoad planned={planned} context={context} variant="title1" />
            {(usualKg !== null || warmupSets.length > 0) && (
              <Text variant="caption" color="textTertiary">
                {usualKg === null
                  ? formatCount(warmupSets.length, 'warm-up')
                  : `usually ${formatPlannedWeight(usualKg, context)}`}
              </Text>
            )}
          </Column>
        </Row>
        <Row gap={12} align="flex-end">
          <Text variant="caption" color="textSecondary" fill>
            <Text variant="captionStrong" color="accent">
              Why this load{' '}
            </Text>{' '}
            {getReason(planned, context)}
          </Text>
          <Icon icon={Ellipsis} size={18} color="textTertiary" />
        </Row>
      </Column>
    </Row>
  );
}

interface PlannedExerciseRowProps {
  planned: PlannedExercise;
  /** The exercises of the whole plan, which a swap cannot repeat. */
  plannedIds: readonly string[];
  edit: ExerciseEdit | undefined;
  onEdit: (edit: ExerciseEdit | undefined) => void;
}

export function PlannedExerciseRow({
  planned,
  plannedIds,
  edit,
  onEdit,
}: PlannedExerciseRowProps): ReactNode {
  const context = useLoadContext(planned.exerciseId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'load' | null>(null);
  const { name } = context.exercise;

  function swapExercise(): void {
    openExercisePicker({
      title: 'Swap exercise',
      isMultiple: false,
      isAllowed: (exercise) => isPlannable(exercise) && !plannedIds.includes(exercise.id),
      onSelect: ({ exerciseIds: [replacementId] }) => onEdit({ replacementId }),
    });
  }

  function saveLoad(kg: number): void {
    const isSuggestion = !planned.needsLoad && kg === getSuggestedKg(planned);
    onEdit({ ...edit, chosenKg: isSuggestion ? undefined : kg });
  }

  const menuItems: MenuItem[] = [
    {
      title: needsStartingLoad(planned) ? 'Set a weight' : 'Change weight',
      icon: Weight,
      onPress: () => setOpenSheet('load'),
    },
    { title: 'Swap exercise', icon: ArrowLeftRight, onPress: swapExercise },
    ...(edit ? [{ title: 'Undo my changes', icon: Undo2, onPress: () => onEdit(undefined) }] : []),
  ];
  return (
    <>
      <Pressable
        accessibilityHint="Change the weight or swap the exercise"
        onPress={() => setOpenSheet('menu')}
      >
        <ExerciseDetails planned={planned} context={context} />
      </Pressable>
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          subtitle="Changes apply to today’s workout"
          items={menuItems}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'load' && (
        <LoadSheet planned={planned} context={context} onSave={saveLoad} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
