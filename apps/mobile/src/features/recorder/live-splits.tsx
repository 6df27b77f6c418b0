import { formatDuration, type CardioUnits } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Pressable } from '../../ui/pressable';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { SplitTable } from '../cardio/split-table';
import type { LiveMetrics } from './engine/live-metrics';

const RECENT_COUNT = 3;

function getEmptyMessage(isPool: boolean, units: CardioUnits): string {
  if (isPool) return 'Tap Lap after each set to count its lengths, or enter the total at the end.';
  return `Your first split appears after 1 ${units.split}.`;
}

/** The latest laps, or the latest splits until a lap is marked. Tapping them lists all of both. */
export function LiveSplits({ metrics, units }: { metrics: LiveMetrics; units: CardioUnits }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { laps, splits, openLap } = metrics;
  const isPool = metrics.activity.poolLengthM !== null;
  const kind = isPool || laps.length > 0 ? 'laps' : 'splits';
  const title = kind === 'laps' ? 'Laps' : 'Splits';
  if (metrics[kind].length === 0) {
    return (
      <Section title={title}>
        <Text variant="footnote" color="textSecondary">
          {getEmptyMessage(isPool, units)}
        </Text>
      </Section>
    );
  }
  return (
    <Column gap={4}>
      <Pressable aria-label={`Show all ${kind}`} onPress={() => setIsSheetOpen(true)}>
        <SplitTable kind={kind} splits={metrics[kind]} units={units} recentCount={RECENT_COUNT} />
      </Pressable>
      {kind === 'laps' && (
        <Text variant="footnote" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
          Lap {openLap.index + 1} so far: {formatDuration(Math.floor(openLap.durationSec))}
        </Text>
      )}
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          {laps.length > 0 && <SplitTable kind="laps" splits={laps} units={units} />}
          {splits.length > 0 && !isPool && <SplitTable kind="splits" splits={splits} units={units} />}
        </Sheet>
      )}
    </Column>
  );
}
