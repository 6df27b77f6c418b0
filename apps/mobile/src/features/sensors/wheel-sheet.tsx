import { parseWheelCircumference } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/sheet';
import { TextField } from '../../ui/text-field';

const TYRE_SIZES = [
  { label: '700 × 23', circumferenceMm: 2096 },
  { label: '700 × 25', circumferenceMm: 2105 },
  { label: '700 × 28', circumferenceMm: 2136 },
  { label: '700 × 32', circumferenceMm: 2155 },
  { label: '700 × 40', circumferenceMm: 2200 },
  { label: '20 × 1.75', circumferenceMm: 1515 },
  { label: '26 × 2.1', circumferenceMm: 2068 },
  { label: '27.5 × 2.25', circumferenceMm: 2182 },
  { label: '29 × 2.3', circumferenceMm: 2326 },
];

interface WheelSheetProps {
  circumferenceMm: number;
  onSave: (circumferenceMm: number) => void;
  onClose: () => void;
}

export function WheelSheet({ circumferenceMm, onSave, onClose }: WheelSheetProps): ReactNode {
  const [text, setText] = useState(String(circumferenceMm));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { value, error } = parseWheelCircumference(text);

  function submitCircumference(): void {
    setHasSubmitted(true);
    if (value !== undefined) onSave(value);
  }

  return (
    <Sheet title="Wheel circumference" subtitle="Pick your tyre size or measure one turn." onClose={onClose}>
      <Row role="radiogroup" aria-label="Tyre size" wrap style={{ columnGap: 8 }}>
        {TYRE_SIZES.map((size) => (
          <Chip
            key={size.label}
            role="radio"
            label={size.label}
            isSelected={size.circumferenceMm === value}
            onPress={() => setText(String(size.circumferenceMm))}
          />
        ))}
      </Row>
      <TextField
        label="Circumference, mm"
        inputMode="numeric"
        value={text}
        error={hasSubmitted ? error : null}
        onChangeText={setText}
        onSubmitEditing={submitCircumference}
      />
      <Button label="Save" onPress={submitCircumference} />
    </Sheet>
  );
}
