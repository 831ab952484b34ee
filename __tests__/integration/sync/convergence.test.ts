import type { Database } from '@nozbe/watermelondb';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { hasErrorCode } from '@api/errors';
import type { SyncApi } from '@api/syncApi';
import { fetchRecordsIncludingDeleted } from '@database/queries';
import { fetchUnsyncedRecords } from '@database/unsyncedRecords';
import type { ReedRecord, Session } from '@domain/records';
import { syncJournal } from '@services/sync/syncJournal';

import { createSignedInClient } from '../../../dev/apiClient';
import { createTestDatabase, insertRecords } from '../../support/database';
import {
  createTestSyncApi,
  dropResponse,
  interceptRequests,
} from '../../support/network';
import { buildReedRecord, buildSession } from '../../support/records';
import { getSharedServer } from '../support/sharedServer';

const DEVICE_COUNT = 3;
const START_TIME = Date.parse('2027-01-04T10:00Z');
const DAY_MS = 86_400_000;

const editArbitrary = fc.record({
  type: fc.constantFrom(
    'createReed',
    'createSession',
    'update',
    'update',
    'update',
    'delete',
  ),
  // Few targets, so that devices often edit the same record.
  recordIndex: fc.nat(2),
  notes: fc.string({ unit: 'grapheme' }),
});

/** A device is offline in every step without `sync`. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  clockOffsetMs: fc.constantFrom(0, 0, -DAY_MS, DAY_MS),
  edit: editArbitrary,
  sync: fc.option(
    fc.record({
      fault: fc.constantFrom(
        'none',
        'lostRequest',
        'lostResponse',
        'concurrentEdit',
      ),
      requestIndex: fc.nat(2),
    }),
    { freq: 3 },
  ),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer T> ? T : never;
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;
type Version = ReedRecord | Session;

/** In order of creation, which unlike the ids depends only on the seed. */
const fetchVersions = async (
  database: Database,
  history: Version[],
): Promise<Version[]> =>
  sortBy(
    [
      ...(await fetchRecordsIncludingDeleted(database, 'reeds')),
      ...(await fetchRecordsIncludingDeleted(database, 'sessions')),
    ],
    ({ id }) => history.findIndex(version => version.id === id),
  );

/** Saves `edit`, and appends the resulting version to `history`. */
const applyEdit = async (
  database: Database,
  history: Version[],
  { type, recordIndex, notes }: Edit,
) => {
  const existing =
    (await fetchVersions(database, history))[recordIndex] ?? buildReedRecord();
  const record = {
    createReed: buildReedRecord({ notes }),
    createSession: buildSession({ notes }),
    update: { ...existing, notes },
    delete: { ...existing, deleted: true },
  }[type];
  await insertRecords(
    database,
    'label' in record ? { reeds: [record] } : { sessions: [record] },
  );
  const versions = await fetchVersions(database, history);
  history.push(...versions.filter(({ id }) => id === record.id));
};

const runStep = async (
  api: SyncApi,
  database: Database,
  history: Version[],
  { edit, sync }: Step,
) => {
  await applyEdit(database, history, edit);
  if (!sync) {
    return;
  }

  let requestCount = 0;
  const fetchSpy = interceptRequests('/sync', async send => {
    const fault = requestCount++ === sync.requestIndex ? sync.fault : 'none';
    if (fault === 'lostRequest') {
      throw new TypeError('Network request failed');
    }
    if (fault === 'concurrentEdit') {
      await applyEdit(database, history, { ...edit, notes: `${edit.notes}!` });
    }
    return fault === 'lostResponse' ? dropResponse(send) : send();
  });
  try {
    await syncJournal({ database, api });
  } catch (error) {
    if (!hasErrorCode(error, 'network_error')) {
      throw error;
    }
  } finally {
    fetchSpy.mockRestore();
  }
};

afterEach(() => {
  jest.restoreAllMocks();
});

it('three devices end with the latest version of every record', async () => {
  const server = getSharedServer();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async steps => {
      const { token } = await createSignedInClient(server);
      const api = createTestSyncApi(server.url, token);
      const databases = await Promise.all(
        range(DEVICE_COUNT).map(() => createTestDatabase()),
      );
      const history: Version[] = [];

      for (const [index, step] of steps.entries()) {
        jest
          .spyOn(Date, 'now')
          .mockReturnValue(START_TIME + index * 1000 + step.clockOffsetMs);
        await runStep(api, databases[step.deviceIndex], history, step);
      }
      for (const database of [...databases, ...databases]) {
        await syncJournal({ database, api });
      }

      const actual = await fetchVersions(databases[0], history);
      for (const [id, versions] of Object.entries(groupBy(history, 'id'))) {
        // Edits with equal times tie, and the first to reach the server wins.
        const updatedAt = maxBy(versions, 'updatedAt')?.updatedAt;
        const latestVersions = versions.filter(
          version => version.updatedAt === updatedAt,
        );
        expect(latestVersions).toContainEqual(
          actual.find(record => record.id === id),
        );
      }
      for (const database of databases) {
        expect(await fetchVersions(database, history)).toEqual(actual);
        expect(await fetchUnsyncedRecords(database)).toEqual([]);
      }
    },
  );

  await fc.assert(property, { numRuns: 25 });
}, 240_000);
