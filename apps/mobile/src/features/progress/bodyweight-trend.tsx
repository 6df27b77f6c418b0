import { formatRelativeDate, formatWeight, getWeighIns, type LocalDate } from '@tracker/core';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useDocumentList, useProfile } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Button, TextButton } from '../../ui/button';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { BodyweightChart } from './bodyweight-chart';
import { TrendSection } from './trend-section';
import { WeighInSheet } from './weigh-in-sheet';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;
const DEFAULT_DAY_COUNT = 84;
const DAY_COUNT_OPTIONS: Option<number | null>[] = [
  { value: DEFAULT_DAY_COUNT, label: '12W' },
  { value: 365, label: '1Y' },
  { value: null, label: 'All' },
];

export function BodyweightTrend(): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const entries = useDocumentList('bodyweight');
  const weighIns = useMemo(() => getWeighIns(entries), [entries]);
  const [dayCount, setDayCount] = useState<number | null>(DEFAULT_DAY_COUNT);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [editedDate, setEditedDate] = useState<LocalDate | null>(null);

  const periodControl = weighIns.length > 1 && (
    <SegmentedControl
      label="Bodyweight period"
      options={DAY_COUNT_OPTIONS}
      value={dayCount}
      onChange={setDayCount}
    />
  );
  return (
    <TrendSection title="Bodyweight" control={periodControl}>
      <BodyweightChart weighIns={weighIns} dayCount={dayCount} />
      <Button
        label="Log bodyweight"
        icon={Plus}
        variant="secondary"
        size="medium"
        onPress={() => setEditedDate(today)}
      />
      <DividedList>
        {weighIns
          .slice(-rowCount)
          .reverse()
          .map(({ localDate, kg }) => (
            <ListRow
              key={localDate}
              title={formatRelativeDate(localDate, today)}
              trailing={<Quantity value={formatWeight(kg, unit)} unit={unit} />}
              hasChevron
              onPress={() => setEditedDate(localDate)}
            />
          ))}
        {weighIns.length > rowCount && (
          <TextButton
            label="Show earlier weigh-ins"
            size="small"
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
      </DividedList>
      {editedDate !== null && <WeighInSheet initialDate={editedDate} onClose={() => setEditedDate(null)} />}
    </TrendSection>
  );
}
