import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { goBack } from './go-back';
import { DiscardChangesSheet } from './sheets/discard-changes-sheet';

interface LeaveGuard {
  /** Navigates without asking; call it after saving. */
  leaveScreen: (navigate?: () => void) => void;
  /** The caller renders this. */
  leaveSheet: ReactNode;
}

/** Asks before the back button, a swipe or Android's back discards unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ navigate: () => void; isAllowed: boolean } | null>(null);
  const leaveScreen = (navigate = goBack): void => setExit({ navigate, isAllowed: true });

  usePreventRemove(hasUnsavedChanges && !exit?.isAllowed, ({ data }) => {
    setExit({ navigate: () => navigation.dispatch(data.action), isAllowed: false });
  });
  // Navigation waits for the render that lifts the guard.
  useEffect(() => {
    if (exit?.isAllowed) exit.navigate();
  }, [exit]);

  return {
    leaveScreen,
    leaveSheet: exit?.isAllowed === false && (
      <DiscardChangesSheet
        message="What you changed on this screen hasn’t been saved."
        onDiscard={() => leaveScreen(exit.navigate)}
        onClose={() => setExit(null)}
      />
    ),
  };
}
