import {
  analyzeCardioEntry,
  createCardioEntry,
  getCardioTitle,
  isPoolSwim,
  isPossibleSpeed,
  type Sport,
} from '../cardio';
import { MAX_NAME_LENGTH } from '../limits';
import { roundToDecimals } from '../math';
import type { Profile } from '../profile';
import { findBodyweightKg, type BodyweightEntry } from '../progress/bodyweight';
import { createSession, sessionSchema, type Session } from '../sessions';
import { SECOND_MS, toLocalDate } from '../time';
import { getDistanceUnit } from '../units';

/** Absent, null and 0 all mean "not measured", because sources use all three. */
export interface WorkoutMeasurements {
  /** Excludes pauses. */
  durationSec?: number | null;
  distanceM?: number | null;
  elevationGainM?: number | null;
  avgHr?: number | null;
  maxHr?: number | null;
  avgPowerW?: number | null;
  poolLengthM?: number | null;
}

/** A cardio workout that the health store or a provider recorded. */
export interface ExternalWorkout extends WorkoutMeasurements {
  /** `provider:externalId`. */
  sourceId: string;
  title?: string | null;
  sport: Sport;
  indoor: boolean;
  startedAt: number;
  endedAt: number;
  utcOffsetMin: number;
}

export interface ExternalSessionContext {
  source: 'health' | 'platform';
  profile: Pick<Profile, 'unit' | 'bodyweightKg'>;
  /** In date order. */
  bodyweightEntries: readonly BodyweightEntry[];
  createId: () => string;
}

function parseMeasurement(value: number | null | undefined, decimalCount = 0): number | null {
  return value && value > 0 ? roundToDecimals(value, decimalCount) : null;
}

/** Returns null for a workout without a duration or with an invalid time. An impossible distance is dropped. */
export function createExternalSession(
  workout: ExternalWorkout,
  { source, profile, bodyweightEntries, createId }: ExternalSessionContext,
): Session | null {
  const { sport, indoor, startedAt, endedAt, utcOffsetMin } = workout;
  const elapsedSec = parseMeasurement((endedAt - startedAt) / SECOND_MS);
  if (!elapsedSec) return null;
  const durationSec = Math.min(elapsedSec, parseMeasurement(workout.durationSec) ?? elapsedSec);
  const distanceM = parseMeasurement(workout.distanceM, 2) ?? 0;
  const entry = createCardioEntry({
    id: createId(),
    sport,
    indoor,
    durationSec,
    distanceM: isPossibleSpeed(sport, distanceM, durationSec) ? distanceM : 0,
    elevationGainM: parseMeasurement(workout.elevationGainM, 1),
    avgHr: parseMeasurement(workout.avgHr),
    maxHr: parseMeasurement(workout.maxHr),
    avgPowerW: parseMeasurement(workout.avgPowerW),
    poolLengthM: isPoolSwim(workout) ? parseMeasurement(workout.poolLengthM, 2) : null,
  });
  const session = createSession({
    id: createId(),
    kind: 'cardio',
    status: 'completed',
    title: workout.title?.trim().slice(0, MAX_NAME_LENGTH) || getCardioTitle(entry),
    startedAt,
    endedAt,
    utcOffsetMin,
    bodyweightKg:
      findBodyweightKg(bodyweightEntries, toLocalDate(startedAt, utcOffsetMin)) ?? profile.bodyweightKg,
    source,
    sourceIds: [workout.sourceId],
    cardio: [analyzeCardioEntry(entry, getDistanceUnit(profile.unit))],
  });
  return sessionSchema.safeParse(session).data ?? null;
}
