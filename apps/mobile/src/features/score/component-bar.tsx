import {
  COMPONENT_LABELS,
  getComponentPoints,
  type Score,
  type ScoreComponent,
  type ScoreDriver,
} from '@tracker/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../data/hooks';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { getComponentCopy } from './component-copy';
import { COMPONENT_ICONS } from './component-icons';
import { formatPointChange, getDeltaColor } from './score-delta';

/** The last `gain` units of `value` are drawn in the text colour. */
function ValueBar({ value, gain }: { value: number; gain: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <Row gap={2} align="stretch" style={[styles.fill, { width: `${value}%` }]}>
        {value > gain && <View style={[styles.base, { flex: value - gain }]} />}
        {gain > 0 && <View style={[styles.gain, { flex: gain }]} />}
      </Row>
    </View>
  );
}

interface ComponentBarProps {
  component: ScoreComponent;
  score: Score;
  driver: ScoreDriver | undefined;
  onPress: () => void;
}

export function ComponentBar({ component, score, driver, onPress }: ComponentBarProps): ReactNode {
  const styles = useStyles();
  const { caption } = getComponentCopy(component, score.measures, useProfile());
  const label = COMPONENT_LABELS[component];
  const value = score.values[component];
  const points = getComponentPoints(component, score.values);
  const spokenValue = value === null ? 'no value yet' : `${value} of 100, ${points} points`;
  return (
    <Pressable aria-label={`${label}, ${spokenValue}. ${caption}`} onPress={onPress} style={styles.row}>
      <Icon icon={COMPONENT_ICONS[component]} color="textSecondary" />
      <Column gap={6} fill>
        <Row gap={4} align="baseline">
          <Row align="baseline" fill wrap style={styles.labels}>
            <Text variant="bodyMedium">{label}</Text>
            <Text variant="caption" color="textTertiary">
              {caption}
            </Text>
          </Row>
          <Text variant="title3" color={value === null ? 'textTertiary' : 'textPrimary'}>
            {value ?? '—'}
          </Text>
        </Row>
        <ValueBar value={value ?? 0} gain={Math.max(0, driver?.delta ?? 0)} />
      </Column>
      <Row gap={2} style={styles.trailing}>
        <Column align="flex-end" style={styles.points}>
          {value !== null && (
            <Text variant="tableValue" color="textSecondary">
              {points}
            </Text>
          )}
          {driver && (
            <Text variant="tableValueSmall" color={getDeltaColor(driver.points)}>
              {formatPointChange(driver.points)}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} size={16} color="textTertiary" />
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  labels: { columnGap: 8 },
  trailing: { alignSelf: 'stretch' },
  points: { minWidth: 28, alignSelf: 'flex-start', paddingTop: 3 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  base: { backgroundColor: colors.accent },
  gain: { minWidth: 4, backgroundColor: colors.textPrimary },
}));
