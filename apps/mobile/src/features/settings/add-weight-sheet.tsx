import { parseInventoryWeight, type WeightUnit } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheets/sheet';
import { TextField } from '../../ui/text-field';

interface AddWeightSheetProps {
  noun: 'bar' | 'plate';
  unit: WeightUnit;
  onAdd: (weight: number) => void;
  onClose: () => void;
}

export function AddWeightSheet({ noun, unit, onAdd, onClose }: AddWeightSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitWeight(): void {
    const weight = parseInventoryWeight(text, unit);
    setError(weight.error);
    if (weight.value === undefined) return;
    onAdd(weight.value);
    onClose();
  }

  return (
    <Sheet title={`Add a ${noun}`} onClose={onClose}>
      <TextField
        label={`Weight of one ${noun}, ${unit}`}
        inputMode="decimal"
        autoFocus
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitWeight}
      />
      <Button label={`Add ${noun}`} onPress={submitWeight} />
    </Sheet>
  );
}
