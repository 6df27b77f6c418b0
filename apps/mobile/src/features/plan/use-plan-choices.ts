import type { ExerciseEdit } from '@tracker/core';
import { useStore } from 'zustand';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { attemptSave } from '../../ui/toast';
import { NO_CHOICES, usePlanStore, type PlanChoices } from './plan-store';

interface PlanChoicesControl {
  choices: PlanChoices;
  updateChoices: (changes: Partial<PlanChoices>) => void;
  /** An undefined `edit` restores the generated exercise. */
  editExercise: (generatedId: string, edit: ExerciseEdit | undefined) => void;
}

/** The choices last until the day ends or a generated session is completed. */
export function usePlanChoices(): PlanChoicesControl {
  const planStore = usePlanStore();
  const lastSessionId = useHistory().sessions.findLast(({ dayType }) => dayType !== 'none')?.id ?? '';
  const choicesKey = `${useToday()}:${lastSessionId}`;
  const choices = useStore(planStore, (state) =>
    state.choicesKey === choicesKey ? state.choices : NO_CHOICES,
  );

  function updateChoices(changes: Partial<PlanChoices>): void {
    attemptSave(() => planStore.setState({ choicesKey, choices: { ...choices, ...changes } }));
  }

  function editExercise(generatedId: string, edit: ExerciseEdit | undefined): void {
    updateChoices({ exerciseEdits: { ...choices.exerciseEdits, [generatedId]: edit } });
  }

  return { choices, updateChoices, editExercise };
}
