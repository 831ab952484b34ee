import attempt from 'lodash/attempt';
import noop from 'lodash/noop';
import {
  combineLatest,
  EMPTY,
  Observable,
  retry,
  share,
  switchMap,
  timeout,
  timer,
} from 'rxjs';

import type { ServerEvent, SubscribeMessage } from '@api/generated/types.gen';
import { zServerEvent } from '@api/generated/zod.gen';
import { observeState } from '@store/observeState';
import { getBackoffDelayMs } from '@utils/getBackoffDelayMs';

import type { AuthSessionManager } from '../account/authSessionManager';
import { observeIsForeground } from '../observeIsForeground';
import type { CoreRuntime } from '../runtime';

const TOKEN_REFUSED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
const RECONNECT_BACKOFF = { initialMs: 1000, maxMs: 60_000 };

/** The events of one connection. It ends with an error when the socket closes. */
const observeSocket = (
  apiUrl: string,
  auth: AuthSessionManager,
): Observable<ServerEvent> =>
  new Observable<ServerEvent>(subscriber => {
    const token = auth.getAccessToken();
    const message: SubscribeMessage = { token };
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);

    socket.onopen = () => socket.send(JSON.stringify(message));
    socket.onmessage = ({ data }) => {
      const event = zServerEvent.safeParse(attempt(JSON.parse, data));
      if (event.success) {
        subscriber.next(event.data);
      }
    };
    // A close event follows every error event.
    socket.onerror = noop;
    socket.onclose = async ({ code }) => {
      if (token && code === TOKEN_REFUSED_CLOSE_CODE) {
        // If the refresh fails, the next connection is refused and repeats it.
        await auth.refreshTokens(token).catch(noop);
      }
      subscriber.error(new Error(`Events socket closed with code ${code}`));
    };
    return () => socket.close();
  });

/**
 * Subscribers share one socket. It is open only while there is a subscriber,
 * the device is online and the app is in the foreground. A `ready` event
 * follows each connection, and means that earlier events may have been missed.
 */
export const createServerEvents = (
  { services, store }: CoreRuntime,
  auth: AuthSessionManager,
): Observable<ServerEvent> => {
  const reconnectingSocket = observeSocket(services.apiUrl, auth).pipe(
    timeout({ first: READY_TIMEOUT_MS }),
    retry({
      delay: (_error, failureCount) =>
        timer(getBackoffDelayMs(failureCount, RECONNECT_BACKOFF)),
      resetOnSuccess: true,
    }),
  );

  return combineLatest({
    isConnected: observeState(store, state => state.connection.isConnected),
    isForeground: observeIsForeground(),
    // A socket belongs to the account whose token opened it.
    accountId: observeState(store, state => state.account.profile?.id),
  }).pipe(
    switchMap(({ isConnected, isForeground }) =>
      isConnected && isForeground ? reconnectingSocket : EMPTY,
    ),
    share(),
  );
};
