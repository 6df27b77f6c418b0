import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../data/account/account-context';
import { openActiveSession } from '../start/open-active-session';

/** Returns to the session that was active when the app was closed, unless a link opened another screen. */
export function useReopenActiveSession(): void {
  const { activeSession } = useAccount().store;
  const pathname = usePathname();
  const reopenSession = useEffectEvent(() => {
    const session = activeSession.getSession();
    if (session && pathname === '/') openActiveSession(session);
  });
  useEffect(() => reopenSession(), []);
}
