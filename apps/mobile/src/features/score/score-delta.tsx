import {
  countDaysBetween,
  formatLocalDate,
  type LocalDate,
  type ScoreChange,
  type ScoreComponent,
  type ScoreDriver,
} from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import type { ColorName } from '../../ui/theme/colors';

export function formatPointChange(points: number): string {
  return `${points < 0 ? '−' : '+'}${Math.abs(points)}`;
}

/** A fall is neutral, because rest days lower the score too. */
export function getDeltaColor(delta: number): ColorName {
  return delta > 0 ? 'accent' : 'textSecondary';
}

export function getDeltaIcon(delta: number): LucideIcon {
  return delta > 0 ? ArrowUp : ArrowDown;
}

export function describeDelta(delta: number): string {
  return `${delta > 0 ? 'Up' : 'Down'} ${Math.abs(delta)}`;
}

/** Returns `today`, `yesterday` or `on Tuesday` for a `date` in the last week. */
export function describeRecentDay(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'today';
  return ageDays === 1 ? 'yesterday' : `on ${formatLocalDate(date, 'EEEE')}`;
}

export function findDriver(change: ScoreChange | null, component: ScoreComponent): ScoreDriver | undefined {
  return change?.drivers.find((driver) => driver.component === component);
}

export function hasRisen(change: ScoreChange | null, component: ScoreComponent): boolean {
  return (findDriver(change, component)?.delta ?? 0) > 0;
}

export function DeltaBadge({ delta, suffix = '' }: { delta: number; suffix?: string }): ReactNode {
  return (
    <View accessible aria-label={`${describeDelta(delta)} ${suffix}`.trim()}>
      <Badge
        icon={getDeltaIcon(delta)}
        tone={delta > 0 ? 'accent' : 'neutral'}
        label={`${Math.abs(delta)} ${suffix}`.trim()}
      />
    </View>
  );
}
