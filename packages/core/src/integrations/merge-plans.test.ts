import { describe, expect, it } from 'vitest';
import { NOW } from '../../test/builders';
import { buildCardioSession } from '../../test/cardio-builders';
import { buildHealthRide, buildPlatformRide, RIDE_START } from '../../test/integration-builders';
import { getActiveMinutes } from '../score/active-minutes';
import { summarizeSession, type Session } from '../sessions';
import { DAY_MS, MINUTE_MS } from '../time';
import { planDuplicateMerge, planWorkoutImport } from './merge-plans';
import { isSameWorkout } from './same-workout';

const NO_CHANGES = { addedSessions: [], updatedSessions: [] };

function planImport(imported: Session[], stored: Session[] = []) {
  return planWorkoutImport(imported, stored, new Set());
}

describe('isSameWorkout', () => {
  it.each([
    [12, true],
    [13, false],
  ])('for one-hour rides that start %i minutes apart returns %s', (minutes, expected) => {
    const shifted = buildPlatformRide({ startedAt: RIDE_START + minutes * MINUTE_MS });
    expect(isSameWorkout(buildHealthRide(), shifted)).toBe(expected);
  });

  it('measures the overlap against the longer workout', () => {
    expect(
      isSameWorkout(buildHealthRide(), buildPlatformRide({ endedAt: RIDE_START + 30 * MINUTE_MS })),
    ).toBe(false);
  });

  it('does not match another sport', () => {
    expect(isSameWorkout(buildHealthRide(), buildPlatformRide({ sport: 'run' }))).toBe(false);
  });

  it('does not match a session that also holds another sport', () => {
    const ride = buildPlatformRide();
    const rideAndRun = { ...ride, cardio: [...ride.cardio, ...buildCardioSession().cardio] };
    expect(isSameWorkout(buildHealthRide(), rideAndRun)).toBe(false);
  });

  it('matches a source id at any time', () => {
    expect(isSameWorkout(buildHealthRide(), buildHealthRide({ startedAt: RIDE_START - DAY_MS }))).toBe(true);
  });

  it('does not match two sessions that the user entered', () => {
    expect(isSameWorkout(buildCardioSession(), buildCardioSession())).toBe(false);
  });
});

describe('planWorkoutImport', () => {
  it('counts a ride from two services as one session of 60 active minutes', () => {
    const { addedSessions } = planImport([buildHealthRide(), buildPlatformRide()]);
    expect(addedSessions).toMatchObject([{ sourceIds: ['appleHealth:A', 'intervals:B'] }]);
    expect(getActiveMinutes(addedSessions.map(summarizeSession))).toBe(60);
  });

  it('replaces platform values with health store values under the stored id', () => {
    const stored = buildPlatformRide();
    expect(planImport([buildHealthRide()], [stored]).updatedSessions).toMatchObject([
      { id: stored.id, source: 'health', cardio: [{ distanceM: 30_000 }] },
    ]);
  });

  it('keeps the values of an edited session', () => {
    const stored = { ...buildPlatformRide(), editedAt: NOW };
    expect(planImport([buildHealthRide()], [stored]).updatedSessions).toMatchObject([
      { cardio: stored.cardio },
    ]);
  });

  it('adds only the source id to a session from the app', () => {
    const stored = buildCardioSession({ sport: 'ride' });
    expect(planImport([buildHealthRide()], [stored]).updatedSessions).toEqual([
      { ...stored, sourceIds: ['appleHealth:A'] },
    ]);
  });

  it('skips a stored source id', () => {
    expect(planImport([buildHealthRide()], [buildHealthRide()])).toEqual(NO_CHANGES);
  });

  it('skips a deleted source id', () => {
    expect(planWorkoutImport([buildHealthRide()], [], new Set(['appleHealth:A']))).toEqual(NO_CHANGES);
  });
});

describe('planDuplicateMerge', () => {
  it('removes the copy with the lower precedence', () => {
    const platformRide = buildPlatformRide();
    expect(planDuplicateMerge([platformRide, buildHealthRide()]).removedIds).toEqual([platformRide.id]);
  });

  it('ranks a file import below a platform', () => {
    const fileRide = buildCardioSession({ sport: 'ride' }, { source: 'import' });
    expect(planDuplicateMerge([fileRide, buildPlatformRide()]).removedIds).toEqual([fileRide.id]);
  });

  it('removes the later of two equal copies', () => {
    const laterCopy = buildHealthRide();
    expect(planDuplicateMerge([buildHealthRide(), laterCopy]).removedIds).toEqual([laterCopy.id]);
  });

  it('keeps the notes of both copies', () => {
    const copies = ['Windy', 'New saddle'].map((notes) => ({ ...buildHealthRide(), notes }));
    expect(planDuplicateMerge(copies).updatedSessions).toMatchObject([{ notes: 'Windy\n\nNew saddle' }]);
  });
});

describe('planDuplicateMerge of a recording and an edited copy', () => {
  const recording = buildCardioSession({
    sport: 'ride',
    distanceM: 29_000,
    durationSec: 3600,
    avgHr: 140,
    trackChunkCount: 1,
  });
  const editedCopy = { ...buildHealthRide(), title: 'Hill loop', editedAt: NOW };
  const { updatedSessions, removedIds } = planDuplicateMerge([editedCopy, recording]);

  it('removes the edited copy', () => {
    expect(removedIds).toEqual([editedCopy.id]);
  });

  it('keeps the track', () => {
    expect(updatedSessions).toMatchObject([{ id: recording.id, cardio: [{ trackChunkCount: 1 }] }]);
  });

  it('takes the edited values', () => {
    expect(updatedSessions).toMatchObject([{ title: 'Hill loop', cardio: [{ distanceM: 30_000 }] }]);
  });

  it('keeps a measurement that only the recording has', () => {
    expect(updatedSessions).toMatchObject([{ cardio: [{ avgHr: 140 }] }]);
  });
});
