import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** The picker shows and changes the UTC fields of `value`, whatever the device's time zone. */
  value: Date;
  isDarkTheme: boolean;
  accentColor: string;
  onChange: (value: Date) => void;
  /** Must unmount the picker. */
  onClose: () => void;
}

export interface DateTimePicker {
  /** Open while mounted: inline on iOS, a dialog on Android. */
  Picker: ComponentType<DateTimePickerProps>;
}
