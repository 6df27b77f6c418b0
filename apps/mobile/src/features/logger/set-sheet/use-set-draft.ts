import {
  convertToKg,
  formatWeight,
  getDisplayWeight,
  getLoadIncrement,
  MAX_SET_DURATION_SEC,
  parseLoad,
  parseReps,
  parseSetDistance,
  parseWholeCount,
  roundToDecimals,
  type LoadContext,
  type ParsedNumber,
  type SetEntry,
} from '@tracker/core';
import { useState } from 'react';
import { useNumberField, type NumberField } from '../../../ui/number-input';
import type { StepDirection } from '../../../ui/stepper';

export type DraftValues = Pick<SetEntry, 'type' | 'kg' | 'reps' | 'rpe' | 'durationSec' | 'distanceM'>;

export interface SetDraft {
  values: DraftValues;
  weightField: NumberField;
  repsField: NumberField;
  minutesField: NumberField;
  secondsField: NumberField;
  distanceField: NumberField;
  error: string | null;
  /** Changes values from a control other than the text fields. */
  changeValues: (changes: Partial<DraftValues>) => void;
  /** Changes the weight by one increment of the exercise's equipment. */
  stepWeight: (direction: StepDirection) => void;
}

/** Each value keeps its stored precision until the user changes it. */
export function useSetDraft(set: SetEntry, { exercise, unit }: LoadContext): SetDraft {
  const { type, kg, reps, rpe, durationSec, distanceM } = set;
  const [values, setValues] = useState<DraftValues>({ type, kg, reps, rpe, durationSec, distanceM });
  const mergeValues = (changes: Partial<DraftValues>): void =>
    setValues((current) => ({ ...current, ...changes }));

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

  const totalSec = Math.round(values.durationSec ?? 0);
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  const minutesField = useNumberField(
    String(minutes),
    (text) => parseWholeCount(text || '0', 'minutes', MAX_SET_DURATION_SEC / 60),
    (value) => mergeValues({ durationSec: value * 60 + seconds }),
  );
  const secondsField = useNumberField(
    String(seconds).padStart(2, '0'),
    (text) => parseWholeCount(text || '0', 'seconds', MAX_SET_DURATION_SEC),
    // 60 or more is the whole duration: typing 75 gives 1 min 15 sec.
    (value) =>
      value < 60 ? mergeValues({ durationSec: minutes * 60 + value }) : changeValues({ durationSec: value }),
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
