import {
  formatDuration,
  formatInteger,
  formatVolume,
  getSessionTotals,
  summarizeSession,
  type Session,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useCatalog, useProfile } from '../../data/hooks';
import { Column, Row } from '../../ui/layout';
import { MetricTile } from '../../ui/metric';
import { useIsLargeText } from '../../ui/theme/typography';

export function SessionTotals({ session }: { session: Session }): ReactNode {
  const { unit } = useProfile();
  const totals = getSessionTotals(summarizeSession(session), useCatalog().getExercise);
  const isLargeText = useIsLargeText();
  const tiles = [
    { label: 'Time', value: formatDuration(totals.durationSec) },
    totals.volumeKg > 0
      ? { label: 'Volume', value: formatVolume(totals.volumeKg, unit), unit }
      : { label: 'Reps', value: totals.repCount > 0 ? formatInteger(totals.repCount) : '—' },
    { label: 'Sets', value: String(totals.setCount) },
    { label: 'Avg RPE', value: totals.meanRpe?.toFixed(1) ?? '—' },
  ];
  return (
    <Row justify="space-between" gap={12} wrap>
      {tiles.map((tile) => (
        <Column key={tile.label} style={isLargeText && { minWidth: '48%' }}>
          <MetricTile {...tile} />
        </Column>
      ))}
    </Row>
  );
}
