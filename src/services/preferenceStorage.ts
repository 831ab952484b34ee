import { skip } from 'rxjs';

import { observeState } from '@store/observeState';
import { preferencesChanged } from '@store/preferencesSlice';
import { logError } from '@utils/logError';

import type { CoreRuntime } from './runtime';
import type { Unsubscribe } from './types';

export const PREFERENCES_KEY = 'preferences';

/** Loads the stored preferences into the store, then stores each change. */
export const persistPreferences = async ({
  services: { keyValueStorage },
  store,
}: CoreRuntime): Promise<Unsubscribe> => {
  const storedJson = await keyValueStorage.getItem(PREFERENCES_KEY);
  if (storedJson !== null) {
    store.dispatch(preferencesChanged(JSON.parse(storedJson)));
  }

  const subscription = observeState(store, state => state.preferences)
    .pipe(skip(1))
    .subscribe(preferences => {
      keyValueStorage
        .setItem(PREFERENCES_KEY, JSON.stringify(preferences))
        .catch(error => logError('Storing preferences failed', error));
    });
  return () => subscription.unsubscribe();
};
