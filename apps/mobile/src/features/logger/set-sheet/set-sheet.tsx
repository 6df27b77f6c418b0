import {
  convertToKg,
  findPreviousSet,
  formatSet,
  getPreferredBar,
  getSetNumber,
  isLogged,
  isPlateLoaded,
  isWorkingSet,
  updateSet,
  type LoadContext,
  type SetLocation,
  type SetValues,
} from '@tracker/core';
import Check from 'lucide-react-native/icons/check';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ErrorText } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheets/sheet';
import type { SessionEditor } from '../session-editor';
import { getTarget } from '../set-labels';
import type { ExerciseProgress } from '../use-exercise-progress';
import { BarBuilder } from './bar-builder';
import { RecordHint } from './record-hint';
import { RepsStepper, RpeStepper, WarmupToggle } from './set-controls';
import { useSetDraft, type DraftValues } from './use-set-draft';
import { WeightStepper } from './weight-input';

interface SetSheetProps {
  location: SetLocation;
  context: LoadContext;
  progress: ExerciseProgress;
  editor: SessionEditor;
  onClose: () => void;
}

function describeSet(
  location: SetLocation,
  { exercise, unit }: LoadContext,
  previousSets: readonly SetValues[],
): string {
  const { block, set } = location;
  const name = isWorkingSet(set)
    ? `Set ${getSetNumber(location)} of ${block.sets.filter(isWorkingSet).length}`
    : `Warm-up ${getSetNumber(location)}`;
  const target = getTarget(set);
  const reference = target ?? findPreviousSet(location, previousSets);
  if (!reference) return name;
  return `${name} · ${target ? 'target' : 'previous'} ${formatSet(reference, exercise.tracking, unit, { showUnit: true })}`;
}

interface SetFormProps extends Pick<SetSheetProps, 'location' | 'context' | 'progress'> {
  /** Exposes the current values, or null while a field is invalid. */
  valuesRef: Ref<DraftValues | null>;
  onSubmit: (values: DraftValues) => void;
}

function SetForm({ location: { set }, context, progress, valuesRef, onSubmit }: SetFormProps): ReactNode {
  const usesBar = isPlateLoaded(context.exercise);
  const startsFromEmptyBar = usesBar && set.kg === 0 && !isLogged(set);
  const draft = useSetDraft(
    startsFromEmptyBar ? { ...set, kg: convertToKg(getPreferredBar(context), context.unit) } : set,
    context,
  );
  useImperativeHandle<DraftValues | null, DraftValues | null>(valuesRef, () =>
    draft.error === null ? draft.values : null,
  );
  const hint = <RecordHint set={draft.values} context={context} progress={progress} />;
  return (
    <Column gap={8}>
      {usesBar ? (
        <BarBuilder draft={draft} context={context} hint={hint} />
      ) : (
        <WeightStepper draft={draft} context={context} hint={hint} />
      )}
      <ErrorText message={draft.error} />
      <Row gap={8}>
        <RepsStepper draft={draft} />
        <RpeStepper draft={draft} targetRpe={set.targetRpe} />
      </Row>
      <Row gap={8} wrap>
        <WarmupToggle draft={draft} />
        <Button
          fill
          icon={Check}
          label={isLogged(set) ? 'Save set' : 'Log set'}
          isDisabled={draft.error !== null}
          onPress={() => onSubmit(draft.values)}
        />
      </Row>
    </Column>
  );
}

/** Edits one set. Closing the sheet keeps valid changes without logging the set. */
export function SetSheet({ location, context, progress, editor, onClose }: SetSheetProps): ReactNode {
  const { set } = location;
  const valuesRef = useRef<DraftValues | null>(null);

  function saveAndClose(values: DraftValues | null): void {
    if (values) editor.updateSession((session) => updateSet(session, set.id, values));
    onClose();
  }

  function logAndClose(values: DraftValues): void {
    editor.logSet(set.id, values);
    onClose();
  }

  return (
    <Sheet
      title={context.exercise.name}
      subtitle={describeSet(location, context, progress.previousSets)}
      onClose={() => saveAndClose(valuesRef.current)}
    >
      <SetForm
        location={location}
        context={context}
        progress={progress}
        valuesRef={valuesRef}
        onSubmit={isLogged(set) ? saveAndClose : logAndClose}
      />
    </Sheet>
  );
}
