import type { CardioEntry } from '../cardio';
import type { Session } from '../sessions';

export interface HealthExport extends Pick<Session, 'title' | 'startedAt'> {
  /** The health store keeps one workout per session id, so a repeated write adds nothing. */
  sessionId: string;
  endedAt: number;
  /** Null for strength training. */
  cardio: Pick<CardioEntry, 'sport' | 'indoor' | 'distanceM' | 'poolLengthM'> | null;
}

/** Only sessions completed in this app leave it. Sending an import back out would duplicate it. */
export function isShareableSession(session: Session): session is Session & { endedAt: number } {
  const { status, source, startedAt, endedAt } = session;
  return status === 'completed' && source === 'app' && endedAt !== null && endedAt > startedAt;
}

/** Returns null unless the device `deviceId` recorded `session` and has not exported it. */
export function createHealthExport(session: Session, deviceId: string): HealthExport | null {
  if (!isShareableSession(session)) return null;
  if (session.recordingDeviceId !== deviceId || session.healthExportedAt !== null) return null;
  const { id, title, startedAt, endedAt, kind, cardio } = session;
  return { sessionId: id, title, startedAt, endedAt, cardio: kind === 'cardio' ? (cardio[0] ?? null) : null };
}
