import { addDays, formatLocalDate, getWeekStart, type LocalDate, type SessionSummary } from '@tracker/core';
import type { ReactNode } from 'react';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DAY_COLORS, DayMarker, describeDay, findMarkedSession } from '../history/day-marker';
import { getSessionIcon } from '../history/session-icon';
import { usePlannedDates } from '../history/use-planned-dates';

interface DayProps {
  date: LocalDate;
  isToday: boolean;
  isPlanned: boolean;
  sessions: SessionSummary[];
}

function Day({ date, isToday, isPlanned, sessions }: DayProps): ReactNode {
  const session = findMarkedSession(sessions);
  const emptyKind = isPlanned ? 'planned' : 'rest';
  const kind = session?.kind ?? (isToday ? 'today' : emptyKind);
  return (
    <Column
      accessible
      aria-label={`${formatLocalDate(date, 'EEEE d')}, ${describeDay(sessions.length, isPlanned)}`}
      gap={6}
      align="center"
    >
      <Text variant="overline" color={isToday ? 'textPrimary' : 'textTertiary'}>
        {formatLocalDate(date, 'EEEEE')}
      </Text>
      <DayMarker kind={kind}>
        {session ? (
          <Icon icon={getSessionIcon(session)} size={16} color={DAY_COLORS[kind]} />
        ) : (
          <Text variant="tableValue" maxFontSizeMultiplier={1.3} color={DAY_COLORS[kind]}>
            {formatLocalDate(date, 'd')}
          </Text>
        )}
      </DayMarker>
    </Column>
  );
}

export function WeekStrip(): ReactNode {
  const today = useToday();
  const weekStart = getWeekStart(today);
  const sessions = useHistory().getSessionsSince(weekStart);
  const plannedDates = usePlannedDates();
  const dates = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
  return (
    <Row justify="space-between">
      {dates.map((date) => (
        <Day
          key={date}
          date={date}
          isToday={date === today}
          isPlanned={plannedDates.includes(date)}
          sessions={sessions.filter(({ localDate }) => localDate === date)}
        />
      ))}
    </Row>
  );
}
