import { getCardioForm, type CardioEntry, type CardioForm, type CardioFormValues } from '@tracker/core';
import { useState } from 'react';
import { useProfile } from '../../data/hooks';

export interface CardioFormState extends Omit<CardioForm, 'changes'> {
  isEdited: boolean;
  editFields: (edits: Partial<CardioFormValues>) => void;
  /** Returns the parsed fields, or shows the errors and returns null. */
  submitForm: () => CardioForm['changes'];
}

export function useCardioForm(entry: CardioEntry): CardioFormState {
  const { unit } = useProfile();
  const [edits, setEdits] = useState<Partial<CardioFormValues>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { values, units, errors, changes } = getCardioForm(entry, edits, unit);
  return {
    values,
    units,
    errors: isSubmitted ? errors : {},
    isEdited: Object.keys(edits).length > 0,
    editFields: (nextEdits) => setEdits((previous) => ({ ...previous, ...nextEdits })),
    submitForm() {
      setIsSubmitted(true);
      return changes;
    },
  };
}
