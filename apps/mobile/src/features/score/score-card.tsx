import {
  COMPONENT_LABELS,
  describeScoreBasis,
  EMPTY_COMPONENT_VALUES,
  MAX_SCORE,
  SCORE_COMPONENTS,
} from '@tracker/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasPulled } from '../../data/hooks';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/typography';
import { COMPONENT_ICONS } from './component-icons';
import { DeltaBadge, describeRecentDay, hasRisen } from './score-delta';
import { DIAL_MAX_FONT_SCALE, DialCaption, ScoreDial, ScoreTotal } from './score-dial';
import { useScore, type ScoreState } from './use-score';

const DIAL_SIZE = 132;

function describeChange({ score, change }: ScoreState): string {
  if (score.total === null) return 'Your score appears after your first session.';
  if (!change) return 'No change in the last week.';
  const { previous, current, delta, drivers } = change;
  if (delta === null) return 'Your first score.';
  const day = describeRecentDay(current.date, score.date);
  const driver = drivers.find(({ points }) => points * delta > 0);
  if (!driver) return `Your score held steady ${day}.`;
  const label = COMPONENT_LABELS[driver.component];
  const from = previous.values[driver.component];
  const to = current.values[driver.component];
  if (to === null) return `${label} stopped counting ${day}.`;
  if (from === null) return `${label} started counting ${day}, at ${to}.`;
  return `${label} ${to > from ? 'rose' : 'fell'} from ${from} to ${to} ${day}.`;
}

function ComponentStrip({ score, change }: ScoreState): ReactNode {
  return (
    <Row justify="space-between" style={styles.strip}>
      {SCORE_COMPONENTS.map((component) => {
        const value = score.values[component];
        const isHighlighted = hasRisen(change, component);
        const valueColor = value === null ? 'textTertiary' : 'textPrimary';
        return (
          <Column
            key={component}
            aria-label={`${COMPONENT_LABELS[component]} ${value ?? 'missing'}`}
            gap={4}
            align="center"
          >
            <Icon
              icon={COMPONENT_ICONS[component]}
              size={16}
              color={isHighlighted ? 'accent' : 'textTertiary'}
            />
            <Text variant="tableValue" color={isHighlighted ? 'accent' : valueColor}>
              {value ?? '—'}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

function ScoreOverview(): ReactNode {
  const { score, change } = useScore();
  const isLargeText = useIsLargeText();
  const initialScore = change?.previous ?? score;
  const basis = score.total === null ? null : describeScoreBasis(score.values);
  return (
    <Pressable
      onPress={() => router.navigate('/progress?view=score')}
      style={isLargeText ? styles.stackedCard : styles.card}
    >
      <ScoreDial
        size={isLargeText ? DIAL_SIZE * DIAL_MAX_FONT_SCALE : DIAL_SIZE}
        values={score.total === null ? EMPTY_COMPONENT_VALUES : score.values}
        initialValues={change?.previous.values}
      >
        <ScoreTotal variant="display4" total={score.total} initialTotal={initialScore.total} />
        <DialCaption>{`of ${MAX_SCORE}`}</DialCaption>
      </ScoreDial>
      <Column gap={4} fill={!isLargeText} style={isLargeText && styles.stackedDetails}>
        <Row>
          <Row gap={8} fill wrap>
            <Text variant="headline">Fitness score</Text>
            {change?.delta ? <DeltaBadge delta={change.delta} /> : null}
          </Row>
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </Row>
        <Text variant="footnote" color="textSecondary">
          {describeChange({ score, change })}
        </Text>
        {basis !== null && (
          <Text variant="caption" color="textTertiary">
            {basis}
          </Text>
        )}
        <ComponentStrip score={score} change={change} />
      </Column>
    </Pressable>
  );
}

/** Shows a skeleton during the first pull, when the score of a partial history would be wrong. */
export function ScoreCard(): ReactNode {
  if (useHasPulled()) return <ScoreOverview />;
  return (
    <Skeleton>
      <Row gap={16}>
        <SkeletonBlock width={DIAL_SIZE} height={DIAL_SIZE} radius={RADII.pill} />
        <Column gap={12} fill>
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock height={12} />
          <SkeletonBlock height={36} />
        </Column>
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  stackedCard: { alignItems: 'center', gap: 12 },
  stackedDetails: { alignSelf: 'stretch' },
  strip: { paddingTop: 6 },
});
