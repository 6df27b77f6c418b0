import { formatInteger, MAX_NOTE_LENGTH } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { TextField } from '../text-field';
import { Sheet, type SheetProps } from './sheet';

interface NoteSheetProps extends Omit<SheetProps, 'children'> {
  note: string;
  placeholder: string;
  /** Called on every edit, so that closing the sheet or the app loses no text. */
  onChange: (note: string) => void;
}

export function NoteSheet({ note, placeholder, onChange, ...sheetProps }: NoteSheetProps): ReactNode {
  const [initialNote] = useState(note);
  const [isTooLong, setIsTooLong] = useState(false);

  function handleChange(text: string): void {
    setIsTooLong(text.length > MAX_NOTE_LENGTH);
    if (text.length <= MAX_NOTE_LENGTH) onChange(text.trim());
  }

  return (
    <Sheet {...sheetProps}>
      <TextField
        label="Note"
        isLabelHidden
        multiline
        autoFocus
        defaultValue={initialNote}
        placeholder={placeholder}
        onChangeText={handleChange}
        error={
          isTooLong
            ? `A note holds up to ${formatInteger(MAX_NOTE_LENGTH)} characters. Shorten it to save it.`
            : null
        }
      />
      <Button label="Done" isDisabled={isTooLong} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
