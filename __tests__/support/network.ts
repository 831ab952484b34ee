import { sendRequest as sendApiRequest } from '@api/sendRequest';
import { createSyncApi } from '@api/syncApi';

const sendRealRequest = globalThis.fetch;

type Interceptor = (
  sendRequest: () => Promise<Response>,
  init?: RequestInit,
) => Promise<Response>;

/** Passes every request whose URL contains `path` through `interceptor`. */
export const interceptRequests = (path: string, interceptor: Interceptor) =>
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    const sendRequest = () => sendRealRequest(url, init);
    return String(url).includes(path)
      ? interceptor(sendRequest, init)
      : sendRequest();
  });

export const interceptNextRequest = (
  path: string,
  interceptor: Interceptor,
) => {
  const fetchSpy = interceptRequests(path, (sendRequest, init) => {
    fetchSpy.mockRestore();
    return interceptor(sendRequest, init);
  });
};

/** The server handles the request, and the device sees a network error. */
export const dropResponse: Interceptor = async sendRequest => {
  await (await sendRequest()).text();
  throw new TypeError('Network request failed');
};

/** Leaves the next request to `path` unanswered. Resolves once it is sent. */
export const stallNextRequest = (path: string) =>
  new Promise<void>(resolve =>
    interceptNextRequest(path, (_sendRequest, init) => {
      resolve();
      return new Promise((_resolve, reject) =>
        init?.signal?.addEventListener('abort', reject),
      );
    }),
  );

/** Returns a function that lists the URLs of the later requests to `path`. */
export const recordRequests = (path: string) => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  return () =>
    fetchSpy.mock.calls
      .map(([url]) => String(url))
      .filter(url => url.includes(path));
};

/** The app's sync client with a fixed `token`, for use without a runtime. */
export const createTestSyncApi = (apiUrl: string, token: string) =>
  createSyncApi(request => sendApiRequest(apiUrl, { ...request, token }));
