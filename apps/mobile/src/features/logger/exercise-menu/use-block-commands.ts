import {
  appendDropSet,
  getExerciseSettingsId,
  isLogged,
  joinSuperset,
  leaveSuperset,
  reassignBlock,
  removeBlock,
  replacePendingWarmups,
  roundConvertedLoads,
  updateBlock,
  type ExerciseBlock,
  type ExerciseSettings,
  type LoadContext,
  type WarmupSet,
  type WeightUnit,
} from '@tracker/core';
import { useDocumentStore } from '../../../data/hooks';
import { getLoadContext } from '../../../data/store/selectors';
import { useServices } from '../../../platform/services-context';
import { attemptSave } from '../../../ui/toast';
import { openExercisePicker } from '../../exercises/picker-request';
import { swapExercise } from '../add-exercises';
import { isPerformedSet, type SessionEditor } from '../session-editor';
import { hasSameFields } from '../set-fields';

export interface BlockCommands {
  addWarmups: (warmups: readonly WarmupSet[]) => void;
  addDropSet: () => void;
  pickReplacement: () => void;
  joinSuperset: (partnerId: string) => void;
  leaveSuperset: () => void;
  /** Also becomes the exercise's rest in later sessions. */
  changeRest: (restSec: number) => void;
  changeUnit: (unit: WeightUnit | null) => void;
  removeExercise: () => void;
}

export function useBlockCommands(
  block: ExerciseBlock,
  context: LoadContext,
  editor: SessionEditor,
): BlockCommands {
  const documents = useDocumentStore();
  const { createId } = useServices();
  const { id, exerciseId } = block;

  function changeBlock(update: (current: ExerciseBlock) => ExerciseBlock): void {
    editor.updateSession((session) => updateBlock(session, id, update));
  }

  function saveSettings(changes: Partial<ExerciseSettings>): void {
    const settings = documents.getBody('exerciseSettings', getExerciseSettingsId(exerciseId));
    attemptSave(() =>
      documents.saveBody('exerciseSettings', {
        exerciseId,
        unit: null,
        restSec: null,
        ...settings,
        ...changes,
      }),
    );
  }

  return {
    addWarmups: (warmups) => changeBlock((current) => replacePendingWarmups(current, warmups, createId)),
    addDropSet: () => changeBlock((current) => appendDropSet(current, createId(), context)),
    joinSuperset: (partnerId) => editor.updateSession((session) => joinSuperset(session, id, partnerId)),
    leaveSuperset: () => editor.updateSession((session) => leaveSuperset(session, id)),
    removeExercise: () => editor.updateSession((session) => removeBlock(session, id)),
    changeUnit(unit) {
      saveSettings({ unit });
      // The sets of a past session were performed, so their weights stay exact.
      if (editor.mode === 'past') return;
      changeBlock((current) => roundConvertedLoads(current, getLoadContext(documents, exerciseId)));
    },
    changeRest(restSec) {
      changeBlock((current) => ({ ...current, restSec }));
      saveSettings({ restSec });
    },
    pickReplacement() {
      // With no set left to perform, a swap corrects which exercise the logged sets belong to.
      const isCorrection =
        editor.mode === 'past'
          ? block.sets.some((set) => isPerformedSet(set, editor.mode))
          : block.sets.length > 0 && block.sets.every(isLogged);
      openExercisePicker({
        title: 'Swap exercise',
        isMultiple: false,
        similarTo: context.exercise,
        isAllowed: (exercise) =>
          exercise.id !== exerciseId && (!isCorrection || hasSameFields(exercise, context.exercise)),
        onSelect: ({ exerciseIds: [newExerciseId = exerciseId] }) =>
          editor.updateSession((session) =>
            isCorrection
              ? reassignBlock(session, id, newExerciseId)
              : swapExercise(session, block, newExerciseId, documents, createId),
          ),
      });
    },
  };
}
