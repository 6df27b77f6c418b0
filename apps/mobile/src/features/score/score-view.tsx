import { describeScoreBasis, MAX_SCORE, SCORE_COMPONENTS, type ScoreComponent } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { useHasPulled } from '../../data/hooks';
import { Card, Column, Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { RankingCard } from '../ranking/ranking-card';
import { StartPrompt } from '../start/start-prompt';
import { ComponentBar } from './component-bar';
import { ComponentSheet } from './component-sheet';
import { DeltaBadge, describeRecentDay, findDriver } from './score-delta';
import { ScoreTotal } from './score-dial';
import { ScoreTrend } from './score-trend';
import { DEFAULT_TREND_RANGE, TrendRangeSelect } from './trend-range-select';
import { useScore, type ScoreState } from './use-score';

function NoScoreCard(): ReactNode {
  return (
    <Card>
      <StartPrompt
        title="No score yet"
        message={`Finish a session to get a score out of ${MAX_SCORE}. You don’t need a watch or ring.`}
        actionLabel="Start a session"
      />
    </Card>
  );
}

function TotalAndTrend({ score, change }: ScoreState): ReactNode {
  const [range, setRange] = useState(DEFAULT_TREND_RANGE);
  const isLargeText = useIsLargeText();
  const rangeSelect = <TrendRangeSelect range={range} onChange={setRange} />;
  return (
    <Column gap={4}>
      <Row gap={12}>
        <ScoreTotal variant="display2" total={score.total} />
        <Column gap={2} align="flex-start" fill>
          {change?.delta ? (
            <DeltaBadge delta={change.delta} suffix={describeRecentDay(change.current.date, score.date)} />
          ) : null}
          <Text aria-hidden variant="footnote" color="textSecondary">
            of {MAX_SCORE}
          </Text>
        </Column>
        {!isLargeText && rangeSelect}
      </Row>
      {isLargeText && rangeSelect}
      <ScoreTrend dayCount={range.dayCount} />
    </Column>
  );
}

function ComponentList({ score, change }: ScoreState): ReactNode {
  const [openComponent, setOpenComponent] = useState<ScoreComponent | null>(null);
  const basis = score.total === null ? null : describeScoreBasis(score.values);
  const isLargeText = useIsLargeText();
  // A first score has nothing to be a gain over.
  const markedChange = change?.delta === null ? null : change;
  return (
    <Column>
      <Section
        title={basis === null ? 'What makes your score' : `${basis} parts`}
        detail={isLargeText ? undefined : 'Points'}
      />
      {SCORE_COMPONENTS.map((component) => (
        <ComponentBar
          key={component}
          component={component}
          score={score}
          driver={findDriver(markedChange, component)}
          onPress={() => setOpenComponent(component)}
        />
      ))}
      {openComponent && (
        <ComponentSheet component={openComponent} score={score} onClose={() => setOpenComponent(null)} />
      )}
    </Column>
  );
}

export function ScoreView(): ReactNode {
  const scoreState = useScore();
  if (!useHasPulled()) {
    return (
      <Skeleton>
        <SkeletonBlock width={120} height={64} />
        <SkeletonBlock height={112} />
        <SkeletonRows count={SCORE_COMPONENTS.length} />
      </Skeleton>
    );
  }
  return (
    <Column gap={12}>
      {scoreState.score.total === null ? <NoScoreCard /> : <TotalAndTrend {...scoreState} />}
      <ComponentList {...scoreState} />
      <RankingCard />
    </Column>
  );
}
