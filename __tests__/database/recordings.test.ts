import {
  fetchComparableRecordings,
  fetchRecordings,
  findLatestRecording,
} from '@database/recordings';

import { createTestDatabase, insertRecords } from '../support/database';
import { buildRecordedReed } from '../support/recording';

const journal = buildRecordedReed('Box A #4', [
  { recordedAt: 1, sessionId: 'first' },
  { recordedAt: 2, sessionId: 'second' },
  { recordedAt: 3, sessionId: 'second', deleted: true },
  { recordedAt: 4, sessionId: 'third' },
]);

test('a session lists only its own recordings', async () => {
  const database = await createTestDatabase(journal);

  expect(
    await fetchRecordings(database, { sessionId: 'second' }),
  ).toMatchObject([{ recordedAt: 2 }]);
});

test('the latest recording comes from the given sessions', async () => {
  const database = await createTestDatabase(journal);

  expect(
    await findLatestRecording(database, ['first', 'second']),
  ).toMatchObject({ recordedAt: 2 });
});

test('A/B offers the whole reed, then the latest of other reeds', async () => {
  const database = await createTestDatabase(journal);
  await insertRecords(
    database,
    buildRecordedReed('Box B #1', [{ recordedAt: 5 }, { recordedAt: 6 }]),
  );

  const options = await fetchComparableRecordings(
    database,
    journal.reeds[0].id,
    1,
  );

  expect(
    options.map(option => [option.reedLabel, option.recording.recordedAt]),
  ).toEqual([
    ['Box A #4', 4],
    ['Box A #4', 2],
    ['Box A #4', 1],
    ['Box B #1', 6],
  ]);
});
