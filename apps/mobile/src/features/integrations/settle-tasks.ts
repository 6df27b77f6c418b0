/** Unlike `Promise.all`, rejects with the first failure only after every task has finished. */
export async function settleTasks(tasks: readonly Promise<unknown>[]): Promise<void> {
  const failure = (await Promise.allSettled(tasks)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
