import { correctCardioEntry, createCardioEntry, type CardioEntry } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { Button, TextButton } from '../../ui/button';
import { DiscardChangesSheet } from '../../ui/sheets/discard-changes-sheet';
import { Sheet } from '../../ui/sheets/sheet';
import { CardioFields } from './cardio-fields';
import { useCardioForm } from './use-cardio-form';

interface CardioEntrySheetProps {
  /** Null adds an entry. */
  entry: CardioEntry | null;
  onSave: (entry: CardioEntry) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Adds or corrects a cardio entry of a strength session. The caller closes it after a save or a removal. */
export function CardioEntrySheet({ entry, onSave, onRemove, onClose }: CardioEntrySheetProps): ReactNode {
  const { createId } = useServices();
  const [initialEntry] = useState(
    () =>
      entry ??
      createCardioEntry({ id: createId(), sport: 'run', indoor: true, distanceM: 0, durationSec: 0 }),
  );
  const form = useCardioForm(initialEntry);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function saveEntry(): void {
    const changes = form.submitForm();
    if (changes) onSave(correctCardioEntry(initialEntry, changes, form.units.split));
  }

  if (isConfirmingClose) {
    return (
      <DiscardChangesSheet
        message="What you entered for this cardio hasn’t been saved."
        onDiscard={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    );
  }
  return (
    <Sheet
      title={entry ? 'Edit cardio' : 'Add cardio'}
      onClose={form.isEdited ? () => setIsConfirmingClose(true) : onClose}
    >
      <CardioFields form={form} />
      <Button label="Save cardio" onPress={saveEntry} />
      {onRemove && <TextButton label="Remove cardio" color="danger" onPress={onRemove} />}
    </Sheet>
  );
}
