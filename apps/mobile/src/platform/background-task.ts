/**
 * Returns a function that requests a run of `task`. Runs never overlap, requests made before a run starts share it,
 * and a failure is only logged.
 */
export function createCoalescedTask(description: string, task: () => Promise<void> | void): () => void {
  let queue = Promise.resolve();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    queue = queue
      .then(() => {
        isQueued = false;
        return task();
      })
      .catch((error: unknown) => console.warn(`${description} failed`, error));
  };
}

/** Runs work that has no screen on which to report a failure. */
export function runSilently(description: string, task: () => void): void {
  try {
    task();
  } catch (error) {
    console.warn(`${description} failed`, error);
  }
}
