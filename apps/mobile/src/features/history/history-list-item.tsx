import {
  formatCount,
  formatMinutes,
  formatWeekRange,
  getSessionDurationSec,
  sum,
  type SessionWeek,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useToday } from '../../platform/use-clock';
import { Column, Divider } from '../../ui/layout';
import { Section } from '../../ui/list';
import { SessionRow } from './session-row';
import type { HistoryItem } from './use-history-list';

function WeekHeading({ week: { weekStart, sessions } }: { week: SessionWeek }): ReactNode {
  const today = useToday();
  const durationSec = sum(sessions.map(getSessionDurationSec));
  return (
    <Column style={{ paddingTop: 16 }}>
      <Section
        title={formatWeekRange(weekStart, today)}
        detail={`${formatCount(sessions.length, 'session')} · ${formatMinutes(durationSec)}`}
      />
    </Column>
  );
}

export function HistoryListItem({ item }: { item: HistoryItem }): ReactNode {
  if (item.type === 'week') return <WeekHeading week={item.week} />;
  return (
    <>
      {!item.isFirstOfWeek && <Divider />}
      <SessionRow session={item.session} />
    </>
  );
}
