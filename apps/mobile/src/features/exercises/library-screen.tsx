import type { Exercise } from '@tracker/core';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useMemo, useState, type ReactNode } from 'react';
import { useCatalog } from '../../data/hooks';
import { IconButton, TextButton } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { ArchiveSheet } from './archive-sheet';
import { openExerciseForm } from './form/form-request';
import { ExerciseList } from './list/exercise-list';
import { useExerciseSearch } from './list/use-exercise-search';

function openExercise({ id }: Exercise): void {
  router.push(`/exercise/${id}`);
}

export function LibraryScreen(): ReactNode {
  const catalog = useCatalog();
  const search = useExerciseSearch();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const exercises = useMemo(() => catalog.exercises.filter((exercise) => !exercise.isArchived), [catalog]);
  const archivedExercises = catalog.exercises.filter((exercise) => exercise.isArchived);
  const startCreating = (): void =>
    openExerciseForm({ fields: search.suggestedFields, onDone: openExercise });

  const header = (
    <ScreenHeader title="Exercises">
      {archivedExercises.length > 0 && (
        <IconButton
          icon={Archive}
          iconSize={20}
          label="Archived exercises"
          onPress={() => setIsArchiveOpen(true)}
        />
      )}
      <TextButton label="Create" onPress={startCreating} />
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <ExerciseList exercises={exercises} search={search} onPress={openExercise} onCreate={startCreating} />
      {isArchiveOpen && (
        <ArchiveSheet exercises={archivedExercises} onClose={() => setIsArchiveOpen(false)} />
      )}
    </Screen>
  );
}
