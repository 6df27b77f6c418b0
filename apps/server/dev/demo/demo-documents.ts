import {
  compareSessions,
  createScoreSnapshot,
  getDocumentId,
  History,
  ScoreCalculator,
  summarizeSession,
  type DocumentBody,
  type DocumentType,
  type LocalDate,
  type SyncDocument,
} from '@tracker/core';
import { generateCardio } from './cardio';
import { createDemoProfile, listDemoDays, type DemoDay } from './demo-day';
import { generateLifting } from './lifting';
import { generateReadinessEntries } from './recovery';

const LIFTING_WEEKDAYS = [1, 3, 5];
const CARDIO_WEEKDAYS = [2, 6];
const HOLIDAY_AGE_DAYS = { min: 101, max: 105 };
/** Missing every fifth day keeps most weeks near the activity goal, where each session moves the score. */
const MISSED_DAYS = { interval: 5, latestAgeDays: 2 };

export type DemoDocument = Pick<SyncDocument, 'id' | 'type' | 'body'>;

export function toDemoDocuments<TType extends DocumentType>(
  type: TType,
  bodies: readonly DocumentBody<TType>[],
): DemoDocument[] {
  return bodies.map((body) => ({ id: getDocumentId(type, body), type, body }));
}

function isTrainingDay({ ageDays, weekday }: DemoDay, weekdays: readonly number[]): boolean {
  const isHoliday = ageDays >= HOLIDAY_AGE_DAYS.min && ageDays <= HOLIDAY_AGE_DAYS.max;
  const isMissed = ageDays % MISSED_DAYS.interval === MISSED_DAYS.latestAgeDays;
  return ageDays > 0 && weekdays.includes(weekday) && !isHoliday && !isMissed;
}

/** Returns six months of training up to yesterday, and of sleep up to last night. */
export function generateDemoDocuments(today: LocalDate, utcOffsetMin: number): DemoDocument[] {
  const profile = createDemoProfile(today);
  const days = listDemoDays(today, utcOffsetMin);
  const lifting = generateLifting(days.filter((day) => isTrainingDay(day, LIFTING_WEEKDAYS)));
  const cardio = generateCardio(days.filter((day) => isTrainingDay(day, CARDIO_WEEKDAYS)));
  const sessions = [...lifting.sessions, ...cardio.sessions].sort(compareSessions);
  const readinessEntries = generateReadinessEntries(days);
  const bodyweightEntries = days
    .filter(({ ageDays }) => ageDays % 3 === 1)
    .map(({ date, bodyweightKg }) => ({ localDate: date, kg: bodyweightKg }));
  const history = new History(sessions.map(summarizeSession));
  const calculator = new ScoreCalculator({ history, profile, readinessEntries, bodyweightEntries });
  const snapshots = days
    .map(({ date }) => createScoreSnapshot(calculator, date))
    .filter(({ total }) => total !== null);
  return [
    ...toDemoDocuments('session', sessions),
    ...toDemoDocuments('track', cardio.trackChunks),
    ...toDemoDocuments('routine', lifting.routines),
    ...toDemoDocuments('readiness', readinessEntries),
    ...toDemoDocuments('bodyweight', bodyweightEntries),
    ...toDemoDocuments('scoreSnapshot', snapshots),
    ...toDemoDocuments('rankingConsent', [{ isOptedIn: true }]),
    ...toDemoDocuments('profile', [profile]),
  ];
}
