import { findBodyweightKg, getWeighIns, type BodyweightEntry, type LocalDate } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { getProfile } from '../../data/store/selectors';

/** Returns the bodyweight to store in a session on `date`; the profile's when there is no weigh-in. */
export function getBodyweightOnDate(documents: DocumentStore, date: LocalDate): number {
  return findBodyweightKg(documents.listBodies('bodyweight'), date) ?? getProfile(documents).bodyweightKg;
}

/** Saves `entry`, and keeps the profile's bodyweight equal to the latest weigh-in. */
export function saveBodyweightEntry(documents: DocumentStore, entry: BodyweightEntry): void {
  documents.saveBody('bodyweight', entry);
  const profile = getProfile(documents);
  const latest = getWeighIns(documents.listBodies('bodyweight')).at(-1);
  if (latest && latest.kg !== profile.bodyweightKg)
    documents.saveBody('profile', { ...profile, bodyweightKg: latest.kg });
}
