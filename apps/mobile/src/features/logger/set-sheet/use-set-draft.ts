import {
  convertToKg,
  formatWeight,
  getDisplayWeight,
  getLoadIncrement,
  parseLoad,
  parseReps,
  parseSetDistance,
  roundToDecimals,
  type LoadContext,
  type ParsedNumber,
  type SetEntry,
} from '@tracker/core';
import { useState } from 'react';
import { useNumberField, type NumberField } from '../../../ui/number-input';
import type { StepDirection } from '../../../ui/stepper';
import { useDurationFields } from './use-duration-fields';

export type DraftValues = Pick<SetEntry, 'type' | 'kg' | 'reps' | 'rpe' | 'durationSec' | 'distanceM'>;

export interface SetDraft {
  values: DraftValues;
  weightField: NumberField;
  repsField: NumberField;
  minutesField: NumberField;
  secondsField: NumberField;
  distanceField: NumberField;
  error: string | null;
  /** True after the user typed or stepped the reps. */
  hasEnteredReps: boolean;
  /** Changes values from a control other than the text fields. */
  changeValues: (changes: Partial<DraftValues>) => void;
  /** Changes the weight by one increment of the exercise's equipment. */
  stepWeight: (direction: StepDirection) => void;
}

/** Each value keeps its stored precision until the user changes it. */
export function useSetDraft(set: SetEntry, { exercise, unit }: LoadContext): SetDraft {
  const { type, kg, reps, rpe, durationSec, distanceM } = set;
  const [enteredValues, setEnteredValues] = useState<Partial<DraftValues>>({});
  const values: DraftValues = { type, kg, reps, rpe, durationSec, distanceM, ...enteredValues };
  const mergeValues = (changes: Partial<DraftValues>): void =>
    setEnteredValues((current) => ({ ...current, ...changes }));

  const isWeightOptional = exercise.tracking !== 'weightReps';
  const parseWeight = (text: string): ParsedNumber =>
    parseLoad(isWeightOptional ? text || '0' : text, unit, exercise.equipment);
  const weightField = useNumberField(formatWeight(values.kg, unit), parseWeight, (value) =>
    mergeValues({ kg: value }),
  );
  const repsField = useNumberField(String(values.reps), parseReps, (value) => mergeValues({ reps: value }));
  const distanceField = useNumberField(
    String(roundToDecimals(values.distanceM ?? 0, 2)),
    (text) => parseSetDistance(text || '0'),
    (value) => mergeValues({ distanceM: value }),
  );

  const { minutesField, secondsField } = useDurationFields(values.durationSec ?? 0, (value) =>
    mergeValues({ durationSec: value }),
  );

  function changeValues(changes: Partial<DraftValues>): void {
    if (changes.kg !== undefined) weightField.resetText();
    if (changes.reps !== undefined) repsField.resetText();
    if (changes.distanceM !== undefined) distanceField.resetText();
    if (changes.durationSec !== undefined) {
      minutesField.resetText();
      secondsField.resetText();
    }
    mergeValues(changes);
  }

  return {
    values,
    weightField,
    repsField,
    minutesField,
    secondsField,
    distanceField,
    hasEnteredReps: enteredValues.reps !== undefined,
    changeValues,
    stepWeight(direction) {
      const weight =
        getDisplayWeight(values.kg, unit) + direction * getLoadIncrement(exercise.equipment, unit);
      changeValues({ kg: convertToKg(Math.max(0, weight), unit) });
    },
    // Parsing the displayed weight also refuses one that plates or steps made implausible.
    error:
      parseWeight(weightField.text).error ??
      repsField.error ??
      distanceField.error ??
      minutesField.error ??
      secondsField.error,
  };
}
