import {
  formatCount,
  getPlanTitle,
  hasBackoffStreak,
  SESSION_TEMPLATES,
  sum,
  type WorkoutPlan,
} from '@tracker/core';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flame from 'lucide-react-native/icons/flame';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useActiveSession, useHistory } from '../../data/hooks';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { DividedList, Row } from '../../ui/layout';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { showToast } from '../../ui/toast';
import { useEntitlement } from '../billing/use-entitlement';
import { openActiveSession } from '../start/open-active-session';
import { BackoffBanner } from './backoff-banner';
import { describePlanDuration } from './describe-plan';
import { PlanNotes } from './plan-notes';
import { LockedPlanState, RestDayState } from './plan-states';
import { PlannedExerciseRow } from './planned-exercise-row';
import { StartPlanButton } from './start-plan-button';
import { usePlan, type TodayPlan } from './use-plan';
import { usePlanChoices } from './use-plan-choices';

function openCoach(): void {
  router.dismissTo('/coach');
}

function describeTotals(plan: WorkoutPlan): string {
  return [
    plan.focus === 'full'
      ? formatCount(plan.exercises.length, 'exercise')
      : SESSION_TEMPLATES[plan.focus].label,
    formatCount(sum(plan.exercises.map(({ sets }) => sets.length)), 'set'),
    describePlanDuration(plan),
  ].join(' · ');
}

function PlanBanners({ plan, isFallback, isFetching, retryRequest }: TodayPlan): ReactNode {
  const { choices, updateChoices } = usePlanChoices();
  const canDeclineBackoff = hasBackoffStreak(useHistory());
  return (
    <>
      {isFallback && (
        <Banner
          icon={CloudOff}
          title="Coach is offline"
          message={isFetching ? 'Trying again…' : 'You can still train: your phone worked out today’s loads.'}
          action={isFetching ? undefined : { label: 'Retry', onPress: retryRequest }}
        />
      )}
      {plan.backoffCause && (
        <BackoffBanner
          cause={plan.backoffCause}
          dayType={plan.dayType}
          onDecline={canDeclineBackoff ? () => updateChoices({ isBackoffDeclined: true }) : null}
        />
      )}
      {choices.isBackoffDeclined && (
        <Banner
          icon={Flame}
          title="You chose the normal session"
          message="Stop a set early if it feels wrong."
          action={{ label: 'Undo', onPress: () => updateChoices({ isBackoffDeclined: false }) }}
        />
      )}
    </>
  );
}

function PlanExercises({ plan, generatedPlan }: TodayPlan): ReactNode {
  const { choices, editExercise } = usePlanChoices();
  const plannedIds = plan.exercises.map(({ exerciseId }) => exerciseId);
  return (
    <DividedList>
      {plan.exercises.map((planned, index) => {
        const generatedId = (generatedPlan.exercises[index] ?? planned).exerciseId;
        return (
          <PlannedExerciseRow
            key={generatedId}
            planned={planned}
            plannedIds={plannedIds}
            edit={choices.exerciseEdits[generatedId]}
            onEdit={(edit) => editExercise(generatedId, edit)}
          />
        );
      })}
    </DividedList>
  );
}

function PlanActions(todayPlan: TodayPlan): ReactNode {
  const activeKind = useActiveSession((state) => state.session?.kind);
  const isLargeText = useIsLargeText();
  return (
    <>
      {activeKind && (
        <Text variant="footnote" color="textSecondary" align="center">
          Finish your current session to start this one.
        </Text>
      )}
      <Row gap={8} wrap>
        <Button
          fill={isLargeText}
          variant="secondary"
          icon={MessageCircle}
          label="Ask coach"
          onPress={openCoach}
        />
        {activeKind ? (
          <Button fill label="Resume session" onPress={() => openActiveSession({ kind: activeKind })} />
        ) : (
          <StartPlanButton {...todayPlan} />
        )}
      </Row>
    </>
  );
}

export function PlanScreen(): ReactNode {
  const todayPlan = usePlan();
  const { choices, updateChoices } = usePlanChoices();
  const { isLoading } = useEntitlement();
  if (isLoading) {
    return (
      <Screen header={<ScreenHeader title="Preview" />}>
        <Skeleton>
          <SkeletonRows count={5} />
        </Skeleton>
      </Screen>
    );
  }
  if (!todayPlan || todayPlan.plan.exercises.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Preview" />}>
        {todayPlan ? <RestDayState onAskCoach={openCoach} /> : <LockedPlanState />}
      </Screen>
    );
  }

  function refreshPlan(): void {
    updateChoices({ variation: choices.variation + 1 });
    showToast('Plan refreshed. Your main lifts stay, so they keep progressing.');
  }

  const { plan } = todayPlan;
  const header = (
    <ScreenHeader title="Preview">
      <IconButton icon={RefreshCw} label="Refresh plan" onPress={refreshPlan} />
    </ScreenHeader>
  );
  return (
    <Screen header={header} gap={12} footer={<PlanActions {...todayPlan} />}>
      <ScreenTitle title={getPlanTitle(plan)}>{describeTotals(plan)}</ScreenTitle>
      <PlanNotes notes={plan.notes} />
      <PlanBanners {...todayPlan} />
      <PlanExercises {...todayPlan} />
    </Screen>
  );
}
