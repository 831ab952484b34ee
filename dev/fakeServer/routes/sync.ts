import { Router } from 'express';
import { z } from 'zod';

import type { RejectedRecord, TableName } from '@api/generated/types.gen';
import { zPulledChanges, zTableName, zUuid } from '@api/generated/zod.gen';

import { requireAccount } from '../authentication';
import { describeIssues, HttpError } from '../errors';
import { commitChanges, getRemotePath, storeRecord } from '../records';
import type { Account, State, SyncedRecord } from '../state';

const MAX_PUSH_RECORDS = 1000;
const PULL_PAGE_REVISIONS = 2000;

/** Leaves records unvalidated, so that each can be rejected on its own. */
const pushEnvelopeSchema = z.strictObject({
  changes: z.partialRecord(zTableName, z.array(z.unknown())),
});

const recordIdSchema = z.object({ id: z.string() }).catch({ id: '' });

const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0),
  checkpoint: zUuid.optional(),
});

const listChangedRecords = (
  account: Account,
  table: TableName,
  since: number,
  cursor: number,
): SyncedRecord[] =>
  Array.from(account.records.values())
    .filter(row => row.table === table)
    .filter(({ revision }) => revision > since && revision <= cursor)
    .map(({ record }) =>
      table === 'recordings'
        ? { ...record, remotePath: getRemotePath(account, record.id) }
        : record,
    );

export const createSyncRouter = (state: State): Router => {
  const router = Router();

  router.post('/sync/push', (request, response) => {
    const account = requireAccount(state, request);
    const { changes } = pushEnvelopeSchema.parse(request.body);
    const rows = zTableName.options.flatMap(table =>
      (changes[table] ?? []).map(input => ({ table, input })),
    );
    if (rows.length > MAX_PUSH_RECORDS) {
      const message = `push exceeds ${MAX_PUSH_RECORDS} records`;
      throw new HttpError('payload_too_large', message);
    }

    const rejected: RejectedRecord[] = [];
    for (const { table, input } of rows) {
      const result = zPulledChanges.shape[table].element.safeParse(input);
      if (result.success) {
        storeRecord(account, table, result.data);
      } else {
        const { id } = recordIdSchema.parse(input);
        rejected.push({ table, id, reason: describeIssues(result.error) });
      }
    }
    if (rejected.length < rows.length) {
      commitChanges(state, account);
    }
    response.json({ rejected });
  });

  router.get('/sync/pull', (request, response) => {
    const account = requireAccount(state, request);
    const { since, checkpoint } = pullQuerySchema.parse(request.query);
    if (
      since > account.revision ||
      (checkpoint && !account.checkpoints.includes(checkpoint))
    ) {
      throw new HttpError('unknown_checkpoint', 'unknown since or checkpoint');
    }

    const cursor = Math.min(since + PULL_PAGE_REVISIONS, account.revision);
    const changes = Object.fromEntries(
      zTableName.options.map(table => [
        table,
        listChangedRecords(account, table, since, cursor),
      ]),
    );
    response.json({
      changes,
      cursor,
      checkpoint: account.checkpoints.at(-1) ?? null,
      hasMore: cursor < account.revision,
    });
  });

  return router;
};
