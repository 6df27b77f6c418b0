import { randomUUID } from 'node:crypto';
import {
  addDays,
  createCardioEntry,
  createReadinessEntry,
  ScoreCalculator,
  SECOND_MS,
  type BodyweightEntry,
  type CardioEntry,
  type Profile,
  type ReadinessEntry,
  type Session,
} from '../src';
import { buildHistory, buildProfile, buildSession, TODAY } from './builders';

export function getDateDaysAgo(dayCount: number) {
  return addDays(TODAY, -dayCount);
}

/** Returns one entry per item of `days`, by default from Oura, for consecutive days that end today. */
export function buildReadinessEntries(days: Partial<ReadinessEntry>[]) {
  return days.map((fields, index) =>
    createReadinessEntry({ date: getDateDaysAgo(days.length - 1 - index), source: 'oura', ...fields }),
  );
}

export function buildNights(hoursByNight: number[]) {
  return buildReadinessEntries(hoursByNight.map((sleepHours) => ({ source: 'manual', sleepHours })));
}

/** By default, an outdoor run of 5 km in 25:00 without pauses. */
export function buildEnduranceSession(entryFields: Partial<CardioEntry> = {}, fields: Partial<Session> = {}) {
  const run = { sport: 'run', indoor: false, distanceM: 5000, durationSec: 1500 } as const;
  const entry = createCardioEntry({ id: randomUUID(), ...run, ...entryFields });
  const session = buildSession({ kind: 'cardio', cardio: [entry], ...fields });
  return { ...session, endedAt: fields.endedAt ?? session.startedAt + entry.durationSec * SECOND_MS };
}

interface CalculatorOptions {
  profile?: Partial<Profile>;
  readinessEntries?: ReadinessEntry[];
  bodyweightEntries?: BodyweightEntry[];
}

export function buildCalculator(
  sessions: Session[],
  { profile, readinessEntries = [], bodyweightEntries = [] }: CalculatorOptions = {},
) {
  const history = buildHistory(sessions);
  return new ScoreCalculator({
    history,
    profile: buildProfile(profile),
    readinessEntries,
    bodyweightEntries,
  });
}
