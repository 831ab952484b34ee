import { fetchRecords } from '@database/queries';
import { fetchSettings, updateSettings } from '@database/settings';

import { createTestDatabase } from '../support/database';

it('stores no record until the first change', async () => {
  const database = await createTestDatabase();

  await fetchSettings(database);

  expect(await fetchRecords(database, 'settings')).toEqual([]);
});

it('merges successive changes into one record', async () => {
  const database = await createTestDatabase();

  await Promise.all([
    updateSettings(database, { theme: 'dark' }),
    updateSettings(database, { accent: 'teal' }),
  ]);

  expect(await fetchRecords(database, 'settings')).toMatchObject([
    { id: 'settings', theme: 'dark', accent: 'teal', retireMinRating: 2.5 },
  ]);
});
