import { FlashList } from '@shopify/flash-list';
import { formatCount, PATTERN_LABELS, patternSchema, searchExercises, type Pattern } from '@tracker/core';
import { Redirect } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useCatalog } from '../../data/hooks';
import { Button } from '../../ui/button';
import { ChipSelect } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { Column, Row } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { Screen, ScreenHeader } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { usePickerRequest, type PickerRequest } from './picker-request';
import { PickerRow } from './picker-row';

const PATTERN_OPTIONS: Option<Pattern | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...patternSchema.options.map((value) => ({ value, label: PATTERN_LABELS[value] })),
];

function Picker({ request }: { request: PickerRequest }): ReactNode {
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const [pattern, setPattern] = useState<Pattern | 'all'>('all');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidates = catalog.exercises.filter(
    (exercise) =>
      (pattern === 'all' || exercise.pattern === pattern) && request.isAllowed?.(exercise) !== false,
  );

  function submitSelection(exerciseIds: string[], isSuperset = false): void {
    goBack();
    request.onSelect({ exerciseIds, isSuperset });
  }

  function toggleExercise(id: string): void {
    if (!request.isMultiple) submitSelection([id]);
    else
      setSelectedIds(
        selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
      );
  }

  const footer = selectedIds.length > 0 && (
    <Row gap={8} wrap>
      {selectedIds.length > 1 && (
        <Button
          label="As superset"
          icon={Link}
          variant="secondary"
          onPress={() => submitSelection(selectedIds, true)}
        />
      )}
      <Button
        fill
        label={`Add ${formatCount(selectedIds.length, 'exercise')}`}
        onPress={() => submitSelection(selectedIds)}
      />
    </Row>
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={request.title} backIcon={X} backLabel="Close" />}
      footer={footer}
    >
      <Column gap={8} fill style={{ paddingHorizontal: SCREEN_MARGIN }}>
        <TextField
          label="Search exercises"
          placeholder="Search exercises"
          isLabelHidden
          isCompact
          icon={Search}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        <ChipSelect label="Movement" options={PATTERN_OPTIONS} value={pattern} onChange={setPattern} />
        <FlashList
          data={searchExercises(candidates, query)}
          keyExtractor={(exercise) => exercise.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <PickerRow
              exercise={item}
              isSelected={selectedIds.includes(item.id)}
              onPress={() => toggleExercise(item.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState icon={Search} title="No exercise matches" message="Try another word or movement." />
          }
        />
      </Column>
    </Screen>
  );
}

export function PickerScreen(): ReactNode {
  const request = usePickerRequest();
  return request ? <Picker request={request} /> : <Redirect href="/" />;
}
