import { getMonthGrid, type LocalDate } from '@tracker/core';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { TOUCH_TARGET } from '../../ui/theme/metrics';

interface MonthGridProps {
  month: string;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactNode {
  return getMonthGrid(month).map((week, weekIndex) => (
    <Row key={weekIndex} style={{ height: TOUCH_TARGET }}>
      {week.map((date, dayIndex) => (
        <Column key={date ?? dayIndex} fill align="center">
          {date !== null && renderDay(date)}
        </Column>
      ))}
    </Row>
  ));
}
