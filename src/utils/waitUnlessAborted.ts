/** Resolves after `delayMs`, or rejects then if `signal` has aborted. */
export const waitUnlessAborted = async (
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> => {
  await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  if (signal?.aborted) {
    throw new Error('The operation was aborted');
  }
};
