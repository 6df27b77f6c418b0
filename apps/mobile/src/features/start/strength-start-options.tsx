import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { IconCircle } from '../../ui/icon';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { attemptSave } from '../../ui/toast';
import { useEntitlement } from '../billing/use-entitlement';
import { useWorkout } from '../logger/use-workout';
import { SavedPlanRow } from '../plan/saved-plan-row';
import { RoutineStartRows } from '../routines/routine-start-rows';

export function StrengthStartOptions({ onClose }: { onClose: () => void }): ReactNode {
  const workout = useWorkout();
  const { isEntitled } = useEntitlement();

  function openGenerator(): void {
    onClose();
    router.push(isEntitled ? '/plan' : '/paywall');
  }

  function startEmptyWorkout(): void {
    onClose();
    if (attemptSave(() => workout.startSession())) router.push('/workout');
  }

  return (
    <>
      <SavedPlanRow onStarted={onClose} />
      <DividedList>
        <ListRow
          leading={<IconCircle icon={isEntitled ? Sparkles : Lock} />}
          title="Today’s plan"
          subtitle="Exact loads, worked out for you"
          hasChevron
          onPress={openGenerator}
        />
        <RoutineStartRows onClose={onClose} />
      </DividedList>
      <Button label="Start empty workout" onPress={startEmptyWorkout} />
    </>
  );
}
