import { formatCount, formatLocalDate, type LocalDate, type SessionSummary } from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { RADII, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

type SessionKind = SessionSummary['kind'];

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  sessions: readonly SessionSummary[];
  onPress: () => void;
}

function getDayColor(kind: SessionKind | undefined, isToday: boolean): ColorName {
  if (kind === 'strength') return 'onAccent';
  return kind === 'cardio' || isToday ? 'textPrimary' : 'textTertiary';
}

export function CalendarDay({ date, today, sessions, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const isToday = date === today;
  const kind = sessions.some((session) => session.kind === 'strength') ? 'strength' : sessions[0]?.kind;
  return (
    <Pressable
      aria-label={`${formatLocalDate(date, 'EEEE d MMMM')}, ${formatCount(sessions.length, 'session')}`}
      disabled={date > today && sessions.length === 0}
      onPress={onPress}
      style={[styles.centered, styles.target]}
    >
      <View style={[styles.ring, isToday && styles.todayRing]}>
        <View style={[styles.centered, styles.marker, kind && styles[kind]]}>
          <Text variant="tableValue" maxFontSizeMultiplier={1.3} color={getDayColor(kind, isToday)}>
            {formatLocalDate(date, 'd')}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

export function CalendarLegendItem({ kind, label }: { kind: SessionKind; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={6}>
      <View style={[styles.legendMarker, styles[kind]]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { alignSelf: 'stretch', height: TOUCH_TARGET },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: 'transparent' },
  todayRing: { borderColor: colors.textPrimary },
  marker: { width: 32, height: 32, borderRadius: RADII.pill },
  legendMarker: { width: 11, height: 11, borderRadius: RADII.pill },
  strength: { backgroundColor: colors.accent },
  cardio: { borderWidth: 2, borderColor: colors.accent },
}));
