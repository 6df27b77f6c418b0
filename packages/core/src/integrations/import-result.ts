import type { Sport } from '../cardio';
import { formatCount } from '../units';

export interface HealthImportResult {
  /** One element for each added session. */
  addedSports: Sport[];
  existingCount: number;
  /** Workouts whose session the user has deleted. */
  deletedCount: number;
}

/** Returns `3 runs added. 1 was already here.`, or null when the import found no workout. */
export function describeHealthImport({
  addedSports,
  existingCount,
  deletedCount,
}: HealthImportResult): string | null {
  if (addedSports.length + existingCount + deletedCount === 0) return null;
  const [firstSport] = addedSports;
  const noun = firstSport && addedSports.every((sport) => sport === firstSport) ? firstSport : 'workout';
  return [
    firstSport ? `${formatCount(addedSports.length, noun)} added.` : 'Nothing new.',
    existingCount > 0 && `${formatCount(existingCount, 'was', 'were')} already here.`,
    deletedCount > 0 && `${formatCount(deletedCount, 'you deleted was', 'you deleted were')} left out.`,
  ]
    .filter(Boolean)
    .join(' ');
}
