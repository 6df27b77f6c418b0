import { formatWeight, parseLoad, parseReps, type LoadContext, type SetEntry } from '@tracker/core';
import { useState } from 'react';
import { useNumberField, type NumberField } from '../../../ui/number-input';

export type DraftValues = Pick<SetEntry, 'type' | 'kg' | 'reps' | 'rpe'>;

export interface SetDraft {
  values: DraftValues;
  weightField: NumberField;
  repsField: NumberField;
  error: string | null;
  /** Changes values from a control other than the text fields. */
  changeValues: (changes: Partial<DraftValues>) => void;
}

/** `kg` keeps its stored precision until the user changes the weight. */
export function useSetDraft({ type, kg, reps, rpe }: SetEntry, { exercise, unit }: LoadContext): SetDraft {
  const [values, setValues] = useState<DraftValues>({ type, kg, reps, rpe });
  const mergeValues = (changes: Partial<DraftValues>): void =>
    setValues((current) => ({ ...current, ...changes }));
  const weightField = useNumberField(
    formatWeight(values.kg, unit),
    (text) => parseLoad(text, unit, exercise.equipment),
    (value) => mergeValues({ kg: value }),
  );
  const repsField = useNumberField(String(values.reps), parseReps, (value) => mergeValues({ reps: value }));
  return {
    values,
    weightField,
    repsField,
    // Parsing the displayed weight also refuses one that plates or steps made implausible.
    error: parseLoad(weightField.text, unit, exercise.equipment).error ?? repsField.error,
    changeValues(changes) {
      if (changes.kg !== undefined) weightField.resetText();
      if (changes.reps !== undefined) repsField.resetText();
      mergeValues(changes);
    },
  };
}
