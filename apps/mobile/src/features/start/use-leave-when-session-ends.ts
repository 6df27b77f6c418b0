import type { Session } from '@tracker/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useActiveSession, useDocumentStore } from '../../data/hooks';
import { goBack } from '../../ui/go-back';

/** Replaces the calling screen with the Summary when its session is finished, and leaves when it is discarded. */
export function useLeaveWhenSessionEnds(kind: Session['kind']): void {
  const documents = useDocumentStore();
  const isFocused = useIsFocused();
  const activeId = useActiveSession(({ session }) => (session?.kind === kind ? session.id : null));
  const [initialId] = useState(activeId);
  useEffect(() => {
    if (activeId !== null || !isFocused) return;
    if (initialId !== null && documents.getBody('session', initialId))
      router.replace(`/summary/${initialId}`);
    else goBack();
  }, [activeId, initialId, isFocused, documents]);
}
