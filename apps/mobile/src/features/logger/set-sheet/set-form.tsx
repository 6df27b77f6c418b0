import {
  convertToKg,
  getPreferredBar,
  isBlankSet,
  isLogged,
  isPlateLoaded,
  type LoadContext,
  type SetEntry,
  type SetType,
  type TrackingType,
} from '@tracker/core';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { ErrorText } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { BUTTON_HEIGHT, RADII } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import type { EditorMode } from '../session-editor';
import { hasField, type SetField } from '../set-fields';
import type { ExerciseProgress } from '../use-exercise-progress';
import { BarBuilder } from './bar-builder';
import { RecordHint } from './record-hint';
import { RepsStepper, RpeStepper, WeightStepper } from './set-controls';
import { SetOptions, SetTypeToggle } from './set-type-controls';
import { TimeEditor } from './time-editor';
import { useSetDraft, type DraftValues } from './use-set-draft';
import { WeightEditor } from './weight-editor';

const INCOMPLETE_ERRORS: Record<TrackingType, string> = {
  weightReps: 'Enter your reps.',
  bodyweight: 'Enter your reps.',
  assisted: 'Enter your reps.',
  duration: 'Enter a time.',
  distanceDuration: 'Enter a distance or a time.',
};

export interface SetFormProps {
  /** The values that the form starts with. */
  set: SetEntry;
  context: LoadContext;
  progress: ExerciseProgress;
  mode: EditorMode;
  /** The field that gets the keyboard. The weight of a bar gets the plates instead. */
  initialField: SetField;
  /** Exposes the current values, or null while a field is invalid. */
  valuesRef: Ref<DraftValues | null>;
  onSave: (values: DraftValues) => void;
  onLog: (values: DraftValues) => void;
  onDelete: () => void;
}

export function SetForm({
  set,
  context,
  progress,
  mode,
  initialField,
  valuesRef,
  onSave,
  onLog,
  onDelete,
}: SetFormProps): ReactNode {
  const styles = useStyles();
  const usesBar = isPlateLoaded(context.exercise);
  const hasReps = hasField(context.exercise, 'reps');
  const hasDistance = hasField(context.exercise, 'distance');
  const isLoggable = mode === 'active' && !isLogged(set);
  const startsFromEmptyBar = usesBar && set.kg === 0 && !isLogged(set);
  const draft = useSetDraft(
    startsFromEmptyBar ? { ...set, kg: convertToKg(getPreferredBar(context), context.unit) } : set,
    context,
  );
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  useImperativeHandle<DraftValues | null, DraftValues | null>(valuesRef, () =>
    draft.error === null ? draft.values : null,
  );

  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A blank set is an oversight, unless it is marked as a failure or its 0 reps are deliberate.
  const isMissedAttempt =
    draft.values.type === 'failure' || (usesBar && (draft.hasEnteredReps || isLogged(set)));
  const isIncomplete = mode !== 'routine' && !isMissedAttempt && isBlankSet(draft.values);
  const incompleteError = hasSubmitted && isIncomplete ? INCOMPLETE_ERRORS[context.exercise.tracking] : null;

  function submitValues(): void {
    if (isIncomplete) setHasSubmitted(true);
    else if (isLoggable) onLog(draft.values);
    else onSave(draft.values);
  }

  function changeType(type: SetType): void {
    draft.changeValues({ type });
    setAreOptionsOpen(false);
  }

  function renderEditor(): ReactNode {
    if (!hasReps) {
      return (
        <TimeEditor
          draft={draft}
          hasDistance={hasDistance}
          hasStopwatch={isLoggable}
          initialField={initialField}
        />
      );
    }
    const hint = mode === 'active' && <RecordHint set={draft.values} context={context} progress={progress} />;
    if (usesBar) return <BarBuilder draft={draft} context={context} hint={hint} />;
    return <WeightEditor draft={draft} context={context} hint={hint} autoFocus={initialField === 'weight'} />;
  }

  return (
    <Column gap={8}>
      {renderEditor()}
      <ErrorText message={draft.error ?? incompleteError} />
      {areOptionsOpen && <SetOptions type={draft.values.type} onChange={changeType} onDelete={onDelete} />}
      <Row gap={8} style={areOptionsOpen && styles.hidden}>
        {hasReps && <RepsStepper draft={draft} autoFocus={initialField === 'reps'} />}
        {hasDistance && (
          <WeightStepper draft={draft} unit={context.unit} autoFocus={initialField === 'weight'} />
        )}
        {mode !== 'routine' && <RpeStepper draft={draft} targetRpe={set.targetRpe} />}
      </Row>
      <Row gap={8} wrap>
        <SetTypeToggle type={draft.values.type} onChange={changeType} />
        <Pressable
          aria-label="Set options"
          aria-expanded={areOptionsOpen}
          onPress={() => setAreOptionsOpen(!areOptionsOpen)}
          style={styles.optionsButton}
        >
          <Icon icon={Ellipsis} color={areOptionsOpen ? 'accent' : 'textPrimary'} />
        </Pressable>
        <Button
          fill
          icon={Check}
          label={isLoggable ? 'Log set' : 'Save set'}
          isDisabled={draft.error !== null}
          onPress={submitValues}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  hidden: { display: 'none' },
  optionsButton: {
    width: 48,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceRaised,
  },
}));
