import {
  createExercise,
  editCustomExercise,
  findExerciseByName,
  formatWeight,
  getCompatibleTrackingTypes,
  getDefaultTracking,
  getExerciseNameError,
  isLogged,
  isPlateLoaded,
  parseSpecialBarWeight,
  type Exercise,
  type SetValues,
  type TrackingType,
  type WeightUnit,
} from '@tracker/core';
import { useState } from 'react';
import { useActiveSession, useCatalog, useHistory, useLoadContext } from '../../../data/hooks';
import { useServices } from '../../../platform/services-context';

export interface ExerciseDraft extends Omit<Exercise, 'barKg'> {
  /** Empty for the default bar. */
  barWeightText: string;
}

export interface ExerciseForm {
  draft: ExerciseDraft;
  unit: WeightUnit;
  isNew: boolean;
  isEdited: boolean;
  /** Empty until `validateExercise` has failed once. */
  errors: { name?: string | null; barWeight?: string };
  /** The exercise that already has the name typed for a new one. */
  duplicate: Exercise | null;
  trackingTypes: TrackingType[];
  hasLoggedSets: boolean;
  updateDraft: (changes: Partial<ExerciseDraft>) => void;
  /** Returns the exercise, or shows the errors and returns null. */
  validateExercise: () => Exercise | null;
}

/** Includes the sets of the workout in progress. */
function useLoggedSets(exerciseId: string): SetValues[] {
  const performances = useHistory().getPerformances(exerciseId);
  const activeBlocks = useActiveSession((state) => state.session?.blocks) ?? [];
  return [
    ...performances.flatMap(({ sets }) => sets),
    ...activeBlocks.flatMap((block) => (block.exerciseId === exerciseId ? block.sets.filter(isLogged) : [])),
  ];
}

export function useExerciseForm(fields: Partial<Exercise>): ExerciseForm {
  const { createId } = useServices();
  const { exercises } = useCatalog();
  const [initial] = useState(() => createExercise({ id: createId(), name: '', ...fields, custom: true }));
  const [changes, setChanges] = useState<Partial<ExerciseDraft>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const { unit } = useLoadContext(initial.id);
  const loggedSets = useLoggedSets(initial.id);

  const isNew = fields.id === undefined;
  const savedName = isNew ? '' : initial.name;
  const initialBarText = initial.barKg === null ? '' : formatWeight(initial.barKg, unit);
  const draft: ExerciseDraft = {
    ...initial,
    barWeightText: initialBarText,
    // The tracking type of a new exercise follows its equipment until the user chooses one.
    tracking: fields.tracking ?? getDefaultTracking(changes.equipment ?? initial.equipment),
    ...changes,
  };

  function parseBarKg(): { value?: number | null; error?: string } {
    if (!isPlateLoaded(draft) || draft.barWeightText.trim() === '') return { value: null };
    // The displayed weight is rounded, so the saved value stands until the user edits it.
    if (draft.barWeightText === initialBarText) return { value: initial.barKg };
    return parseSpecialBarWeight(draft.barWeightText, unit);
  }

  const nameError = getExerciseNameError(draft.name, savedName, exercises);
  const barKg = parseBarKg();
  return {
    draft,
    unit,
    isNew,
    isEdited: Object.keys(changes).length > 0,
    errors: showsErrors ? { name: nameError, barWeight: barKg.error } : {},
    duplicate: isNew && showsErrors ? findExerciseByName(exercises, draft.name) : null,
    trackingTypes: getCompatibleTrackingTypes(initial.tracking, loggedSets),
    hasLoggedSets: loggedSets.length > 0,
    updateDraft: (nextChanges) => setChanges((current) => ({ ...current, ...nextChanges })),
    validateExercise() {
      const isValid = nameError === null && barKg.error === undefined;
      setShowsErrors(!isValid);
      if (!isValid) return null;
      return editCustomExercise({ ...initial, name: savedName }, { ...draft, barKg: barKg.value ?? null });
    },
  };
}
