import { formatCount, formatRelativeDate, getAllSets, isLogged, MINUTE_MS } from '@tracker/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useDocumentSelector, useDocumentStore } from '../../data/hooks';
import { useNow, useToday } from '../../platform/use-clock';
import { Banner } from '../../ui/banner';
import { attemptSave } from '../../ui/toast';
import { findAbandonedSession, saveAbandonedSession } from './unfinished-sessions';

export function UnfinishedSessionBanner(): ReactNode {
  const documents = useDocumentStore();
  const today = useToday();
  const now = useNow(MINUTE_MS);
  const session = useDocumentSelector(() => findAbandonedSession(documents, now));
  if (!session) return null;
  const sets = formatCount(getAllSets(session).filter(isLogged).length, 'set');
  return (
    <Banner
      icon={Smartphone}
      title="Unfinished on another device"
      message={`${session.title} · ${formatRelativeDate(session.localDate, today)} · ${sets}`}
      action={{
        label: 'Save',
        onPress: () => attemptSave(() => saveAbandonedSession(documents, session, now)),
      }}
    />
  );
}
