import type { RoutineBlock } from '@tracker/core';
import { router } from 'expo-router';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { attemptSave, showToast } from '../../ui/toast';
import { createPendingBlock } from '../logger/add-exercises';
import { useWorkout } from '../logger/use-workout';
import { openActiveSession } from '../start/open-active-session';

/** Returns a function that opens the logger with `blocks` as pending sets, unless a session is already active. */
export function useStartWorkout(): (title: string, blocks: readonly RoutineBlock[]) => void {
  const { documents, activeSession } = useAccount().store;
  const { createId } = useServices();
  const workout = useWorkout();
  return (title, routineBlocks) => {
    const session = activeSession.getSession();
    if (session) {
      showToast(`Finish “${session.title}” first.`, {
        label: 'Open',
        onPress: () => openActiveSession(session),
      });
      return;
    }
    const blocks = routineBlocks.map((block) => createPendingBlock(block, documents, createId));
    if (attemptSave(() => workout.startSession({ title, blocks }))) router.push('/workout');
  };
}
