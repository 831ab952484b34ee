import { filter, firstValueFrom } from 'rxjs';

import { observeState } from '@store/observeState';
import type { AppStore, RootState } from '@store/store';

/** Resolves once `predicate` holds. Uses no timer, so it suits fake timers. */
export const waitForState = (
  { store }: { store: AppStore },
  predicate: (state: RootState) => boolean,
) => firstValueFrom(observeState(store, predicate).pipe(filter(Boolean)));
