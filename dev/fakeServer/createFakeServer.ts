import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';
import { WebSocketServer } from 'ws';

import type { ServerHandle } from '../apiClient';
import { bindPort, LOOPBACK_HOST } from '../utils/ports';
import { waitUntil } from '../utils/waitUntil';

import { HttpError, sendError } from './errors';
import { acceptSubscriber, closeUnauthorizedSockets } from './events';
import {
  createFaultInjector,
  type FaultControls,
  type FaultInjector,
} from './faults';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createBlockRouter } from './routes/blocks';
import { createMediaRouter } from './routes/media';
import { createModerationRouter } from './routes/moderation';
import { createPostRouter } from './routes/posts';
import { createSyncRouter } from './routes/sync';
import { createThreadRouter } from './routes/threads';
import { createState, type State } from './state';

type LoginCodeListener = (email: string, code: string) => void;

type FakeServerOptions = {
  /** The default is a free port. */
  port?: number;
  host?: string;
  onLoginCode?: LoginCodeListener;
};

export type FakeServer = ServerHandle &
  FaultControls & {
    /** Refresh tokens keep working. */
    expireAccessTokens: () => void;
    /** Ends every access token and refresh token. */
    endAuthSessions: () => void;
    close: () => Promise<void>;
  };

const createApplication = (
  state: State,
  faultInjector: FaultInjector,
  sendLoginCode: LoginCodeListener,
): express.Express => {
  const application = express().disable('etag');

  // The first parser that matches reads the body. Limits are in bytes.
  application.use('/media', express.raw({ type: () => true, limit: 50e6 }));
  application.use('/sync/push', express.json({ limit: 48e6 }));
  application.use(express.json({ type: () => true, limit: 64_000 }));

  application.put('/dev/fault', (request, response) => {
    faultInjector.setFault(request.body);
    response.sendStatus(204);
  });
  application.delete('/dev/fault', (_request, response) => {
    faultInjector.clearFault();
    response.sendStatus(204);
  });
  application.use(faultInjector.injectFault);

  application.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  application.get('/events', () => {
    throw new HttpError('invalid_request', 'expected a WebSocket upgrade');
  });
  application.use(
    createAuthRouter(state, sendLoginCode),
    createAccountRouter(state),
    createSyncRouter(state),
    createMediaRouter(state),
    createThreadRouter(state),
    createPostRouter(state),
    createModerationRouter(state),
    createBlockRouter(state),
  );
  application.use(({ method, path }) => {
    throw new HttpError('not_found', `no route for ${method} ${path}`);
  });
  application.use(sendError);
  return application;
};

/** Starts an empty in-memory implementation of `server/api/openapi.yaml`. */
export const createFakeServer = async ({
  port,
  host = LOOPBACK_HOST,
  onLoginCode,
}: FakeServerOptions = {}): Promise<FakeServer> => {
  const state = createState();
  const faultInjector = createFaultInjector();
  const unreadCodes: Record<string, string> = {};

  const httpServer = createServer(
    createApplication(state, faultInjector, (email, code) => {
      unreadCodes[email] = code;
      onLoginCode?.(email, code);
    }),
  );
  const boundPort = await bindPort(httpServer, port, host);
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/events',
    maxPayload: 4096,
  });
  socketServer.on('connection', socket => acceptSubscriber(state, socket));

  return {
    url: `http://${host}:${boundPort}`,
    setFault: faultInjector.setFault,
    clearFault: faultInjector.clearFault,
    takeLoginCode: async email => {
      await waitUntil(`a login code for ${email}`, () => email in unreadCodes);
      const code = unreadCodes[email];
      delete unreadCodes[email];
      return code;
    },
    grantModerator: async email => {
      const account = state.accounts.get(email);
      if (!account) {
        throw new Error(`No account has the email address ${email}.`);
      }
      account.profile.isModerator = true;
    },
    expireAccessTokens: () => {
      state.accessTokens.forEach(token => (token.expiresAt = 0));
      closeUnauthorizedSockets(state);
    },
    endAuthSessions: () => {
      state.authSessions.clear();
      closeUnauthorizedSockets(state);
    },
    close: async () => {
      socketServer.clients.forEach(socket => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
};
