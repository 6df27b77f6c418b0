import {
  EQUIPMENT_LABELS,
  equipmentSchema,
  MAX_NAME_LENGTH,
  PATTERN_LABELS,
  patternSchema,
  type Exercise,
} from '@tracker/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDocumentStore } from '../../../data/hooks';
import { ErrorText } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { goBack } from '../../../ui/go-back';
import { Screen, ScreenHeader } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { attemptSave } from '../../../ui/toast';
import { useLeaveGuard } from '../../../ui/use-leave-guard';
import { setExerciseArchived } from '../archive-exercise';
import { ChipGroup } from '../chip-group';
import { useExerciseFormRequest, type ExerciseFormRequest } from './form-request';
import { MuscleFields } from './muscle-fields';
import { TrackingFields } from './tracking-fields';
import { useExerciseForm } from './use-exercise-form';

function Form({ request }: { request: ExerciseFormRequest }): ReactNode {
  const documents = useDocumentStore();
  const form = useExerciseForm(request.fields);
  const { leaveScreen, leaveSheet } = useLeaveGuard(form.isEdited);
  const { draft, duplicate, updateDraft } = form;

  function closeForm(exercise: Exercise): void {
    leaveScreen(() => {
      goBack();
      request.onDone?.(exercise);
    });
  }

  function saveExercise(): void {
    Keyboard.dismiss();
    const exercise = form.validateExercise();
    if (exercise && attemptSave(() => documents.saveBody('exercise', exercise))) closeForm(exercise);
  }

  function chooseExisting(exercise: Exercise): void {
    if (!exercise.isArchived || setExerciseArchived(documents, exercise.id, false)) closeForm(exercise);
  }

  const footer = (
    <>
      <ErrorText
        message={Object.values(form.errors).some(Boolean) ? 'Check the fields marked above.' : null}
      />
      {duplicate && (
        <Button
          label={duplicate.isArchived ? 'Restore the archived exercise' : 'Use the existing exercise'}
          variant="secondary"
          onPress={() => chooseExisting(duplicate)}
        />
      )}
      <Button label="Save exercise" onPress={saveExercise} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={form.isNew ? 'New exercise' : 'Edit exercise'} />}
      footer={footer}
      gap={20}
    >
      <TextField
        label="Exercise name"
        placeholder="Zottman curl"
        autoFocus={draft.name === ''}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={draft.name}
        error={form.errors.name}
        onChangeText={(name) => updateDraft({ name })}
      />
      <ChipGroup
        title="Equipment"
        values={equipmentSchema.options}
        labels={EQUIPMENT_LABELS}
        selection={draft.equipment}
        onPress={(equipment) => updateDraft({ equipment })}
      />
      <TrackingFields form={form} />
      <ChipGroup
        title="Movement"
        values={patternSchema.options}
        labels={PATTERN_LABELS}
        selection={draft.pattern}
        onPress={(pattern) => updateDraft({ pattern })}
      />
      <MuscleFields form={form} />
      {leaveSheet}
    </Screen>
  );
}

export function ExerciseFormScreen(): ReactNode {
  const request = useExerciseFormRequest();
  return request ? <Form request={request} /> : <Redirect href="/exercises" />;
}
