import {
  addDays,
  DAY_MS,
  deleteAccountEndpoint,
  EMPTY_COMPONENT_VALUES,
  pushEndpoint,
  rankingEndpoint,
  type ScoreSnapshot,
  type SyncDocument,
} from '@tracker/core';
import { buildDocument, buildProfile, buildSession, NOW, TODAY } from '@tracker/core/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../src/auth/tables';
import type { CohortMember } from '../src/ranking/cohort-membership';
import { cohortMembers } from '../src/ranking/tables';
import { createTestServer, type TestUser } from './test-server';

const server = await createTestServer();
const { database } = server.services;

beforeEach(async () => {
  await database.delete(cohortMembers);
});

/** By default, the members are in the cohort of `buildProfile()` and have a total of 400. */
async function addMembers(count: number, fields: Partial<CohortMember> = {}) {
  const newUsers = await database
    .insert(users)
    .values(Array.from({ length: count }, () => ({ createdAt: NOW })))
    .returning();
  const member = {
    sex: 'male',
    weightBand: 8,
    birthYear: 1992,
    hasStrength: true,
    lastSessionDate: TODAY,
  } as const;
  await database
    .insert(cohortMembers)
    .values(newUsers.map(({ id }) => ({ ...member, userId: id, total: 400, ...fields })));
}

function buildSnapshotDocument(fields: Partial<ScoreSnapshot> = {}) {
  const snapshot = { ...EMPTY_COMPONENT_VALUES, date: TODAY, lastSessionDate: TODAY, drivers: [] };
  return buildDocument('scoreSnapshot', { ...snapshot, total: 500, strength: 50, ...fields });
}

function buildConsentDocument(isOptedIn: boolean, updatedAt = NOW) {
  return buildDocument('rankingConsent', { isOptedIn }, { updatedAt });
}

async function sendDocuments(user: TestUser, ...documents: SyncDocument[]) {
  await user.callEndpoint(pushEndpoint, { documents });
}

/** By default, the user has a total of 500. */
async function signInMember(snapshotFields: Partial<ScoreSnapshot> = {}) {
  const user = await server.signInUser();
  await sendDocuments(user, buildDocument('profile', buildProfile()), buildConsentDocument(true));
  await sendDocuments(user, buildSnapshotDocument(snapshotFields));
  return user;
}

async function fetchRanking(user: TestUser) {
  return (await user.callEndpoint(rankingEndpoint)).body;
}

describe('the ranking', () => {
  it('requires a session token', async () => {
    expect((await server.callEndpoint(rankingEndpoint)).status).toBe(401);
  });

  it('gives the percentile in a cohort of 50', async () => {
    await addMembers(30, { total: 400 });
    await addMembers(9, { total: 500 });
    await addMembers(10, { total: 600 });
    expect(await fetchRanking(await signInMember())).toEqual({
      status: 'ranked',
      percentile: 70,
      memberCount: 50,
      cohort: { sex: 'male', ageBand: 3, weightBand: 8 },
    });
  });

  it('gives neither count nor percentile in a cohort of 49', async () => {
    await addMembers(48);
    expect(await fetchRanking(await signInMember())).toEqual({ status: 'smallCohort' });
  });

  it.each<[string, Partial<CohortMember>]>([
    ['aged 30', { birthYear: 1996 }],
    ['aged 39', { birthYear: 1987 }],
    ['who trained 27 days ago', { lastSessionDate: addDays(TODAY, -27) }],
  ])('counts members %s', async (_name, fields) => {
    await addMembers(49, fields);
    expect((await fetchRanking(await signInMember())).status).toBe('ranked');
  });

  it.each<[string, Partial<CohortMember>]>([
    ['of another sex', { sex: 'female' }],
    ['aged 29', { birthYear: 1997 }],
    ['aged 40', { birthYear: 1986 }],
    ['of another weight band', { weightBand: 7 }],
    ['without a strength component', { hasStrength: false }],
    ['who trained 28 days ago', { lastSessionDate: addDays(TODAY, -28) }],
  ])('does not count users %s', async (_name, fields) => {
    await addMembers(49, fields);
    expect((await fetchRanking(await signInMember())).status).toBe('smallCohort');
  });

  it('needs a strength component', async () => {
    expect(await fetchRanking(await signInMember({ strength: null }))).toEqual({ status: 'needsStrength' });
  });

  it('ends 28 days after the last session', async () => {
    const user = await signInMember();
    server.clock.now += 28 * DAY_MS;
    expect(await fetchRanking(user)).toEqual({ status: 'inactive' });
  });
});

describe('cohort membership', () => {
  it('is off by default', async () => {
    const user = await server.signInUser();
    await sendDocuments(user, buildDocument('profile', buildProfile()), buildSnapshotDocument());
    expect(await database.$count(cohortMembers)).toBe(0);
  });

  it('hides the percentile after an opt-out', async () => {
    await addMembers(60);
    const user = await signInMember();
    await sendDocuments(user, buildConsentDocument(false, NOW + 1));
    expect(await fetchRanking(user)).toEqual({ status: 'private' });
  });

  it('leaves the counts of other members at an opt-out', async () => {
    await addMembers(60);
    const [user, otherUser] = [await signInMember(), await signInMember()];
    await sendDocuments(user, buildConsentDocument(false, NOW + 1));
    expect(await fetchRanking(otherUser)).toMatchObject({ memberCount: 61 });
  });

  it('is not restored by a stale opt-in from another device', async () => {
    const user = await signInMember();
    await sendDocuments(user, buildConsentDocument(false, NOW + 2));
    await sendDocuments(
      user,
      buildConsentDocument(true, NOW + 1),
      buildSnapshotDocument({ date: addDays(TODAY, 1) }),
    );
    expect(await database.$count(cohortMembers)).toBe(0);
  });

  it('is restored by a new opt-in', async () => {
    const user = await signInMember();
    await sendDocuments(user, buildConsentDocument(false, NOW + 1));
    await sendDocuments(user, buildConsentDocument(true, NOW + 2));
    expect(await database.$count(cohortMembers)).toBe(1);
  });

  it('follows the bodyweight of the profile', async () => {
    const profile = buildDocument('profile', buildProfile({ bodyweightKg: 79.9 }), { updatedAt: NOW + 1 });
    await sendDocuments(await signInMember(), profile);
    expect(await database.select().from(cohortMembers)).toMatchObject([{ weightBand: 7 }]);
  });

  it.each([
    ['ignores a snapshot of yesterday', -1, 500],
    ['takes a snapshot from a time zone ahead of UTC', 1, 900],
    ['ignores a snapshot from a wrong clock', 2, 500],
  ])('%s', async (_name, dayOffset, expectedTotal) => {
    await sendDocuments(
      await signInMember(),
      buildSnapshotDocument({ date: addDays(TODAY, dayOffset), total: 900 }),
    );
    expect(await database.select().from(cohortMembers)).toMatchObject([{ total: expectedTotal }]);
  });

  it('is not recomputed by a push of a session', async () => {
    const user = await signInMember();
    await database.delete(cohortMembers);
    await sendDocuments(user, buildDocument('session', buildSession()));
    expect(await database.$count(cohortMembers)).toBe(0);
  });

  it('ends when the latest snapshot has no total', async () => {
    await sendDocuments(
      await signInMember(),
      buildSnapshotDocument({ date: addDays(TODAY, 1), total: null }),
    );
    expect(await database.$count(cohortMembers)).toBe(0);
  });

  it('ends with account deletion', async () => {
    await (await signInMember()).callEndpoint(deleteAccountEndpoint);
    expect(await database.$count(cohortMembers)).toBe(0);
  });
});
