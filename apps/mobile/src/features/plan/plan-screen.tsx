import {
  estimatePlanDurationSec,
  formatCount,
  formatDuration,
  formatMinutes,
  formatWeight,
  getPlanTitle,
  sum,
  type PlannedExercise,
} from '@tracker/core';
import { Redirect, router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeRequestError } from '../../data/api-client';
import { useLoadContext } from '../../data/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, DividedList, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useEntitlement } from '../billing/use-entitlement';
import { usePlan, useStartPlan } from './use-plan';

function PlannedExerciseRow({ planned }: { planned: PlannedExercise }): ReactNode {
  const context = useLoadContext(planned.exerciseId);
  const set = planned.sets.at(-1);
  if (!set) return null;
  return (
    <Row gap={12} align="flex-start" style={{ paddingVertical: 16 }}>
      <LoadGlyph kg={set.kg} context={context} width={50} />
      <Column gap={8} fill>
        <Row gap={8} align="flex-start">
          <Column fill>
            <Text variant="title3">{context.exercise.name}</Text>
            <Text variant="footnote" color="textSecondary">
              {planned.sets.length} × {set.reps} · RPE {set.rpe} · rest {formatDuration(planned.restSec)}
            </Text>
          </Column>
          <Quantity variant="title1" value={formatWeight(set.kg, context.unit)} unit={context.unit} />
        </Row>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong" color="accent">
            Why this load{' '}
          </Text>{' '}
          {planned.reason}
        </Text>
      </Column>
    </Row>
  );
}

export function PlanScreen(): ReactNode {
  const { isEntitled } = useEntitlement();
  const { data: plan, error, refetch } = usePlan();
  const startPlan = useStartPlan();
  if (!isEntitled) return <Redirect href="/paywall" />;

  const header = <ScreenHeader title="Preview" />;
  if (!plan) {
    return (
      <Screen header={header}>
        {error ? (
          <EmptyState
            icon={CloudOff}
            title="No plan yet"
            message={describeRequestError(error)}
            action={{ label: 'Try again', onPress: () => void refetch() }}
          />
        ) : (
          <Skeleton>
            <SkeletonRows count={5} />
          </Skeleton>
        )}
      </Screen>
    );
  }
  const setCount = sum(plan.exercises.map(({ sets }) => sets.length));
  return (
    <Screen
      header={header}
      gap={8}
      footer={
        <Button
          label="Start workout"
          onPress={() => {
            if (startPlan(plan)) router.replace('/workout');
          }}
        />
      }
    >
      <ScreenTitle title={getPlanTitle(plan)}>
        {formatCount(plan.exercises.length, 'exercise')} · {formatCount(setCount, 'set')} · about{' '}
        {formatMinutes(estimatePlanDurationSec(plan))}
      </ScreenTitle>
      <DividedList>
        {plan.exercises.map((planned) => (
          <PlannedExerciseRow key={planned.exerciseId} planned={planned} />
        ))}
      </DividedList>
    </Screen>
  );
}
