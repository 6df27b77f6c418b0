import type { RoutineBlock, Session } from '@tracker/core';
import { router } from 'expo-router';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { attemptSave, showToast } from '../../ui/toast';
import { createPendingBlock } from '../logger/add-exercises';
import { useWorkout } from '../logger/use-workout';
import { openActiveSession } from '../start/open-active-session';

interface WorkoutTemplate extends Pick<Session, 'title' | 'routineId'> {
  blocks: readonly RoutineBlock[];
}

/** Returns a function that opens the logger with the sets of `template` pending, unless a session is already active. */
export function useStartWorkout(): (template: WorkoutTemplate) => void {
  const { documents, activeSession } = useAccount().store;
  const { createId } = useServices();
  const workout = useWorkout();
  return (template) => {
    const session = activeSession.getSession();
    if (session) {
      showToast(`Finish “${session.title}” first.`, {
        label: 'Open',
        onPress: () => openActiveSession(session),
      });
      return;
    }
    const blocks = template.blocks.map((block) => createPendingBlock(block, documents, createId));
    if (attemptSave(() => workout.startSession({ ...template, blocks }))) router.push('/workout');
  };
}
