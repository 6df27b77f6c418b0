import {
  canMapExercise,
  EQUIPMENT_LABELS,
  formatCount,
  TRACKING_LABELS,
  type UnmatchedExercise,
} from '@tracker/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow, Section } from '../../ui/list';
import { MenuSheet, type MenuItem } from '../../ui/sheets/menu-sheet';
import { Text } from '../../ui/text';
import { openExercisePicker } from '../exercises/picker-request';
import { ShowMoreButton } from './show-more-button';

const FIRST_PAGE_SIZE = 6;

interface UnmatchedExercisesProps {
  exercises: readonly UnmatchedExercise[];
  onMap: (key: string, exerciseId: string | null) => void;
}

export function UnmatchedExercises({ exercises, onMap }: UnmatchedExercisesProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const [menuExercise, setMenuExercise] = useState<UnmatchedExercise | null>(null);

  function pickMatch({ key, customExercise }: UnmatchedExercise): void {
    openExercisePicker({
      title: `Match ${customExercise.name}`,
      isMultiple: false,
      isAllowed: (exercise) => canMapExercise(customExercise, exercise),
      onSelect: ({ exerciseIds: [exerciseId = null] }) => onMap(key, exerciseId),
    });
  }

  function listMenuItems(exercise: UnmatchedExercise): MenuItem[] {
    const { equipment, tracking } = exercise.customExercise;
    return [
      { icon: Search, title: 'Match another exercise', onPress: () => pickMatch(exercise) },
      {
        icon: Plus,
        title: 'Keep as a custom exercise',
        subtitle: `${EQUIPMENT_LABELS[equipment]} · ${TRACKING_LABELS[tracking]}`,
        onPress: () => onMap(exercise.key, null),
      },
    ];
  }

  function renderRow(exercise: UnmatchedExercise): ReactNode {
    const { key, setCount, customExercise, mappedExercise } = exercise;
    const destination = mappedExercise ? `Matched to ${mappedExercise.name}` : 'New custom exercise';
    return (
      <ListRow
        key={key}
        title={customExercise.name}
        subtitle={`${formatCount(setCount, 'set')} · ${destination}`}
        titleAccessory={mappedExercise && <Icon icon={Check} size={16} color="accent" />}
        trailing={
          <Text variant="bodyStrong" color={mappedExercise ? 'textSecondary' : 'accent'}>
            {mappedExercise ? 'Change' : 'Match'}
          </Text>
        }
        onPress={() => (mappedExercise ? setMenuExercise(exercise) : pickMatch(exercise))}
      />
    );
  }

  return (
    <Section title={`${formatCount(exercises.length, 'exercise')} we don’t recognize`}>
      <Text variant="footnote" color="textSecondary">
        Each is kept as a custom exercise with its own records, unless you match it to one in the library.
      </Text>
      <ListCard>
        {exercises.slice(0, visibleCount).map(renderRow)}
        {visibleCount < exercises.length && (
          <ShowMoreButton
            totalCount={exercises.length}
            visibleCount={visibleCount}
            onChange={setVisibleCount}
          />
        )}
      </ListCard>
      {menuExercise && (
        <MenuSheet
          title={menuExercise.customExercise.name}
          items={listMenuItems(menuExercise)}
          onClose={() => setMenuExercise(null)}
        />
      )}
    </Section>
  );
}
