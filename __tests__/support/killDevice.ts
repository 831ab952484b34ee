import type { Device } from './device';

/**
 * Runs `operation` as if the process died after `writeCount` writes to the
 * database or the keystore. Resolves to false if `operation` completed first.
 */
export const killAfterWrites = async (
  device: Device,
  writeCount: number,
  operation: () => Promise<unknown>,
) => {
  const { adapter } = device.database;
  const { tokenStorage } = device.services;
  const originalTokenStorage = { ...tokenStorage };
  let remainingCount = writeCount;

  const isKilled = await new Promise<boolean>((resolve, reject) => {
    const limitWrites =
      <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
      (...args: Args) => {
        remainingCount -= 1;
        return remainingCount >= 0
          ? write(...args)
          : new Promise<void>(() => resolve(true));
      };
    adapter.batch = limitWrites(adapter.batch.bind(adapter));
    adapter.setLocal = limitWrites(adapter.setLocal.bind(adapter));
    tokenStorage.writeTokens = limitWrites(tokenStorage.writeTokens);
    tokenStorage.clearTokens = limitWrites(tokenStorage.clearTokens);
    operation().then(() => resolve(false), reject);
  });

  remainingCount = 0;
  device.dispose();
  Object.assign(tokenStorage, originalTokenStorage);
  return isKilled;
};

/** Calls `runScenario` with 0, 1, 2… until it resolves to false. */
export const forEachKillPoint = async (
  runScenario: (writeCount: number) => Promise<boolean>,
) => {
  let writeCount = 0;
  while (await runScenario(writeCount)) {
    writeCount += 1;
  }
  expect(writeCount).toBeGreaterThan(1);
};
