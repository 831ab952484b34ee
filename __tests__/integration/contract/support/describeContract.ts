import {
  createApiClient,
  createSignedInClient,
  type AccountOptions,
  type ServerHandle,
} from '../../../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../../../dev/fakeServer/createFakeServer';
import { getSharedServer } from '../../support/sharedServer';

const createContext = (getServer: () => ServerHandle) => ({
  getServer,
  createClient: (token?: string) => createApiClient(getServer().url, token),
  signIn: (options?: AccountOptions) =>
    createSignedInClient(getServer(), options),
  signInAuthor: (displayName = 'Marta') =>
    createSignedInClient(getServer(), { displayName }),
  signInModerator: () =>
    createSignedInClient(getServer(), {
      displayName: 'Helen',
      isModerator: true,
    }),
});

/** Defines the same tests for the Go server and for the fake server. */
export const describeContract = (
  title: string,
  defineTests: (context: ReturnType<typeof createContext>) => void,
) => {
  describe(`Go server: ${title}`, () => {
    defineTests(createContext(getSharedServer));
  });

  describe(`fake server: ${title}`, () => {
    let server: FakeServer;
    beforeAll(async () => {
      server = await createFakeServer();
    });
    afterAll(() => server.close());

    defineTests(createContext(() => server));
  });
};
