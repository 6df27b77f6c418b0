import type { ReactNode } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../../src/platform/date-time-picker';
import { TextField } from '../../src/ui/text-field';

const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

/** A text field that takes `YYYY-MM-DD` or `HH:MM`. */
function FakePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  const parts = { date: value.toISOString().slice(0, 10), time: value.toISOString().slice(11, 16) };

  function handleChange(text: string): void {
    const dateTime = mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`;
    const timestamp = Date.parse(`${dateTime}Z`);
    if (DATE_TIME_PATTERN.test(dateTime) && !Number.isNaN(timestamp)) onChange(new Date(timestamp));
  }

  return (
    <TextField label={label} isLabelHidden autoFocus defaultValue={parts[mode]} onChangeText={handleChange} />
  );
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { Picker: FakePicker };
}
