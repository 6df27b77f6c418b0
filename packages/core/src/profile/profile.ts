import { z } from 'zod';
import { equipmentSchema } from '../exercises';
import { getYear, type LocalDate } from '../time';
import {
  convertFromKg,
  convertToKg,
  parseDecimal,
  weightUnitSchema,
  type ParsedNumber,
  type WeightUnit,
} from '../units';

const MIN_BODYWEIGHT_KG = 20;
const MAX_BODYWEIGHT_KG = 400;
const MIN_AGE = 13;
const MAX_AGE = 110;
export const MIN_DAYS_PER_WEEK = 2;
export const MAX_DAYS_PER_WEEK = 6;

export const PROFILE_ID = 'profile';
export const RANKING_CONSENT_ID = 'rankingConsent';

export const bodyweightKgSchema = z.number().min(MIN_BODYWEIGHT_KG).max(MAX_BODYWEIGHT_KG);

export const profileSchema = z.object({
  sex: z.enum(['male', 'female', 'other']),
  birthYear: z.int().min(1900).max(2200),
  bodyweightKg: bodyweightKgSchema,
  unit: weightUnitSchema,
  experience: z.enum(['beginner', 'intermediate', 'advanced']),
  daysPerWeek: z.int().min(MIN_DAYS_PER_WEEK).max(MAX_DAYS_PER_WEEK),
  /** Exercises with `bodyweight` equipment are available whatever this holds. */
  equipment: z.array(equipmentSchema).max(equipmentSchema.options.length),
});
export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type Experience = Profile['experience'];

/** Separate from the profile, so that a profile edit on a stale device cannot undo an opt-out. */
export const rankingConsentSchema = z.object({ isOptedIn: z.boolean() });

export const EXPERIENCE_LABELS: Record<Experience, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

/** Returns the age reached in the year of `date`; the profile has no birthday. */
export function getAge({ birthYear }: Pick<Profile, 'birthYear'>, date: LocalDate): number {
  return Number(getYear(date)) - birthYear;
}

/** Parses a bodyweight typed in `unit` and returns it in kg. */
export function parseBodyweight(text: string, unit: WeightUnit): ParsedNumber {
  const parsed = parseDecimal(text);
  if (parsed.error !== undefined) return parsed;
  const kg = convertToKg(parsed.value, unit);
  if (bodyweightKgSchema.safeParse(kg).success) return { value: kg };
  const min = Math.ceil(convertFromKg(MIN_BODYWEIGHT_KG, unit));
  const max = Math.floor(convertFromKg(MAX_BODYWEIGHT_KG, unit));
  return { error: `Enter a weight between ${min} and ${max} ${unit}.` };
}

export function parseBirthYear(text: string, currentYear: number): ParsedNumber {
  const birthYear = Number(text.normalize('NFKC'));
  const age = currentYear - birthYear;
  if (!Number.isInteger(birthYear) || age > MAX_AGE || age < 0) {
    return { error: 'Enter the year you were born, such as 1992.' };
  }
  return age < MIN_AGE ? { error: `You need to be at least ${MIN_AGE} years old.` } : { value: birthYear };
}
