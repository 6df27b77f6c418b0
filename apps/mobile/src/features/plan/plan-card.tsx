import { getPlannedKg, getPlanTitle, type PlannedExercise, type WorkoutPlan } from '@tracker/core';
import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useCatalog, useLoadContext } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { useIsShortScreen } from '../../ui/screen-height';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { BACKOFF_TITLES } from './backoff-banner';
import { describePlanDuration, describePlanScheme } from './describe-plan';
import { PlanNotes } from './plan-notes';
import { LockedPlanState, RestDayState } from './plan-states';
import { needsStartingLoad, PlannedLoad } from './planned-load';
import { RotationIndicator } from './rotation-indicator';
import { usePlan } from './use-plan';
import { useStartPlan } from './use-start-plan';

function PlanSummaryRow({ planned }: { planned: PlannedExercise }): ReactNode {
  const context = useLoadContext(planned.exerciseId);
  const minHeight = useIsShortScreen() ? 28 : 35;
  return (
    <Row gap={12} style={{ minHeight }}>
      <LoadGlyph kg={getPlannedKg(planned)} context={context} width={42} />
      <Text variant="bodyMedium" fill>
        {context.exercise.name}
      </Text>
      <PlannedLoad planned={planned} context={context} />
    </Row>
  );
}

/** The title, main lifts and accessories of a plan, for use inside a card. */
export function PlanSummary({ plan, isFallback }: { plan: WorkoutPlan; isFallback: boolean }): ReactNode {
  const { getExercise } = useCatalog();
  const mainLifts = plan.exercises.filter(({ role }) => role === 'main');
  const listedExercises = mainLifts.length > 0 ? mainLifts : plan.exercises;
  const otherNames = plan.exercises
    .filter((planned) => !listedExercises.includes(planned))
    .map(({ exerciseId }) => getExercise(exerciseId).name);
  return (
    <Column gap={8}>
      <Row gap={8}>
        <Column fill>
          <Text role="heading" variant="title2">
            {getPlanTitle(plan)}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {describePlanScheme(plan, getExercise)} · {describePlanDuration(plan)}
          </Text>
        </Column>
        <RotationIndicator dayType={plan.dayType} />
      </Row>
      {(plan.backoffCause !== null || isFallback) && (
        <Row gap={6} wrap>
          {plan.backoffCause && (
            <Badge label={BACKOFF_TITLES[plan.backoffCause]} icon={BatteryLow} tone="warning" />
          )}
          {isFallback && <Badge label="Coach is offline. You can still train" icon={CloudOff} />}
        </Row>
      )}
      <PlanNotes notes={plan.notes} />
      <Column>
        {listedExercises.map((planned, index) => (
          <PlanSummaryRow key={index} planned={planned} />
        ))}
      </Column>
      {otherNames.length > 0 && (
        <Text variant="footnote" color="textSecondary">
          Then {otherNames.join(' · ')}
        </Text>
      )}
    </Column>
  );
}

export function PlanCard(): ReactNode {
  const todayPlan = usePlan();
  const startPlan = useStartPlan();
  const isLargeText = useIsLargeText();
  if (!todayPlan)
    return (
      <Card>
        <LockedPlanState />
      </Card>
    );
  const { plan, isFallback } = todayPlan;
  if (plan.exercises.length === 0)
    return (
      <Card>
        <RestDayState onAskCoach={() => router.navigate('/coach')} />
      </Card>
    );

  function startWorkout(): void {
    if (plan.exercises.some(needsStartingLoad)) router.push('/plan');
    else if (startPlan(plan)) router.push('/workout');
  }

  return (
    <Card gap={12}>
      <PlanSummary plan={plan} isFallback={isFallback} />
      <Row gap={8} wrap>
        <Button fill size="medium" label="Start workout" onPress={startWorkout} />
        <Button
          fill={isLargeText}
          size="medium"
          variant="secondary"
          label="Preview"
          onPress={() => router.push('/plan')}
        />
      </Row>
    </Card>
  );
}
