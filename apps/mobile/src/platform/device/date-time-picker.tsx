import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../date-time-picker';

function InlinePicker({
  mode,
  label,
  value,
  isDarkTheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      timeZoneName="UTC"
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the library's Android component resets its dialog when a callback changes. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: 'UTC',
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return { Picker: Platform.OS === 'android' ? DialogPicker : InlinePicker };
}
