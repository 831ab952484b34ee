import { countRecords } from '@database/queries';
import { saveRecords } from '@database/writes';
import type { Runtime } from '@services/runtime';
import { preferencesChanged } from '@store/preferencesSlice';

import { generateDemoJournal } from './demoJournal';

/** Fills an empty journal. A journal that has reeds is left as it is. */
export const loadDemoJournal = async ({
  database,
  store,
}: Runtime): Promise<void> => {
  if ((await countRecords(database, 'reeds')) > 0) {
    return;
  }
  const journal = generateDemoJournal(Date.now());
  await database.write(() => saveRecords(database, journal));
  store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
};
