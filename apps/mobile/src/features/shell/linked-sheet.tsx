import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { ReadinessSheet } from '../readiness/readiness-sheet';
import { openActiveSession } from '../start/open-active-session';
import { StartSheet } from '../start/start-sheet';

function closeSheet(): void {
  router.setParams({ sheet: undefined });
}

/** Like the start button, the link returns to the active session when there is one. */
function LinkedStartSheet(): ReactNode {
  const { activeSession } = useAccount().store;
  useEffect(() => {
    const session = activeSession.getSession();
    if (!session) return;
    closeSheet();
    openActiveSession(session);
  }, [activeSession]);
  return activeSession.getSession() === null && <StartSheet onClose={closeSheet} />;
}

/** Shows the sheet that a link names in its `sheet` parameter. */
export function LinkedSheet(): ReactNode {
  const { sheet } = useGlobalSearchParams<{ sheet?: string }>();
  if (sheet === 'readiness') return <ReadinessSheet onClose={closeSheet} />;
  return sheet === 'start' && <LinkedStartSheet />;
}
