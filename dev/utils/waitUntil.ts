import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 45_000;

/** Polls `isSatisfied`. `description` completes "Timed out waiting for". */
export const waitUntil = async (
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
): Promise<void> => {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSatisfied())) {
    if (timeoutSignal.aborted) {
      throw new Error(
        `Timed out waiting for ${description} after ${TIMEOUT_MS} ms.`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
};
