import { convertPlanToManualSession, type WorkoutPlan } from '@tracker/core';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useCatalog } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { IconCircle } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { attemptSave } from '../../ui/toast';
import { useEntitlement } from '../billing/use-entitlement';
import { useWorkout } from '../logger/use-workout';
import { usePlanStore } from './plan-store';

/** After a lapse, starts the last generated plan as a plain template. Renders nothing for a subscriber. */
export function SavedPlanRow({ onStarted }: { onStarted?: () => void }): ReactNode {
  const { isEntitled } = useEntitlement();
  const lastPlan = useStore(usePlanStore(), (state) => state.lastPlan);
  const { getExercise } = useCatalog();
  const { createId } = useServices();
  const workout = useWorkout();
  if (isEntitled || !lastPlan || lastPlan.exercises.length === 0) return null;

  function startTemplate(plan: WorkoutPlan): void {
    if (!attemptSave(() => workout.startSession(convertPlanToManualSession(plan, createId)))) return;
    onStarted?.();
    router.push('/workout');
  }

  return (
    <ListRow
      leading={<IconCircle icon={ClipboardList} />}
      title="Your last plan"
      subtitle={lastPlan.exercises.map(({ exerciseId }) => getExercise(exerciseId).name).join(', ')}
      hasChevron
      onPress={() => startTemplate(lastPlan)}
    />
  );
}
