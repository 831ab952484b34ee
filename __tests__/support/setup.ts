import logger from '@nozbe/watermelondb/utils/common/logger';
import fc from 'fast-check';
import { WebSocket } from 'ws';

declare global {
  /** Sets the process's IANA time zone until the end of the test. */
  function setTimeZone(timeZone: string): void;
}

// React Native has a global WebSocket, and Node 20 does not.
Object.assign(globalThis, { WebSocket });

fc.configureGlobal({ seed: 20270108 });
logger.silence();

afterEach(() => {
  setTimeZone('UTC');
});

// Many tests cause a handled failure on purpose.
jest.mock('@utils/logError');
