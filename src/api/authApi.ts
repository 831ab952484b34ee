import { z } from 'zod';

import type {
  AuthSession,
  LoginCodeRequest,
  LoginCodeVerification,
  RefreshRequest,
} from './generated/types.gen';
import { zAuthSession } from './generated/zod.gen';
import { sendRequest } from './sendRequest';

/** The routes on which a 401 is final, and never causes a token refresh. */
export type AuthApi = {
  requestLoginCode: (body: LoginCodeRequest) => Promise<void>;
  verifyLoginCode: (body: LoginCodeVerification) => Promise<AuthSession>;
  refreshAuthSession: (body: RefreshRequest) => Promise<AuthSession>;
  endAuthSession: (token: string) => Promise<void>;
};

export const createAuthApi = (apiUrl: string): AuthApi => ({
  requestLoginCode: body =>
    sendRequest(apiUrl, {
      method: 'POST',
      path: '/auth/request',
      body,
      responseSchema: z.void(),
    }),
  verifyLoginCode: body =>
    sendRequest(apiUrl, {
      method: 'POST',
      path: '/auth/verify',
      body,
      responseSchema: zAuthSession,
    }),
  refreshAuthSession: body =>
    sendRequest(apiUrl, {
      method: 'POST',
      path: '/auth/refresh',
      body,
      responseSchema: zAuthSession,
    }),
  endAuthSession: token =>
    sendRequest(apiUrl, {
      method: 'POST',
      path: '/auth/logout',
      token,
      responseSchema: z.void(),
    }),
});
