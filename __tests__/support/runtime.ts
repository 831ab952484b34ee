import type { RecordSet } from '@domain/records';
import { createRuntime, type Runtime } from '@services/runtime';
import type { Services } from '@services/types';

import { insertRecords } from './database';

const openRuntimes: Runtime[] = [];

afterEach(() => {
  openRuntimes.splice(0).forEach(runtime => runtime.dispose());
});

/** Starts the app's services without its screens, until the end of the test. */
export const createTestRuntime = async (
  services: Services,
  records: RecordSet = {},
) => {
  const runtime = await createRuntime(services);
  openRuntimes.push(runtime);
  await insertRecords(runtime.database, records);
  return runtime;
};
