import { addDays, listWeeklyTotals, type WeeklyTotals } from '@tracker/core';
import { useMemo, useState } from 'react';
import { useCatalog, useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';

/** The most bars that are each a full touch target on a 360-point screen. */
const WEEKS_PER_PAGE = 7;

interface WeekPage {
  /** Oldest first. */
  weeks: WeeklyTotals[];
  selectedIndex: number;
  selectIndex: (index: number) => void;
  hasEarlierPage: boolean;
  hasLaterPage: boolean;
  showEarlierPage: () => void;
  showLaterPage: () => void;
}

export function useWeekPage(): WeekPage {
  const today = useToday();
  const { sessions } = useHistory();
  const { getExercise } = useCatalog();
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedIndex, selectIndex] = useState(WEEKS_PER_PAGE - 1);
  const lastDate = addDays(today, -7 * WEEKS_PER_PAGE * pageIndex);
  const weeks = useMemo(
    () => listWeeklyTotals(sessions, getExercise, lastDate, WEEKS_PER_PAGE),
    [sessions, getExercise, lastDate],
  );
  return {
    weeks,
    selectedIndex,
    selectIndex,
    hasEarlierPage: (sessions[0]?.localDate ?? today) < (weeks[0]?.weekStart ?? today),
    hasLaterPage: pageIndex > 0,
    showEarlierPage: () => setPageIndex(pageIndex + 1),
    showLaterPage: () => setPageIndex(pageIndex - 1),
  };
}
