import { router } from 'expo-router';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { attemptSave, showToast } from '../../ui/toast';
import { openActiveSession } from '../start/open-active-session';
import { startTemplate, type WorkoutTemplate } from './workout-template';

/** Returns a function that opens the logger with the sets of `template` pending, unless a session is already active. */
export function useStartWorkout(): (template: WorkoutTemplate) => void {
  const { store } = useAccount();
  const services = useServices();
  return (template) => {
    const session = store.activeSession.getSession();
    if (session) {
      showToast(`Finish “${session.title}” first.`, {
        label: 'Open',
        onPress: () => openActiveSession(session),
      });
      return;
    }
    if (attemptSave(() => startTemplate(template, store, services))) router.push('/workout');
  };
}
