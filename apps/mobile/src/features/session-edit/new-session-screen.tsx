import { DEFAULT_PAST_SESSION_MS, type Session } from '@tracker/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { getBodyweightOnDate } from '../progress/bodyweight-log';
import { createPastSession } from './create-past-session';
import { SessionForm } from './session-form';

export function NewSessionScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const services = useServices();
  const { store } = useAccount();
  const { documents } = store;

  function createInitialSession(): Session {
    const session = createPastSession(date, store, services);
    return { ...session, endedAt: session.startedAt + DEFAULT_PAST_SESSION_MS };
  }

  function storeSession(session: Session): void {
    documents.saveBody('session', {
      ...session,
      bodyweightKg: getBodyweightOnDate(documents, session.localDate),
    });
  }

  return (
    <SessionForm
      title="Log a past workout"
      createInitialSession={createInitialSession}
      storeSession={storeSession}
    />
  );
}
