import { createSession, DEFAULT_PAST_SESSION_MS, getPastSessionStart, type Session } from '@tracker/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { getProfile } from '../../data/store/selectors';
import { useServices } from '../../platform/services-context';
import { getBodyweightOnDate } from '../progress/bodyweight-log';
import { SessionForm } from './session-form';

export function NewSessionScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { clock, createId } = useServices();
  const { documents, deviceId } = useAccount().store;

  function createInitialSession(): Session {
    const now = clock.getNow();
    const startedAt = getPastSessionStart(date, now, clock.getUtcOffsetMin(now));
    return createSession({
      id: createId(),
      startedAt,
      endedAt: startedAt + DEFAULT_PAST_SESSION_MS,
      utcOffsetMin: clock.getUtcOffsetMin(startedAt),
      bodyweightKg: getProfile(documents).bodyweightKg,
      recordingDeviceId: deviceId,
    });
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
