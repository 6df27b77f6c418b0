import { getEpleyFactor } from '../records';
import type { DayType } from '../sessions';

export const BACKOFF_FACTOR = 0.9;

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

/** Returns the fraction of the working e1RM at which `reps` take the effort of the day's usual sets. */
export function getE1rmFraction(dayType: DayType, reps: number): number {
  const day = DAY_PRESCRIPTIONS[dayType];
  return day.e1rmFraction * (getEpleyFactor(day.reps) / getEpleyFactor(reps));
}
