import {
  filterSessions,
  getMonth,
  groupSessionsByWeek,
  type SessionFilter,
  type SessionSummary,
  type SessionWeek,
} from '@tracker/core';
import { useMemo, useState } from 'react';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';

export type HistoryItem =
  | { type: 'week'; key: string; week: SessionWeek }
  | { type: 'session'; key: string; session: SessionSummary; isFirstOfWeek: boolean };

export interface HistoryList {
  filter: SessionFilter;
  setFilter: (filter: SessionFilter) => void;
  month: string;
  isLatestMonth: boolean;
  /** Null selects the month of today. */
  selectMonth: (month: string | null) => void;
  monthSessions: SessionSummary[];
  /** The weeks of `month` and all earlier ones, newest first. */
  items: HistoryItem[];
}

function listWeekItems(week: SessionWeek): HistoryItem[] {
  return [
    { type: 'week', key: week.weekStart, week },
    ...week.sessions.map((session, index): HistoryItem => ({
      type: 'session',
      key: session.id,
      session,
      isFirstOfWeek: index === 0,
    })),
  ];
}

export function useHistoryList(): HistoryList {
  const history = useHistory();
  const latestMonth = getMonth(useToday());
  const [filter, setFilter] = useState<SessionFilter>('all');
  const [selectedMonth, selectMonth] = useState<string | null>(null);
  const month = selectedMonth ?? latestMonth;
  const isLatestMonth = month >= latestMonth;

  const sessions = useMemo(() => filterSessions(history.sessions, filter), [history, filter]);
  const weeks = useMemo(() => groupSessionsByWeek(sessions), [sessions]);
  const monthSessions = useMemo(
    () => sessions.filter(({ localDate }) => localDate.startsWith(month)),
    [sessions, month],
  );
  // The latest month also lists later dates, which occur after travel to the west.
  const items = useMemo(
    () =>
      weeks.filter(({ weekStart }) => isLatestMonth || getMonth(weekStart) <= month).flatMap(listWeekItems),
    [weeks, month, isLatestMonth],
  );
  return { filter, setFilter, month, isLatestMonth, selectMonth, monthSessions, items };
}
