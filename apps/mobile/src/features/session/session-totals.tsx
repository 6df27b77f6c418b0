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
import { Row } from '../../ui/layout';
import { MetricTile } from '../../ui/metric';

export function SessionTotals({ session }: { session: Session }): ReactNode {
  const { unit } = useProfile();
  const totals = getSessionTotals(summarizeSession(session), useCatalog().getExercise);
  return (
    <Row justify="space-between" gap={12} wrap>
      <MetricTile label="Time" value={formatDuration(totals.durationSec)} />
      {totals.volumeKg > 0 ? (
        <MetricTile label="Volume" value={formatVolume(totals.volumeKg, unit)} unit={unit} />
      ) : (
        <MetricTile label="Reps" value={totals.repCount > 0 ? formatInteger(totals.repCount) : '—'} />
      )}
      <MetricTile label="Sets" value={String(totals.setCount)} />
      <MetricTile label="Avg RPE" value={totals.meanRpe?.toFixed(1) ?? '—'} />
    </Row>
  );
}
