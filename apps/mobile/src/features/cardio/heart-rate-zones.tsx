import {
  formatDuration,
  getHeartRateZones,
  getYear,
  predictMaxHeartRate,
  sum,
  type LocalDate,
  type Track,
} from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../data/hooks';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';
import { DetailSection } from './detail-section';

const ZONE_NAMES = ['Very easy', 'Easy', 'Moderate', 'Hard', 'Maximum'];

function formatRange(minBpm: number, nextMinBpm: number | undefined): string {
  if (nextMinBpm === undefined) return `${minBpm}+ bpm`;
  return minBpm === 0 ? `Under ${nextMinBpm} bpm` : `${minBpm}–${nextMinBpm - 1} bpm`;
}

export function HeartRateZones({ track, localDate }: { track: Track; localDate: LocalDate }): ReactNode {
  const styles = useStyles();
  const maxBpm = predictMaxHeartRate(Number(getYear(localDate)) - useProfile().birthYear);
  const zones = useMemo(() => getHeartRateZones(track, maxBpm), [track, maxBpm]);
  const totalSec = sum(zones.map(({ durationSec }) => durationSec));
  if (totalSec === 0) return null;
  return (
    <DetailSection title="Heart-rate zones" detail={`Max about ${Math.round(maxBpm)} bpm`}>
      {zones.map(({ minBpm, durationSec }, index) => {
        const percent = Math.round((100 * durationSec) / totalSec);
        return (
          <Row key={minBpm} accessible gap={8}>
            <Text variant="tableValueSmall" color="textSecondary" style={styles.number}>
              Z{index + 1}
            </Text>
            <Column style={styles.name}>
              <Text variant="footnoteStrong">{ZONE_NAMES[index]}</Text>
              <Text variant="label" color="textTertiary">
                {formatRange(minBpm, zones[index + 1]?.minBpm)}
              </Text>
            </Column>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${percent}%`, opacity: 0.48 + 0.13 * index }]} />
            </View>
            <Text variant="tableValue" align="right" style={styles.time}>
              {formatDuration(durationSec)}
            </Text>
            <Text variant="tableValueSmall" color="textSecondary" align="right" style={styles.percent}>
              {percent}%
            </Text>
          </Row>
        );
      })}
    </DetailSection>
  );
}

const useStyles = createStyles((colors) => ({
  number: { minWidth: 32 },
  name: { minWidth: 86 },
  track: { flex: 1, borderRadius: 4, backgroundColor: colors.surfaceRaised },
  bar: { height: 12, borderRadius: 4, backgroundColor: colors.danger },
  time: { minWidth: 48 },
  percent: { minWidth: 36 },
}));
