import { randomUUID } from 'node:crypto';
import {
  analyzeCardioEntry,
  createCardioEntry,
  getCardioTitle,
  type CardioEntry,
  type Session,
} from '../src';
import { buildSession } from './builders';

/** Returns a completed session, by default an outdoor 5 km run in 25:00, with best efforts from its totals. */
export function buildCardioSession(
  entryFields: Partial<CardioEntry> = {},
  fields: Partial<Session> = {},
): Session {
  const entry = createCardioEntry({
    id: randomUUID(),
    sport: 'run',
    indoor: false,
    distanceM: 5000,
    durationSec: 1500,
    ...entryFields,
  });
  return buildSession({
    kind: 'cardio',
    title: getCardioTitle(entry),
    cardio: [analyzeCardioEntry(entry, 'km')],
    ...fields,
  });
}
