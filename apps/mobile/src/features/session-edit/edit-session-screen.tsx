import type { Session } from '@tracker/core';
import type { ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { useRouteSession } from '../session/use-route-session';
import { SessionNotFoundScreen } from '../shell/not-found-screen';
import { SessionForm } from './session-form';

export function EditSessionScreen(): ReactNode {
  const documents = useDocumentStore();
  const session = useRouteSession();
  if (session?.kind !== 'strength') return <SessionNotFoundScreen />;

  // Imports and the health export can change these fields while the form is open.
  const { sourceIds, healthExportedAt } = session;
  const storeSession = (edited: Session): void =>
    documents.saveBody('session', { ...edited, sourceIds, healthExportedAt });
  return (
    <SessionForm
      key={session.id}
      title="Edit session"
      createInitialSession={() => session}
      storeSession={storeSession}
    />
  );
}
