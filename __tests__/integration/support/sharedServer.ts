// Not `process.env`, whose values Babel inlines and Jest then caches.
import { env } from 'node:process';

import { createServerHandle } from '../../../dev/goServer/configuration';

/** The Go server that all test files share. Isolate tests by account. */
export const getSharedServer = () => {
  if (!env.SHARED_SERVER_CONFIGURATION) {
    throw new Error('No shared server: use `npm run test:integration`.');
  }
  return createServerHandle(JSON.parse(env.SHARED_SERVER_CONFIGURATION));
};
