import { FlashList } from '@shopify/flash-list';
import { SPORT_LABELS, sportSchema, type LocalDate, type SessionFilter } from '@tracker/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasPulled, useHistory } from '../../data/hooks';
import { IconButton, TextButton } from '../../ui/button';
import { ChipSelect } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { Screen, TabHeader } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { StartPrompt } from '../start/start-prompt';
import { HistoryListItem } from './history-list-item';
import { HistorySkeleton } from './history-skeleton';
import { DaySheet, LogSessionSheet } from './log-session-sheet';
import { MonthCalendar } from './month-calendar';
import { useHistoryList, type HistoryList } from './use-history-list';
import { usePlannedDates } from './use-planned-dates';

const FILTER_OPTIONS: Option<SessionFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'strength', label: 'Strength' },
  ...sportSchema.options.map((sport) => ({ value: sport, label: SPORT_LABELS[sport] })),
];

const FILTER_NOUNS: Record<SessionFilter, string> = {
  all: 'sessions',
  strength: 'workouts',
  run: 'runs',
  ride: 'rides',
  walk: 'walks',
  hike: 'hikes',
  row: 'rows',
  swim: 'swims',
};

function EmptyHistory(): ReactNode {
  return (
    <StartPrompt
      icon={CalendarDays}
      title="Nothing here yet"
      message="Every session you finish appears here. Tap + to add one you did earlier."
    />
  );
}

function NoMatches({ list }: { list: HistoryList }): ReactNode {
  function showAllSessions(): void {
    list.setFilter('all');
    list.selectMonth(null);
  }

  return (
    <Column style={styles.noMatches}>
      <EmptyState
        title={`No ${FILTER_NOUNS[list.filter]} ${list.isLatestMonth ? 'yet' : 'this far back'}`}
        message="Tap a day to log one."
        action={{ label: 'Show all sessions', onPress: showAllSessions }}
      />
    </Column>
  );
}

function SessionList({ list }: { list: HistoryList }): ReactNode {
  const plannedDates = usePlannedDates();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  return (
    <>
      <FlashList
        // A new key returns to the top of the list.
        key={list.filter}
        data={list.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <HistoryListItem item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <MonthCalendar
            month={list.month}
            isLatestMonth={list.isLatestMonth}
            sessions={list.monthSessions}
            plannedDates={list.filter === 'all' || list.filter === 'strength' ? plannedDates : []}
            onChangeMonth={list.selectMonth}
            onSelectDate={setSelectedDate}
          />
        }
        ListEmptyComponent={<NoMatches list={list} />}
      />
      {selectedDate !== null && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const hasSessions = useHistory().sessions.length > 0;
  const hasPulled = useHasPulled();
  const list = useHistoryList();
  const [isLogSheetOpen, setIsLogSheetOpen] = useState(false);

  const header = (
    <>
      <TabHeader title="History">
        {!list.isLatestMonth && <TextButton label="Today" onPress={() => list.selectMonth(null)} />}
        <IconButton
          icon={Plus}
          iconSize={26}
          label="Log a past session"
          onPress={() => setIsLogSheetOpen(true)}
        />
      </TabHeader>
      {(hasSessions || !hasPulled) && (
        <Column style={styles.filters}>
          <ChipSelect
            label="Session type"
            options={FILTER_OPTIONS}
            value={list.filter}
            onChange={list.setFilter}
          />
        </Column>
      )}
    </>
  );
  return (
    <Screen isScrollable={!hasSessions} header={header}>
      {hasSessions && <SessionList list={list} />}
      {!hasSessions && (hasPulled ? <EmptyHistory /> : <HistorySkeleton month={list.month} />)}
      {isLogSheetOpen && <LogSessionSheet onClose={() => setIsLogSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  noMatches: { paddingTop: 32 },
});
