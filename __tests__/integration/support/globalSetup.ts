import { env } from 'node:process';

import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';

declare global {
  /** Visible to the global teardown, and not to tests. */
  var sharedTestServer: TestServer;
}

export default async function startSharedServer() {
  const server = await startTestServer();
  globalThis.sharedTestServer = server;
  env.SHARED_SERVER_CONFIGURATION = JSON.stringify(server.configuration);
}
