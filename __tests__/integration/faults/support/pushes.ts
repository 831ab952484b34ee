import { Client } from 'pg';

import type { ApiClient } from '../../../../dev/apiClient';
import type { TestServer } from '../../../../dev/goServer/testServer';
import { waitUntil } from '../../../../dev/utils/waitUntil';
import { buildRecord } from '../../contract/support/records';

/** Pushes a new reed with a session. Resolves whatever the status is. */
export const sendPush = (client: ApiClient) => {
  const reed = buildRecord('Reed');
  const session = buildRecord('Session', { reedId: reed.id });
  return client.sendRequest('POST', '/sync/push', {
    changes: { reeds: [reed], sessions: [session] },
  });
};

/**
 * Calls `causeFault` while the transaction of a push is open and waits to write
 * its reeds. Settles like the result of `startPush`.
 */
export const interruptPush = async <Result>(
  server: TestServer,
  startPush: () => Promise<Result>,
  causeFault: () => void | Promise<void>,
) => {
  const connection = new Client(server.environment.DATABASE_URL);
  await connection.connect();
  await connection.query('BEGIN; LOCK TABLE reeds IN SHARE MODE');

  const isPushBlocked = async () => {
    const { rows } = await connection.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rows.length > 0;
  };
  const push = startPush();
  const fault = waitUntil('a blocked push', isPushBlocked)
    .then(causeFault)
    .finally(() => connection.end());
  return push.finally(() => fault);
};
