import { createCardioEntry, getCardioTitle, type Session } from '@tracker/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { createPastSession } from '../session-edit/create-past-session';
import { CardioEditor } from './cardio-editor';

export function NewCardioScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const services = useServices();
  const { store } = useAccount();
  const [entry] = useState(() =>
    createCardioEntry({ id: services.createId(), sport: 'run', indoor: false, distanceM: 0, durationSec: 0 }),
  );
  const [session] = useState<Session>(() => ({
    ...createPastSession(date, store, services),
    kind: 'cardio',
    status: 'completed',
    title: getCardioTitle(entry),
  }));
  return <CardioEditor isNew session={session} entry={entry} />;
}
