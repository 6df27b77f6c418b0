import assert from 'node:assert/strict';
import {
  addDays,
  AGE_BAND_YEARS,
  getAge,
  getAgeBand,
  getCohortPercentile,
  getYear,
  MIN_COHORT_SIZE,
  RANKING_ACTIVITY_DAYS,
  toLocalDate,
  type Cohort,
  type LocalDate,
  type Ranking,
} from '@tracker/core';
import { and, between, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Services } from '../services';
import { isOptedIn } from './cohort-membership';
import { cohortMembers } from './tables';

function getFirstActiveDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - RANKING_ACTIVITY_DAYS);
}

/** Selects the members of `cohort` who count on `today`. Every condition is on the cohort index. */
export function matchCohort({ sex, weightBand, ageBand }: Cohort, today: LocalDate): SQL | undefined {
  const lastBirthYear = Number(getYear(today)) - ageBand * AGE_BAND_YEARS;
  return and(
    eq(cohortMembers.sex, sex),
    eq(cohortMembers.weightBand, weightBand),
    between(cohortMembers.birthYear, lastBirthYear - AGE_BAND_YEARS + 1, lastBirthYear),
    eq(cohortMembers.hasStrength, true),
    gte(cohortMembers.lastSessionDate, getFirstActiveDate(today)),
  );
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

export async function getRanking({ database, getNow }: Services, userId: string): Promise<Ranking> {
  const today = toLocalDate(getNow(), 0);
  const [member] = await database.select().from(cohortMembers).where(eq(cohortMembers.userId, userId));
  if (!member) return { status: (await isOptedIn(database, userId)) ? 'needsStrength' : 'private' };
  const { sex, weightBand, hasStrength, lastSessionDate, total } = member;
  if (!hasStrength) return { status: 'needsStrength' };
  if (lastSessionDate === null || lastSessionDate < getFirstActiveDate(today)) return { status: 'inactive' };

  const cohort = { sex, weightBand, ageBand: getAgeBand(getAge(member, today)) };
  const [counts] = await database
    .select({
      memberCount: count(),
      lowerCount: countWhere(lt(cohortMembers.total, total)),
      equalCount: countWhere(eq(cohortMembers.total, total)),
    })
    .from(cohortMembers)
    .where(matchCohort(cohort, today));
  assert(counts);
  if (counts.memberCount < MIN_COHORT_SIZE) return { status: 'smallCohort' };
  return {
    status: 'ranked',
    percentile: getCohortPercentile(counts),
    memberCount: counts.memberCount,
    cohort,
  };
}
