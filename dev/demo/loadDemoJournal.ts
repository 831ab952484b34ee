import type { Database } from '@nozbe/watermelondb';

import { openDatabase } from '@database/openDatabase';
import { countRecords } from '@database/queries';
import { saveRecords } from '@database/writes';
import { PREFERENCES_KEY } from '@services/preferenceStorage';
import type { Services } from '@services/types';

import { generateDemoJournal } from './demoJournal';
import { addDemoRecordings } from './demoRecordings';

/** Resolves once LokiJS has saved, so that the app can open the same database. */
const closeDatabase = (database: Database): Promise<void> =>
  new Promise(resolve => {
    database.adapter.unsafeExecute({ loki: loki => loki.close(resolve) });
  });

/** Fills the preview's journal, unless it already has reeds. */
export const loadDemoJournal = async (services: Services): Promise<void> => {
  const database = await openDatabase(services.createDatabaseAdapter);

  if ((await countRecords(database, 'reeds')) === 0) {
    const journal = generateDemoJournal(Date.now());
    await database.write(() => saveRecords(database, journal));
    await addDemoRecordings(database, journal);
    await services.keyValueStorage.setItem(
      PREFERENCES_KEY,
      JSON.stringify({
        hasCompletedWelcome: true,
        comparedReedIds: journal.reeds?.slice(0, 3).map(reed => reed.id),
      }),
    );
  }
  await closeDatabase(database);
};
