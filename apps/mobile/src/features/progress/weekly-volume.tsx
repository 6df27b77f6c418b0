import {
  convertFromKg,
  formatCount,
  formatInteger,
  formatLocalDate,
  formatMinutes,
  formatWeekRange,
  roundToDecimals,
  type WeeklyTotals,
} from '@tracker/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { IconButton } from '../../ui/button';
import { BarChart, type Bar } from '../../ui/charts/bar-chart';
import { ChipSelect } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import type { Option } from '../../ui/option';
import { Text } from '../../ui/text';
import { useWeekPage } from './use-week-page';

type WeeklyMetric = 'volume' | 'sets' | 'time';

const METRIC_OPTIONS: Option<WeeklyMetric>[] = [
  { value: 'volume', label: 'Weekly volume' },
  { value: 'sets', label: 'Sets' },
  { value: 'time', label: 'Time' },
];

/** Returns `940`, `18.2k` or `104k`. */
function formatCompactNumber(value: number): string {
  if (value < 1000) return formatInteger(value);
  return `${roundToDecimals(value / 1000, value < 100_000 ? 1 : 0)}k`;
}

export function WeeklyVolume(): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const page = useWeekPage();
  const [metric, setMetric] = useState<WeeklyMetric>('volume');
  const metricUnit = { volume: unit, sets: 'sets', time: 'min' }[metric];
  const selectedWeek = page.weeks[page.selectedIndex];
  if (!selectedWeek) return null;

  function getValue({ volumeKg, setCount, durationSec }: WeeklyTotals): number {
    return { volume: convertFromKg(volumeKg, unit), sets: setCount, time: durationSec / 60 }[metric];
  }

  function createBar(week: WeeklyTotals): Bar {
    const value = getValue(week);
    return {
      value,
      valueLabel: value > 0 ? formatCompactNumber(value) : '—',
      axisLabel: formatLocalDate(week.weekStart, 'd MMM'),
      spokenLabel: `${formatWeekRange(week.weekStart, today)}, ${formatInteger(value)} ${metricUnit}`,
    };
  }

  return (
    <Column gap={8}>
      <ChipSelect label="Weekly measure" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <Row align="flex-start">
        <Column fill>
          <Quantity variant="display4" value={formatInteger(getValue(selectedWeek))} unit={metricUnit} />
          <Text variant="footnote" color="textSecondary">
            {formatWeekRange(selectedWeek.weekStart, today)} ·{' '}
            {formatCount(selectedWeek.sessionCount, 'session')}
            {selectedWeek.sessionCount > 0 && ` · ${formatMinutes(selectedWeek.durationSec)}`}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label="Earlier weeks"
          isDisabled={!page.hasEarlierPage}
          onPress={page.showEarlierPage}
        />
        <IconButton
          icon={ChevronRight}
          label="Later weeks"
          isDisabled={!page.hasLaterPage}
          onPress={page.showLaterPage}
        />
      </Row>
      <BarChart
        label="Weeks"
        bars={page.weeks.map(createBar)}
        selectedIndex={page.selectedIndex}
        onSelect={page.selectIndex}
      />
    </Column>
  );
}
