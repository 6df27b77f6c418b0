import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { EMPTY_EXERCISE_FILTER, searchExercises, type Exercise } from '@tracker/core';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHistory, useProfile } from '../../../data/hooks';
import { TextButton } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Section } from '../../../ui/list';
import { useBottomPadding } from '../../../ui/screen';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ExerciseRow } from './exercise-row';
import { buildListItems, type ListItem } from './list-items';
import { SearchBar } from './search-bar';
import type { ExerciseSearch } from './use-exercise-search';

interface ExerciseListProps {
  /** Memoize it: a new array repeats the search. */
  exercises: readonly Exercise[];
  search: ExerciseSearch;
  similarTo?: Exercise;
  /** Makes the rows checkboxes. */
  selectedIds?: readonly string[];
  onPress: (exercise: Exercise) => void;
  onCreate: () => void;
}

function NoResults({
  exercises,
  search,
  onCreate,
}: Pick<ExerciseListProps, 'exercises' | 'search' | 'onCreate'>): ReactNode {
  const hasUnfilteredResults = searchExercises(exercises, search.query).length > 0;
  return hasUnfilteredResults ? (
    <EmptyState
      icon={SearchX}
      title="Nothing with these filters"
      message="There are matches without them."
      action={{ label: 'Clear filters', onPress: () => search.updateFilter(EMPTY_EXERCISE_FILTER) }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No exercise matches"
      message="Add it as your own. It gets records and charts too."
      action={{ label: `Create “${search.query.trim()}”`, onPress: onCreate }}
    />
  );
}

/** The searchable list of the picker and the library. */
export function ExerciseList({
  exercises,
  search,
  similarTo,
  selectedIds,
  onPress,
  onCreate,
}: ExerciseListProps): ReactNode {
  const history = useHistory();
  const { unit } = useProfile();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { query, filter } = search;
  const items = useMemo(
    () => buildListItems(exercises, history, query, filter, similarTo),
    [exercises, history, query, filter, similarTo],
  );
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, filter]);
  const valueHeading = history.getExerciseIds().length > 0 ? `e1RM, ${unit}` : undefined;

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    return item.type === 'heading' ? (
      <View style={index === 0 ? styles.firstHeading : styles.heading}>
        <Section title={item.title} detail={index === 0 ? valueHeading : undefined} />
      </View>
    ) : (
      <ExerciseRow
        exercise={item.exercise}
        isSelected={selectedIds?.includes(item.exercise.id)}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <SearchBar
        query={query}
        filter={filter}
        resultCount={items.filter(({ type }) => type === 'exercise').length}
        onQueryChange={search.setQuery}
        onFilterChange={search.updateFilter}
      />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item.type === 'heading' ? item.title : item.exercise.id)}
        getItemType={(item) => item.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        ListEmptyComponent={<NoResults exercises={exercises} search={search} onCreate={onCreate} />}
        ListFooterComponent={
          items.length > 0 ? <TextButton icon={Plus} label="Create your own" onPress={onCreate} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  firstHeading: { paddingTop: 10 },
  heading: { paddingTop: 20 },
  footer: { paddingTop: 8 },
});
