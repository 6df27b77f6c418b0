import { MAX_NAME_LENGTH } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../button';
import { TextField } from '../text-field';
import { Sheet, type SheetProps } from './sheet';

interface NameSheetProps extends Omit<SheetProps, 'children'> {
  initialName: string;
  saveLabel: string;
  /** Receives the trimmed name. Returns user-facing text, or null when the name is valid. */
  getError: (name: string) => string | null;
  onSave: (name: string) => void;
}

export function NameSheet({
  initialName,
  saveLabel,
  getError,
  onSave,
  ...sheetProps
}: NameSheetProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getError(name);

  function submitName(): void {
    if (error === null) onSave(name);
    else setHasSubmitted(true);
  }

  return (
    <Sheet {...sheetProps}>
      <TextField
        label="Name"
        isLabelHidden
        autoFocus
        clearButtonMode="while-editing"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        defaultValue={initialName}
        error={hasSubmitted ? error : null}
        onChangeText={(text) => setName(text.trim())}
        onSubmitEditing={submitName}
      />
      <Button label={saveLabel} onPress={submitName} />
    </Sheet>
  );
}
