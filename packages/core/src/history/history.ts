import type { SessionSummary, SetValues } from '../sessions';
import type { LocalDate } from '../time';

/** The sets of one exercise in one session. */
export interface Performance {
  session: SessionSummary;
  sets: readonly SetValues[];
}

/** An immutable snapshot of all completed sessions. A change to any session produces a new instance. */
export class History {
  private performanceIndex: Map<string, Performance[]> | null = null;

  /** `sessions` are in `compareSessions` order, oldest first. */
  constructor(readonly sessions: readonly SessionSummary[]) {}

  getSessionsSince(firstDate: LocalDate): SessionSummary[] {
    return this.sessions.filter((session) => session.localDate >= firstDate);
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
    for (const { exerciseId, sets } of session.blocks) {
      const performances = index.get(exerciseId);
      const last = performances?.at(-1);
      if (!performances) index.set(exerciseId, [{ session, sets }]);
      else if (last?.session === session) last.sets = [...last.sets, ...sets];
      else performances.push({ session, sets });
    }
  }
  return index;
}
