import { createServerHandle } from '../../../dev/goServer/configuration';

/** The Go server that all test files share. Isolate tests by account. */
export const getSharedServer = () => {
  // Destructured, because Babel inlines and caches `process.env.NAME`.
  const { SHARED_SERVER_CONFIGURATION } = process.env;
  if (!SHARED_SERVER_CONFIGURATION) {
    throw new Error('No shared server: use `npm run test:integration`.');
  }
  return createServerHandle(JSON.parse(SHARED_SERVER_CONFIGURATION));
};
