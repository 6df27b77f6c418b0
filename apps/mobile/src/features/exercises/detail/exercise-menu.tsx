import type { Exercise } from '@tracker/core';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useDocumentStore } from '../../../data/hooks';
import { IconButton } from '../../../ui/button';
import { MenuSheet, type MenuItem } from '../../../ui/sheets/menu-sheet';
import { setExerciseArchived } from '../archive-exercise';
import { openExerciseForm } from '../form/form-request';

function openVariationForm(original: Exercise): void {
  const { name, pattern, equipment, tracking, primaryMuscles, secondaryMuscles, liftsBodyweight, barKg } =
    original;
  openExerciseForm({
    fields: {
      name: `${name} variation`,
      pattern,
      equipment,
      tracking,
      primaryMuscles,
      secondaryMuscles,
      liftsBodyweight,
      barKg,
    },
    onDone: ({ id }) => router.push(`/exercise/${id}`),
  });
}

export function ExerciseMenu({ exercise }: { exercise: Exercise }): ReactNode {
  const documents = useDocumentStore();
  const [isOpen, setIsOpen] = useState(false);
  const editItem: MenuItem = {
    title: 'Edit exercise',
    icon: Pencil,
    onPress: () => openExerciseForm({ fields: exercise }),
  };
  const archiveItem: MenuItem = {
    title: exercise.isArchived ? 'Restore exercise' : 'Archive exercise',
    subtitle: exercise.isArchived
      ? 'Shows it in your lists again'
      : 'Hides it from your lists and keeps its history',
    icon: Archive,
    onPress: () => setExerciseArchived(documents, exercise.id, !exercise.isArchived),
  };
  const variationItem: MenuItem = {
    title: 'Create a variation',
    subtitle: 'Your own copy, with separate records',
    icon: CopyPlus,
    onPress: () => openVariationForm(exercise),
  };
  return (
    <>
      <IconButton icon={Ellipsis} label="Exercise options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={exercise.name}
          items={exercise.custom ? [editItem, variationItem, archiveItem] : [variationItem]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
