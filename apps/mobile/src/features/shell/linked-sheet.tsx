import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { Account } from '../../data/account/account';
import { useAccount } from '../../data/account/account-context';
import { ReadinessSheet } from '../readiness/readiness-sheet';
import { openActiveSession } from '../start/open-active-session';
import { StartSheet } from '../start/start-sheet';

const sheetRequest = createStore<{ account: Account; name: string } | null>(() => null);

function closeSheet(): void {
  sheetRequest.setState(null);
}

/** The route of a link to a sheet. Like the start button, `start` returns to the active session if there is one. */
export function SheetLinkScreen(): null {
  const account = useAccount();
  const { name } = useLocalSearchParams<{ name: string }>();
  useEffect(() => {
    const session = account.store.activeSession.getSession();
    router.dismissTo('/');
    if (name === 'start' && session) openActiveSession(session);
    else sheetRequest.setState({ account, name });
  }, [account, name]);
  return null;
}

export function LinkedSheet(): ReactNode {
  const account = useAccount();
  const name = useStore(sheetRequest, (request) => (request?.account === account ? request.name : null));
  if (name === 'readiness') return <ReadinessSheet onClose={closeSheet} />;
  return name === 'start' && <StartSheet onClose={closeSheet} />;
}
