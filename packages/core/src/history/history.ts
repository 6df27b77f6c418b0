import { getExerciseSets, unpackTopSets, type SessionSummary, type SetValues } from '../sessions';
import type { LocalDate } from '../time';

/** The sets of one exercise in one session. */
export class Performance {
  private loadedSets: readonly SetValues[] | null = null;

  constructor(
    readonly session: SessionSummary,
    readonly exerciseId: string,
    /** The sets that can hold a record. */
    readonly topSets: readonly SetValues[],
  ) {}

  /** Reads `session.blocks`. */
  get sets(): readonly SetValues[] {
    this.loadedSets ??= getExerciseSets(this.session, this.exerciseId);
    return this.loadedSets;
  }
}

/** An immutable snapshot of all completed sessions. A change to any session produces a new instance. */
export class History {
  private performanceIndex: Map<string, Performance[]> | null = null;

  /** `sessions` are in `compareSessions` order, oldest first. */
  constructor(readonly sessions: readonly SessionSummary[]) {}

  getSessionsSince(firstDate: LocalDate): SessionSummary[] {
    return this.sessions.filter((session) => session.localDate >= firstDate);
  }

  getSessionsBetween(firstDate: LocalDate, lastDate: LocalDate): SessionSummary[] {
    return this.sessions.filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate);
  }

  getExerciseIds(): string[] {
    return [...this.getPerformanceIndex().keys()];
  }

  /** Oldest first. */
  getPerformances(exerciseId: string): readonly Performance[] {
    return this.getPerformanceIndex().get(exerciseId) ?? [];
  }

  private getPerformanceIndex(): Map<string, Performance[]> {
    this.performanceIndex ??= indexPerformances(this.sessions);
    return this.performanceIndex;
  }
}

function indexPerformances(sessions: readonly SessionSummary[]): Map<string, Performance[]> {
  const index = new Map<string, Performance[]>();
  for (const session of sessions) {
    for (const { exerciseId, sets } of unpackTopSets(session.packedTopSets)) {
      const performance = new Performance(session, exerciseId, sets);
      const performances = index.get(exerciseId);
      if (performances) performances.push(performance);
      else index.set(exerciseId, [performance]);
    }
  }
  return index;
}
