import logger from '@nozbe/watermelondb/utils/common/logger';
import fc from 'fast-check';

declare global {
  /** Sets the process's IANA time zone until the end of the test. */
  function setTimeZone(timeZone: string): void;
}

fc.configureGlobal({ seed: 20270108 });
logger.silence();

afterEach(() => {
  setTimeZone('UTC');
});
