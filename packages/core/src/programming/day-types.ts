import type { History } from '../history';
import { sum } from '../math';
import { getAllSets, getMeanRpe, type DayType } from '../sessions';
import { addDays, type LocalDate } from '../time';

const LOW_READINESS = 40;
const FATIGUE_RPE = 9.5;
const FATIGUE_WINDOW_DAYS = 14;

export interface DayPrescription {
  label: string;
  setCount: number;
  reps: number;
  repRange: string;
  e1rmFraction: number;
  targetRpe: number;
  next: DayType;
}

export const DAY_PRESCRIPTIONS: Record<DayType, DayPrescription> = {
  volume: {
    label: 'Volume',
    setCount: 4,
    reps: 9,
    repRange: '8–10',
    e1rmFraction: 0.7,
    targetRpe: 7,
    next: 'medium',
  },
  medium: {
    label: 'Medium',
    setCount: 4,
    reps: 6,
    repRange: '5–6',
    e1rmFraction: 0.77,
    targetRpe: 8,
    next: 'intensity',
  },
  intensity: {
    label: 'Intensity',
    setCount: 5,
    reps: 3,
    repRange: '2–3',
    e1rmFraction: 0.85,
    targetRpe: 8.5,
    next: 'volume',
  },
};

export type BackoffCause = 'readiness' | 'effort';

/** Manual and back-off sessions do not advance the rotation. */
export function getNextDayType(history: History): DayType {
  const lastDayType = history.sessions.findLast(
    ({ dayType, isBackoff }) => dayType !== 'none' && !isBackoff,
  )?.dayType;
  return lastDayType === undefined || lastDayType === 'none' ? 'volume' : DAY_PRESCRIPTIONS[lastDayType].next;
}

export function getBackoffCause(
  history: History,
  readiness: number | null,
  today: LocalDate,
): BackoffCause | null {
  if (readiness !== null && readiness < LOW_READINESS) return 'readiness';
  const meanRpes = history
    .getSessionsSince(addDays(today, -FATIGUE_WINDOW_DAYS))
    .filter((session) => session.kind === 'strength')
    .slice(-2)
    .flatMap((session) => getMeanRpe(getAllSets(session)) ?? []);
  return meanRpes.length === 2 && sum(meanRpes) / 2 >= FATIGUE_RPE ? 'effort' : null;
}
