import { formatLocalDate, type LocalDate, type SessionSummary } from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { RADII, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { DAY_COLORS, DayMarker, describeDay, findMarkedSession, type DayKind } from './day-marker';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  sessions: readonly SessionSummary[];
  isPlanned: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, today, sessions, isPlanned, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const isToday = date === today;
  const kind = findMarkedSession(sessions)?.kind ?? (isPlanned ? 'planned' : 'rest');
  return (
    <Pressable
      aria-label={`${formatLocalDate(date, 'EEEE d MMMM')}, ${describeDay(sessions.length, isPlanned)}`}
      disabled={date > today && sessions.length === 0}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isToday && styles.todayRing]}>
        <DayMarker kind={kind}>
          <Text
            variant="tableValue"
            maxFontSizeMultiplier={1.3}
            color={isToday && kind === 'rest' ? 'textPrimary' : DAY_COLORS[kind]}
          >
            {formatLocalDate(date, 'd')}
          </Text>
        </DayMarker>
      </View>
    </Pressable>
  );
}

export function CalendarLegendItem({ kind, label }: { kind: DayKind; label: string }): ReactNode {
  return (
    <Row gap={6}>
      <DayMarker kind={kind} size={11} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignSelf: 'stretch', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: 'transparent' },
  todayRing: { borderColor: colors.textPrimary },
}));
