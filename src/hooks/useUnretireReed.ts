import { updateReed } from '@database/reedWrites';
import type { ReedRecord } from '@domain/records';
import { unretireReed } from '@domain/reedLifecycle';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

export const useUnretireReed = (): ((reed: ReedRecord) => void) => {
  const { database } = useRuntime();
  const showToast = useToast();

  return useAction(async (reed: ReedRecord) => {
    await updateReed(database, reed.id, unretireReed);
    showToast(`${reed.label} is active again`);
  }).run;
};
