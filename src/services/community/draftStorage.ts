import { skip } from 'rxjs';

import { observeState } from '@store/observeState';
import { postDraftsReplaced } from '@store/postDraftsSlice';
import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { Unsubscribe } from '../types';

const STORAGE_KEY = 'postDrafts';

type DraftStorage = {
  eraseDrafts: () => Promise<void>;
  dispose: Unsubscribe;
};

/** Loads the stored drafts into the store, then stores each change. */
export const persistPostDrafts = async ({
  services: { keyValueStorage },
  store,
}: CoreRuntime): Promise<DraftStorage> => {
  const storedJson = await keyValueStorage.getItem(STORAGE_KEY);
  if (storedJson !== null) {
    store.dispatch(postDraftsReplaced(JSON.parse(storedJson)));
  }

  const enqueueWrite = createTaskQueue();
  const writeDrafts = (): Promise<void> =>
    enqueueWrite(() =>
      keyValueStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(store.getState().postDrafts),
      ),
    );

  const subscription = observeState(store, state => state.postDrafts)
    .pipe(skip(1))
    .subscribe(() =>
      writeDrafts().catch(error => logError('Storing drafts failed', error)),
    );

  return {
    eraseDrafts: () => {
      store.dispatch(postDraftsReplaced({}));
      return writeDrafts();
    },
    dispose: () => subscription.unsubscribe(),
  };
};
