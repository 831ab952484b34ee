import { distinctUntilChanged, Observable } from 'rxjs';

import type { AppStore, RootState } from './store';

/** Emits the value of `selector` at once, and again whenever it changes. */
export const observeState = <T>(
  store: AppStore,
  selector: (state: RootState) => T,
): Observable<T> =>
  new Observable<T>(subscriber => {
    const emitValue = (): void => subscriber.next(selector(store.getState()));
    const unsubscribe = store.subscribe(emitValue);
    emitValue();
    return unsubscribe;
  }).pipe(distinctUntilChanged());
