import { once } from 'node:events';

import { WebSocket } from 'ws';

import { waitUntil } from '../../../../dev/utils/waitUntil';

const sockets: WebSocket[] = [];

afterEach(() => sockets.splice(0).forEach(socket => socket.terminate()));

/**
 * Opens a socket that never reconnects. The type of each event is appended to
 * the result until the end of the test.
 */
export const collectEventTypes = async (url: string, token: string) => {
  const socket = new WebSocket(`${url}/events`);
  sockets.push(socket);
  const eventTypes: string[] = [];
  socket.on('message', data => eventTypes.push(JSON.parse(String(data)).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await waitUntil('the ready event', () => eventTypes.includes('ready'));
  return eventTypes;
};
