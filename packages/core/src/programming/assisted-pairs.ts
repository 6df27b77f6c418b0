/** Each pair is one lift with one working e1RM; the load decides which of the two is planned. */
const ASSISTED_PAIRS = [
  { unassistedId: 'pull-up', assistedId: 'assisted-pull-up' },
  { unassistedId: 'chin-up', assistedId: 'assisted-chin-up' },
  { unassistedId: 'dip', assistedId: 'assisted-dip' },
] as const;

export function findAssistedPair(exerciseId: string): (typeof ASSISTED_PAIRS)[number] | undefined {
  return ASSISTED_PAIRS.find(
    ({ unassistedId, assistedId }) => exerciseId === unassistedId || exerciseId === assistedId,
  );
}

/** Returns the id under which the exercise's state is kept: an assisted exercise uses its unassisted one. */
export function getStateId(exerciseId: string): string {
  return findAssistedPair(exerciseId)?.unassistedId ?? exerciseId;
}
