/** Session fields for one that started `elapsedSec` ago and still runs. */
export const getRunningFields = (elapsedSec: number) => ({
  startedAt: Date.now() - elapsedSec * 1000,
  endedAt: null,
  durationSec: 0,
});
