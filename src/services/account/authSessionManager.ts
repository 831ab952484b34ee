import attempt from 'lodash/attempt';

import type { Authorizer } from '@api/apiClient';
import type { AuthApi } from '@api/authApi';
import { ApiError, hasErrorCode } from '@api/errors';
import type { AuthSession, Profile } from '@api/generated/types.gen';
import { zAuthSession } from '@api/generated/zod.gen';
import { profileChanged } from '@store/accountSlice';

import type { CoreRuntime } from '../runtime';

/** Holds this device's tokens and profile, in memory and in the keystore. */
export type AuthSessionManager = Authorizer & {
  /** Resumes the stored auth session, if it belongs to account `ownerId`. */
  loadAuthSession: (ownerId: string) => Promise<void>;
  startAuthSession: (authSession: AuthSession) => Promise<void>;
  clearAuthSession: () => Promise<void>;
  /** Ignores a `profile` of an account that is no longer signed in. */
  saveProfile: (profile: Profile) => Promise<void>;
  /** All calls with the same `refusedToken` share one successful request. */
  refreshTokens: (refusedToken: string) => Promise<void>;
};

export const createAuthSessionManager = (
  { services: { tokenStorage }, store }: CoreRuntime,
  authApi: AuthApi,
): AuthSessionManager => {
  let current: AuthSession | null = null;
  const refreshesByToken = new Map<string, Promise<void>>();

  const setAuthSession = (authSession: AuthSession | null): void => {
    current = authSession;
    store.dispatch(profileChanged(authSession?.profile ?? null));
  };

  const saveAuthSession = (authSession: AuthSession | null): Promise<void> => {
    setAuthSession(authSession);
    return authSession
      ? tokenStorage.writeTokens(JSON.stringify(authSession))
      : tokenStorage.clearTokens();
  };

  /** Only the server's own refusal signs out: no timeout, 5xx or proxy does. */
  const signOutIfRefused = async (
    token: string,
    error: unknown,
  ): Promise<never> => {
    if (hasErrorCode(error, 'unauthorized') && current?.token === token) {
      await saveAuthSession(null);
    }
    throw error;
  };

  const requestTokens = async ({
    token,
    refresh,
  }: AuthSession): Promise<void> => {
    const authSession = await authApi
      .refreshAuthSession({ refresh })
      .catch(error => signOutIfRefused(token, error));
    if (current?.token === token) {
      await saveAuthSession(authSession);
    }
  };

  const refreshTokens = async (refusedToken: string): Promise<void> => {
    if (
      current?.token === refusedToken &&
      !refreshesByToken.has(refusedToken)
    ) {
      refreshesByToken.set(
        refusedToken,
        requestTokens(current).finally(() =>
          refreshesByToken.delete(refusedToken),
        ),
      );
    }
    await refreshesByToken.get(refusedToken);
  };

  const runAuthorized: Authorizer['runAuthorized'] = async send => {
    if (!current) {
      throw new ApiError('unauthorized', 'No account is signed in');
    }
    const { token, profile } = current;
    try {
      return await send(token);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      await refreshTokens(token);
      // One account's request is never repeated with another account's token.
      if (current?.profile.id !== profile.id) {
        throw error;
      }
    }
    const newToken = current.token;
    return send(newToken).catch(error => signOutIfRefused(newToken, error));
  };

  return {
    getAccessToken: () => current?.token,
    runAuthorized,
    refreshTokens,
    loadAuthSession: async ownerId => {
      const storedJson = await tokenStorage.readTokens();
      const { data } = zAuthSession.safeParse(attempt(JSON.parse, storedJson));
      setAuthSession(data?.profile.id === ownerId ? data : null);
    },
    startAuthSession: async authSession => {
      await tokenStorage.writeTokens(JSON.stringify(authSession));
      setAuthSession(authSession);
    },
    clearAuthSession: () => saveAuthSession(null),
    saveProfile: async profile => {
      if (current?.profile.id === profile.id) {
        await saveAuthSession({ ...current, profile });
      }
    },
  };
};
