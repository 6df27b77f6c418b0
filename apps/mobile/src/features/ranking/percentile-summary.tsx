import { describeCohort, formatCount, formatPercentile, type Ranking } from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../data/hooks';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

const TICK_COUNT = 20;

/** A position on a scale. The ticks are of equal height, because the server sends no distribution. */
function PercentileScale({ percentile }: { percentile: number }): ReactNode {
  const styles = useStyles();
  const userIndex = Math.floor((percentile / 100) * TICK_COUNT);
  return (
    <Row aria-hidden gap={2} align="flex-end">
      {Array.from({ length: TICK_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.tick, index < userIndex && styles.lowerTick, index === userIndex && styles.userTick]}
        />
      ))}
    </Row>
  );
}

interface PercentileSummaryProps {
  ranking: Extract<Ranking, { status: 'ranked' }>;
  isOutdated: boolean;
}

export function PercentileSummary({ ranking, isOutdated }: PercentileSummaryProps): ReactNode {
  const { unit } = useProfile();
  return (
    <Column accessible gap={2}>
      <Row justify="space-between" wrap>
        <Row gap={6} align="baseline">
          <Text variant="largeTitle">{formatPercentile(ranking.percentile)}</Text>
          <Text variant="footnote" color="textSecondary">
            percentile
          </Text>
        </Row>
        <PercentileScale percentile={ranking.percentile} />
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {describeCohort(ranking.cohort, unit)}
        </Text>
        <Text variant="caption" color="textTertiary">
          {isOutdated ? 'As of your last sync' : formatCount(ranking.memberCount, 'lifter')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tick: { width: 5, height: 14, borderRadius: RADII.pill, backgroundColor: colors.border },
  lowerTick: { backgroundColor: colors.borderStrong },
  userTick: { height: 28, backgroundColor: colors.accent },
}));
