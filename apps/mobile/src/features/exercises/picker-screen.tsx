import { EMPTY_EXERCISE_FILTER, formatCount, type Exercise } from '@tracker/core';
import { Redirect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useCatalog } from '../../data/hooks';
import { Button, TextButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Row } from '../../ui/layout';
import { Screen, ScreenHeader } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { openExerciseForm } from './form/form-request';
import { ExerciseList } from './list/exercise-list';
import { useExerciseSearch } from './list/use-exercise-search';
import { usePickerRequest, type PickerRequest } from './picker-request';
import { toggleValue } from './toggle-value';

function Picker({ request }: { request: PickerRequest }): ReactNode {
  const catalog = useCatalog();
  const search = useExerciseSearch();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const exercises = useMemo(
    () =>
      catalog.exercises.filter((exercise) => !exercise.isArchived && request.isAllowed?.(exercise) !== false),
    [catalog, request],
  );

  function submitSelection(exerciseIds: string[], isSuperset = false): void {
    goBack();
    request.onSelect({ exerciseIds, isSuperset });
  }

  function toggleExercise({ id }: Exercise): void {
    if (request.isMultiple) setSelectedIds((current) => toggleValue(current, id));
    else submitSelection([id]);
  }

  function selectCreatedExercise(exercise: Exercise): void {
    if (request.isAllowed?.(exercise) === false) {
      showToast(`${exercise.name} is in your exercises, but can’t be used here.`);
    } else if (request.isMultiple) {
      setSelectedIds((current) => [...new Set([...current, exercise.id])]);
      search.setQuery(exercise.name);
      search.updateFilter(EMPTY_EXERCISE_FILTER);
    } else {
      submitSelection([exercise.id]);
    }
  }

  const startCreating = (): void =>
    openExerciseForm({ fields: search.suggestedFields, onDone: selectCreatedExercise });

  const header = (
    <ScreenHeader title={request.title} backIcon={X} backLabel="Close">
      <TextButton label="Create" onPress={startCreating} />
    </ScreenHeader>
  );
  const footer = selectedIds.length > 0 && (
    <Row gap={8} wrap>
      {selectedIds.length > 1 && (
        <Button
          fill
          label="As superset"
          variant="secondary"
          onPress={() => submitSelection(selectedIds, true)}
        />
      )}
      <Button
        fill
        label={`Add ${formatCount(selectedIds.length, 'exercise')}`}
        onPress={() => submitSelection(selectedIds)}
      />
    </Row>
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ExerciseList
        exercises={exercises}
        search={search}
        similarTo={request.similarTo}
        selectedIds={selectedIds}
        onPress={toggleExercise}
        onCreate={startCreating}
      />
    </Screen>
  );
}

export function PickerScreen(): ReactNode {
  const request = usePickerRequest();
  return request ? <Picker request={request} /> : <Redirect href="/" />;
}
