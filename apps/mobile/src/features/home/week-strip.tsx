import {
  addDays,
  formatCount,
  formatLocalDate,
  getWeekStart,
  type LocalDate,
  type SessionSummary,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { getSessionIcon } from '../history/session-icon';

interface DayProps {
  date: LocalDate;
  isToday: boolean;
  sessions: SessionSummary[];
}

function Day({ date, isToday, sessions }: DayProps): ReactNode {
  const styles = useStyles();
  const session = sessions.find(({ kind }) => kind === 'strength') ?? sessions[0];
  return (
    <Column
      accessible
      aria-label={`${formatLocalDate(date, 'EEEE d')}, ${formatCount(sessions.length, 'session')}`}
      gap={6}
      align="center"
    >
      <Text variant="overline" color={isToday ? 'textPrimary' : 'textTertiary'}>
        {formatLocalDate(date, 'EEEEE')}
      </Text>
      <View style={[styles.marker, session ? styles[session.kind] : isToday && styles.today]}>
        {session ? (
          <Icon
            icon={getSessionIcon(session)}
            size={16}
            color={session.kind === 'strength' ? 'onAccent' : 'textPrimary'}
          />
        ) : (
          <Text
            variant="tableValue"
            maxFontSizeMultiplier={1.3}
            color={isToday ? 'background' : 'textTertiary'}
          >
            {formatLocalDate(date, 'd')}
          </Text>
        )}
      </View>
    </Column>
  );
}

export function WeekStrip(): ReactNode {
  const today = useToday();
  const weekStart = getWeekStart(today);
  const sessions = useHistory().getSessionsSince(weekStart);
  const dates = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
  return (
    <Row justify="space-between">
      {dates.map((date) => (
        <Day
          key={date}
          date={date}
          isToday={date === today}
          sessions={sessions.filter(({ localDate }) => localDate === date)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  marker: { width: 32, height: 32, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.textPrimary },
  strength: { backgroundColor: colors.accent },
  cardio: { borderWidth: 2, borderColor: colors.accent },
}));
