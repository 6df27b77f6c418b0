import { formatCount, formatLocalDate, shiftMonth, type LocalDate, type SessionSummary } from '@tracker/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../platform/use-clock';
import { IconButton } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CalendarDay, CalendarLegendItem } from './calendar-day';
import { MonthGrid } from './month-grid';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface MonthCalendarProps {
  month: string;
  isLatestMonth: boolean;
  /** The sessions of `month`. */
  sessions: readonly SessionSummary[];
  plannedDates: readonly LocalDate[];
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthCalendar({
  month,
  isLatestMonth,
  sessions,
  plannedDates,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Row fill wrap align="baseline" style={styles.title}>
          <Text role="heading" variant="title3">
            {formatLocalDate(`${month}-01`, 'MMMM yyyy')}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatCount(sessions.length, 'session')}
          </Text>
        </Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={isLatestMonth}
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} fill variant="overline" color="textTertiary" align="center">
            {initial}
          </Text>
        ))}
      </Row>
      <MonthGrid
        month={month}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            today={today}
            sessions={sessions.filter(({ localDate }) => localDate === date)}
            isPlanned={plannedDates.includes(date)}
            onPress={() => onSelectDate(date)}
          />
        )}
      />
      <Row aria-hidden justify="center" wrap style={styles.legend}>
        <CalendarLegendItem kind="strength" label="Strength" />
        <CalendarLegendItem kind="cardio" label="Cardio" />
        {plannedDates.some((date) => date.startsWith(month)) && (
          <CalendarLegendItem kind="planned" label="Planned" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingTop: 4, paddingBottom: 12 },
  header: { paddingLeft: 10 },
  legend: { columnGap: 16 },
  title: { columnGap: 8 },
});
