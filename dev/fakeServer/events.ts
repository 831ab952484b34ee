import type { RawData, WebSocket } from 'ws';

import type { ServerEvent, SubscribeMessage } from '@api/generated/types.gen';
import { zSubscribeMessage } from '@api/generated/zod.gen';

import { isTokenValid } from './authentication';
import type { Account, State } from './state';

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_UNAUTHORIZED = 4401;

const sendEvent = (socket: WebSocket, event: ServerEvent): void =>
  socket.send(JSON.stringify(event));

export const closeUnauthorizedSockets = (state: State): void => {
  state.subscribers.forEach((token, socket) => {
    if (token && !isTokenValid(state, token)) {
      state.subscribers.delete(socket);
      socket.close(CLOSE_UNAUTHORIZED);
    }
  });
};

/** Sends `event` to the subscribers of `account`, or without it to all. */
export const publishEvent = (
  state: State,
  event: ServerEvent,
  account?: Account,
): void => {
  closeUnauthorizedSockets(state);
  state.subscribers.forEach((token, socket) => {
    if (!account || token?.authSession.account === account) {
      sendEvent(socket, event);
    }
  });
};

const parseSubscribeMessage = (data: RawData): SubscribeMessage | null => {
  try {
    return zSubscribeMessage.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
};

export const acceptSubscriber = (state: State, socket: WebSocket): void => {
  // `ws` closes the socket itself after a protocol error.
  socket.on('error', () => state.subscribers.delete(socket));
  socket.on('close', () => state.subscribers.delete(socket));
  socket.once('message', data => {
    const message = parseSubscribeMessage(data);
    if (!message) {
      socket.close(CLOSE_POLICY_VIOLATION);
      return;
    }
    const token = state.accessTokens.get(message.token ?? '');
    if (message.token && !(token && isTokenValid(state, token))) {
      socket.close(CLOSE_UNAUTHORIZED);
      return;
    }
    state.subscribers.set(socket, token ?? null);
    sendEvent(socket, { type: 'ready' });
  });
};
