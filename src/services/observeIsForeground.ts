import { AppState } from 'react-native';

import { distinctUntilChanged, Observable } from 'rxjs';

/** Emits at once whether the app is on screen, and again when that changes. */
export const observeIsForeground = (): Observable<boolean> =>
  new Observable<boolean>(subscriber => {
    const subscription = AppState.addEventListener('change', state =>
      subscriber.next(state !== 'background'),
    );
    subscriber.next(AppState.currentState !== 'background');
    return () => subscription.remove();
  }).pipe(distinctUntilChanged());
