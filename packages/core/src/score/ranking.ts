import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';
import { clamp } from '../math';
import { profileSchema, type Sex } from '../profile';
import { convertFromKg, type WeightUnit } from '../units';

export const MIN_COHORT_SIZE = 50;
/** A member has trained within this many days. */
export const RANKING_ACTIVITY_DAYS = 28;
export const AGE_BAND_YEARS = 10;
const WEIGHT_BAND_KG = 10;

const cohortSchema = z.object({
  sex: profileSchema.shape.sex,
  /** 3 means 30–39 years. */
  ageBand: z.int(),
  /** 8 means from 80 kg to below 90 kg. */
  weightBand: z.int(),
});
export type Cohort = z.infer<typeof cohortSchema>;

const rankingSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['private', 'needsStrength', 'inactive', 'smallCohort']) }),
  z.object({
    status: z.literal('ranked'),
    percentile: z.int().min(1).max(99),
    memberCount: z.int().min(MIN_COHORT_SIZE),
    cohort: cohortSchema,
  }),
]);
export type Ranking = z.infer<typeof rankingSchema>;

export const rankingEndpoint = {
  method: 'GET',
  path: '/v1/ranking',
  summary: 'Read the percentile of the latest score within the user’s cohort',
  input: emptySchema,
  output: rankingSchema,
} satisfies Endpoint;

export function getWeightBand(bodyweightKg: number): number {
  return Math.floor(bodyweightKg / WEIGHT_BAND_KG);
}

export function getAgeBand(ageYears: number): number {
  return Math.floor(ageYears / AGE_BAND_YEARS);
}

export interface CohortCounts {
  lowerCount: number;
  /** Includes the user. */
  equalCount: number;
  /** Includes the user. */
  memberCount: number;
}

export function getCohortPercentile({ lowerCount, equalCount, memberCount }: CohortCounts): number {
  return clamp(Math.round((100 * (lowerCount + 0.5 * equalCount)) / memberCount), 1, 99);
}

const COHORT_SEX_LABELS: Record<Sex, string> = { male: 'Men', female: 'Women', other: 'Lifters' };

/** Returns `Men 30–39 · 80–89 kg`. */
export function describeCohort({ sex, ageBand, weightBand }: Cohort, unit: WeightUnit): string {
  const getBandStart = (band: number): number => Math.floor(convertFromKg(band * WEIGHT_BAND_KG, unit));
  const getBandEnd = (band: number): number =>
    Math.ceil(convertFromKg((band + 1) * WEIGHT_BAND_KG, unit)) - 1;
  const ages = `${ageBand * AGE_BAND_YEARS}–${(ageBand + 1) * AGE_BAND_YEARS - 1}`;
  return `${COHORT_SEX_LABELS[sex]} ${ages} · ${getBandStart(weightBand)}–${getBandEnd(weightBand)} ${unit}`;
}

/** Returns `1st`, `12th` or `23rd` for a `percentile` from 1 to 99. */
export function formatPercentile(percentile: number): string {
  const isTeen = percentile >= 11 && percentile <= 13;
  return `${percentile}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][percentile % 10] ?? 'th')}`;
}
