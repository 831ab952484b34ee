import { createAccountApi, type AccountApi } from './accountApi';
import { createCommunityApi, type CommunityApi } from './communityApi';
import { sendRequest, type RequestSender } from './sendRequest';
import { createSyncApi, type SyncApi } from './syncApi';

export type Authorizer = {
  /** Undefined while signed out. */
  getAccessToken: () => string | undefined;
  /**
   * Calls `send` with the access token. If that rejects with an `ApiError` of
   * status 401, refreshes the token and calls `send` once more.
   */
  runAuthorized: <T>(send: (token: string) => Promise<T>) => Promise<T>;
};

export type ApiClient = AccountApi & SyncApi & CommunityApi;

/** While signed out, requests carry no token: anyone may read the community. */
export const createApiClient = (
  apiUrl: string,
  authorizer: Authorizer,
): ApiClient => {
  const send: RequestSender = request =>
    authorizer.getAccessToken()
      ? authorizer.runAuthorized(token =>
          sendRequest(apiUrl, { ...request, token }),
        )
      : sendRequest(apiUrl, request);

  return {
    ...createAccountApi(send),
    ...createSyncApi(send),
    ...createCommunityApi(send),
  };
};
