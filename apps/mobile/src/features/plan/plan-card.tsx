import {
  DAY_PRESCRIPTIONS,
  dayTypeSchema,
  estimatePlanDurationSec,
  formatMinutes,
  formatWeight,
  getPlanTitle,
  type DayType,
  type PlannedExercise,
} from '@tracker/core';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeRequestError } from '../../data/api-client';
import { useLoadContext } from '../../data/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';
import { usePlan, useStartPlan } from './use-plan';

function RotationIndicator({ dayType }: { dayType: DayType }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden gap={4} align="flex-end">
      {dayTypeSchema.options.map((option, index) => (
        <Column key={option} gap={2} align="center">
          <View
            style={{
              width: 26,
              height: 10 + 6 * index,
              borderRadius: 4,
              backgroundColor: option === dayType ? colors.accent : colors.border,
            }}
          />
          <Text
            variant="label"
            allowFontScaling={false}
            color={option === dayType ? 'accent' : 'textTertiary'}
          >
            {DAY_PRESCRIPTIONS[option].label.slice(0, 3)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function PlanCardRow({ planned }: { planned: PlannedExercise }): ReactNode {
  const context = useLoadContext(planned.exerciseId);
  const kg = planned.sets.at(-1)?.kg ?? 0;
  return (
    <Row gap={12} style={{ minHeight: 35 }}>
      <LoadGlyph kg={kg} context={context} width={42} />
      <Text variant="bodyMedium" fill>
        {context.exercise.name}
      </Text>
      <Quantity value={formatWeight(kg, context.unit)} unit={context.unit} />
    </Row>
  );
}

export function PlanCard(): ReactNode {
  const { data: plan, error, refetch } = usePlan();
  const startPlan = useStartPlan();
  if (error)
    return (
      <Banner
        icon={CloudOff}
        title="No plan yet"
        message={describeRequestError(error)}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  if (!plan)
    return (
      <Skeleton>
        <SkeletonBlock height={280} radius={RADII.card} />
      </Skeleton>
    );

  const day = DAY_PRESCRIPTIONS[plan.dayType];
  return (
    <Card gap={8}>
      <Row gap={8}>
        <Column fill>
          <Text role="heading" variant="title2">
            {getPlanTitle(plan)}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {day.setCount} × {day.repRange} at {Math.round(day.e1rmFraction * 100)}% · about{' '}
            {formatMinutes(estimatePlanDurationSec(plan))}
          </Text>
        </Column>
        <RotationIndicator dayType={plan.dayType} />
      </Row>
      <Column>
        {plan.exercises.map((planned) => (
          <PlanCardRow key={planned.exerciseId} planned={planned} />
        ))}
      </Column>
      <Row gap={8} wrap>
        <Button
          fill
          size="medium"
          label="Start workout"
          onPress={() => {
            if (startPlan(plan)) router.push('/workout');
          }}
        />
        <Button size="medium" variant="secondary" label="Preview" onPress={() => router.push('/plan')} />
      </Row>
    </Card>
  );
}
