import { z } from 'zod';
import { bodyweightKgSchema } from '../profile';
import { defineDocument } from '../sync/document-definition';
import { localDateSchema, type LocalDate } from '../time';

const bodyweightEntrySchema = z.object({
  localDate: localDateSchema,
  /** Null once the user removes the entry, because a tombstone would block its date permanently. */
  kg: bodyweightKgSchema.nullable(),
});
export type BodyweightEntry = z.infer<typeof bodyweightEntrySchema>;

export interface WeighIn extends BodyweightEntry {
  kg: number;
}

/** One document per local date, so id order is date order. */
export const bodyweightDocument = defineDocument(
  bodyweightEntrySchema,
  ({ localDate }) => `bodyweight:${localDate}`,
);

export function getWeighIns(entries: readonly BodyweightEntry[]): WeighIn[] {
  return entries.filter((entry): entry is WeighIn => entry.kg !== null);
}

/**
 * Returns the last weigh-in on or before `date`, else the first one after it, else null.
 * `entries` are in date order.
 */
export function findBodyweightKg(entries: readonly BodyweightEntry[], date: LocalDate): number | null {
  const weighIn =
    entries.findLast(({ localDate, kg }) => localDate <= date && kg !== null) ??
    entries.find(({ kg }) => kg !== null);
  return weighIn?.kg ?? null;
}
