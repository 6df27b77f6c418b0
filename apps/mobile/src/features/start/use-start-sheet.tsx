import { useState, type ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { openActiveSession } from './open-active-session';
import { StartSheet } from './start-sheet';

interface StartSheetControl {
  /** Returns to the active session instead, when there is one. */
  openStartSheet: () => void;
  /** The caller renders this. */
  startSheet: ReactNode;
}

export function useStartSheet(): StartSheetControl {
  const { activeSession } = useAccount().store;
  const [isOpen, setIsOpen] = useState(false);
  return {
    openStartSheet() {
      const session = activeSession.getSession();
      if (session) openActiveSession(session);
      else setIsOpen(true);
    },
    startSheet: isOpen && <StartSheet onClose={() => setIsOpen(false)} />,
  };
}
