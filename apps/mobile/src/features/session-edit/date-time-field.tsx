import { formatLocalDate, formatTimeOfDay, MINUTE_MS, toLocalDate } from '@tracker/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../../platform/date-time-picker';
import { useServices } from '../../platform/services-context';
import { ErrorText } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { BUTTON_HEIGHT, RADII } from '../../ui/theme/metrics';
import { createStyles, useColors, useIsDarkTheme } from '../../ui/theme/theme';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldProps {
  label: string;
  timestamp: number;
  /** The offset at which `timestamp` is shown and edited. */
  utcOffsetMin: number;
  error?: string;
  onChange: (timestamp: number) => void;
}

export function DateTimeField({
  label,
  timestamp,
  utcOffsetMin,
  error,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  const isDarkTheme = useIsDarkTheme();
  const { Picker } = useServices().dateTimePicker;
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const offsetMs = utcOffsetMin * MINUTE_MS;
  const parts = [
    {
      mode: 'date',
      icon: Calendar,
      text: formatLocalDate(toLocalDate(timestamp, utcOffsetMin), 'EEE d MMM yyyy'),
    },
    { mode: 'time', icon: Clock, text: formatTimeOfDay(timestamp, utcOffsetMin) },
  ] as const;

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Column gap={8}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Row gap={8} wrap>
        {parts.map(({ mode, icon, text }) => (
          <Pressable
            key={mode}
            aria-label={`${label} ${mode}: ${text}`}
            aria-expanded={mode === openMode}
            onPress={() => togglePicker(mode)}
            style={[styles.part, mode === openMode && styles.openPart, Boolean(error) && styles.invalidPart]}
          >
            <Icon icon={icon} size={18} color="textSecondary" />
            <Text variant="input">{text}</Text>
          </Pressable>
        ))}
      </Row>
      <ErrorText message={error} />
      {openMode !== null && (
        <Picker
          key={openMode}
          mode={openMode}
          label={`${label} ${openMode}`}
          value={new Date(timestamp + offsetMs)}
          isDarkTheme={isDarkTheme}
          accentColor={accent}
          // The pickers offer dates before 1970, which `timestampSchema` rejects.
          onChange={(value) => onChange(Math.max(0, value.getTime() - offsetMs))}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  part: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  openPart: { borderColor: colors.accent },
  invalidPart: { borderColor: colors.danger },
}));
