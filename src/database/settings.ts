import type { Database } from '@nozbe/watermelondb';

import type { Settings } from '@domain/records';
import { DEFAULT_SETTINGS } from '@domain/settings';

import { findRecord } from './queries';
import { buildRecord, saveRecords } from './writes';

/** Every device uses this id, so that an account has one settings record. */
const SETTINGS_ID = 'settings';

export const fetchSettings = async (database: Database): Promise<Settings> =>
  (await findRecord(database, 'settings', SETTINGS_ID)) ?? DEFAULT_SETTINGS;

export const updateSettings = (
  database: Database,
  changes: Partial<Settings>,
): Promise<void> =>
  database.write(async () => {
    const settings = { ...(await fetchSettings(database)), ...changes };
    await saveRecords(database, {
      settings: [{ ...buildRecord(settings), id: SETTINGS_ID }],
    });
  });
