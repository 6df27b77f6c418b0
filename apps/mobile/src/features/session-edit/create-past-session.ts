import { createSession, getPastSessionStart, type Session } from '@tracker/core';
import type { LocalStore } from '../../data/store/local-store';
import { getProfile } from '../../data/store/selectors';
import type { Services } from '../../platform/services';

/** Returns the first draft of a session that is logged afterwards. `date` is the route's unchecked parameter. */
export function createPastSession(
  date: string | undefined,
  { documents, deviceId }: LocalStore,
  { clock, createId }: Services,
): Session {
  const now = clock.getNow();
  const startedAt = getPastSessionStart(date, now, clock.getUtcOffsetMin(now));
  return createSession({
    id: createId(),
    startedAt,
    utcOffsetMin: clock.getUtcOffsetMin(startedAt),
    bodyweightKg: getProfile(documents).bodyweightKg,
    recordingDeviceId: deviceId,
  });
}
