import type { Exercise } from '../exercises';
import { hashIntegers, type WorkoutKey } from './source-ids';

const EXERCISE_ID_PREFIX = 'imported-';

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/**
 * Derives document ids from the file, so that two devices that import it before either syncs write the same
 * documents. A counter skips the ids in use, which include those of tombstones.
 */
export class ImportIdAllocator {
  private readonly usedIds: Set<string>;

  constructor(usedIds: readonly string[]) {
    this.usedIds = new Set(usedIds);
  }

  /** Returns a UUID of version 8, the version for application-defined layouts. */
  allocateSessionId({ startMinute }: WorkoutKey): string {
    return this.allocateId(
      (counter) => `${formatHex(startMinute, 8)}-0000-8000-8000-${formatHex(counter, 12)}`,
    );
  }

  allocateExerciseId(normalizedName: string): string {
    const hash = hashIntegers(Array.from(normalizedName, (character) => character.codePointAt(0) ?? 0));
    return this.allocateId((counter) => `${EXERCISE_ID_PREFIX}${hash}-${counter}`);
  }

  private allocateId(formatId: (counter: number) => string): string {
    let counter = 0;
    while (this.usedIds.has(formatId(counter))) counter += 1;
    const id = formatId(counter);
    this.usedIds.add(id);
    return id;
  }
}

/** True for a custom exercise that an import created. */
export function isImportedExercise({ id }: Exercise): boolean {
  return id.startsWith(EXERCISE_ID_PREFIX);
}
