import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { useCardioUnits } from '../cardio/use-cardio-units';
import type { LiveMetrics } from './engine/live-metrics';
import { getLiveTiles } from './live-tiles';
import { PAUSE_LABELS } from './pause-badge';
import { useLiveMetrics } from './use-recorder';

function StatusLine({ metrics }: { metrics: LiveMetrics }): ReactNode {
  const { time, distance, averagePace } = getLiveTiles(metrics, useCardioUnits(metrics.activity));
  const tiles = metrics.distanceM > 0 ? [time, distance, averagePace] : [time];
  const values = tiles.map(({ value, unit = '' }) => `${value} ${unit}`.trim());
  return (
    <Text variant="footnote" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
      {[PAUSE_LABELS[metrics.phase], ...values].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** One line: time, distance and average pace. */
export function RecordingStatus(): ReactNode {
  const metrics = useLiveMetrics();
  return metrics && <StatusLine metrics={metrics} />;
}
