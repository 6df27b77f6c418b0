import {
  formatDuration,
  getAge,
  getHeartRateZones,
  predictMaxHeartRate,
  sum,
  type LocalDate,
  type Track,
} from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useProfile } from '../../data/hooks';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/typography';
import { DetailSection } from './detail-section';

const ZONE_NAMES = ['Very easy', 'Easy', 'Moderate', 'Hard', 'Maximum'];

function formatRange(minBpm: number, nextMinBpm: number | undefined): string {
  if (nextMinBpm === undefined) return `${minBpm}+ bpm`;
  return minBpm === 0 ? `Under ${nextMinBpm} bpm` : `${minBpm}–${nextMinBpm - 1} bpm`;
}

function ZoneBar({ index, percent }: { index: number; percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, opacity: 0.48 + 0.13 * index }]} />
    </View>
  );
}

export function HeartRateZones({ track, localDate }: { track: Track; localDate: LocalDate }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const maxBpm = predictMaxHeartRate(getAge(useProfile(), localDate));
  const zones = useMemo(() => getHeartRateZones(track, maxBpm), [track, maxBpm]);
  const totalSec = sum(zones.map(({ durationSec }) => durationSec));
  if (totalSec === 0) return null;
  return (
    <DetailSection title="Heart-rate zones" detail={`Max about ${Math.round(maxBpm)} bpm`}>
      {zones.map(({ minBpm, durationSec }, index) => {
        const percent = Math.round((100 * durationSec) / totalSec);
        return (
          <Column key={minBpm} accessible gap={4}>
            <Row gap={8}>
              <Text variant="tableValueSmall" color="textSecondary" style={{ minWidth: 32 }}>
                Z{index + 1}
              </Text>
              <Column fill={isLargeText} style={{ minWidth: isLargeText ? 0 : 86 * fontScale }}>
                <Text variant="footnoteStrong">{ZONE_NAMES[index]}</Text>
                <Text variant="label" color="textTertiary">
                  {formatRange(minBpm, zones[index + 1]?.minBpm)}
                </Text>
              </Column>
              {!isLargeText && (
                <Column fill>
                  <ZoneBar index={index} percent={percent} />
                </Column>
              )}
              <Text variant="tableValue" align="right" style={{ minWidth: isLargeText ? 0 : 48 * fontScale }}>
                {formatDuration(durationSec)}
              </Text>
              <Text
                variant="tableValueSmall"
                color="textSecondary"
                align="right"
                style={{ minWidth: 36 * fontScale }}
              >
                {percent}%
              </Text>
            </Row>
            {isLargeText && <ZoneBar index={index} percent={percent} />}
          </Column>
        );
      })}
    </DetailSection>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: 4, backgroundColor: colors.surfaceRaised },
  bar: { height: 12, borderRadius: 4, backgroundColor: colors.danger },
}));
