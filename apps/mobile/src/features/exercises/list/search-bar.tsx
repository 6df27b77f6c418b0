import {
  EQUIPMENT_LABELS,
  MAX_NAME_LENGTH,
  MUSCLE_LABELS,
  PATTERN_LABELS,
  patternSchema,
  type ExerciseFilter,
  type Pattern,
} from '@tracker/core';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Chip, ChipSelect } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import type { Option } from '../../../ui/option';
import { TextField } from '../../../ui/text-field';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { FilterSheet } from './filter-sheet';

const PATTERN_OPTIONS: Option<Pattern | null>[] = [
  { value: null, label: 'All' },
  ...patternSchema.options.map((value) => ({ value, label: PATTERN_LABELS[value] })),
];

interface SearchBarProps {
  query: string;
  filter: ExerciseFilter;
  resultCount: number;
  onQueryChange: (query: string) => void;
  onFilterChange: (changes: Partial<ExerciseFilter>) => void;
}

export function SearchBar({
  query,
  filter,
  resultCount,
  onQueryChange,
  onFilterChange,
}: SearchBarProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pattern, muscle, equipment } = filter;
  const hasSheetFilter = muscle !== null || equipment !== null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Column gap={6} style={{ paddingHorizontal: SCREEN_MARGIN }}>
      <Row gap={8}>
        <Column fill>
          <TextField
            label="Search exercises"
            placeholder="Search exercises"
            isLabelHidden
            isCompact
            icon={Search}
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_NAME_LENGTH}
            value={query}
            onChangeText={onQueryChange}
            trailing={
              query !== '' && (
                <IconButton
                  icon={X}
                  iconSize={18}
                  color="textSecondary"
                  label="Clear search"
                  onPress={() => onQueryChange('')}
                />
              )
            }
          />
        </Column>
        <IconButton
          icon={SlidersHorizontal}
          iconSize={20}
          label="Filter by muscle or equipment"
          color={hasSheetFilter ? 'accent' : 'textPrimary'}
          background={hasSheetFilter ? 'accentSubtle' : 'surfaceRaised'}
          onPress={openSheet}
        />
      </Row>
      <Column>
        <ChipSelect
          label="Movement"
          options={PATTERN_OPTIONS}
          value={pattern}
          onChange={(value) => onFilterChange({ pattern: value })}
        />
        <Row gap={6} wrap>
          {muscle && (
            <Chip
              isSelected
              icon={X}
              label={MUSCLE_LABELS[muscle]}
              onPress={() => onFilterChange({ muscle: null })}
            />
          )}
          {equipment && (
            <Chip
              isSelected
              icon={X}
              label={EQUIPMENT_LABELS[equipment]}
              onPress={() => onFilterChange({ equipment: null })}
            />
          )}
        </Row>
      </Column>
      {isSheetOpen && (
        <FilterSheet
          filter={filter}
          resultCount={resultCount}
          onChange={onFilterChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
