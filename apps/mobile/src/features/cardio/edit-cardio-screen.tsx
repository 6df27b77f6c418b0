import type { ReactNode } from 'react';
import { useRouteSession } from '../session/use-route-session';
import { SessionNotFoundScreen } from '../shell/not-found-screen';
import { CardioEditor } from './cardio-editor';

export function EditCardioScreen(): ReactNode {
  const session = useRouteSession();
  const entry = session?.cardio[0];
  if (session?.kind !== 'cardio' || !entry) return <SessionNotFoundScreen />;
  return <CardioEditor isNew={false} session={session} entry={entry} />;
}
