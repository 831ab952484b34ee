import difference from 'lodash/difference';

import type { PullPage } from '@api/generated/types.gen';
import { encodeChanges } from '@services/sync/wireFormat';

import {
  createApiClient,
  createSignedInClient,
  type ApiClient,
} from '../../../../dev/apiClient';
import type { TestServer } from '../../../../dev/goServer/testServer';
import { buildSession } from '../../../support/records';

/** Sends the app's requests without a database, so a process can run hundreds. */
const createSimulatedDevice = (client: ApiClient) => {
  const pushedIds: string[] = [];
  const pulledIds: string[] = [];
  const query = new URLSearchParams({ since: '0' });

  const pullSessions = async () => {
    let page: PullPage;
    do {
      page = await client.requestJson<PullPage>('GET', `/sync/pull?${query}`);
      pulledIds.push(...page.changes.sessions.map(session => session.id));
      query.set('since', String(page.cursor));
      if (page.checkpoint) {
        query.set('checkpoint', page.checkpoint);
      }
    } while (page.hasMore);
  };

  /** Pulls, pushes and pulls. Rejects on any status other than 2xx. */
  const syncNewSession = async () => {
    const session = buildSession();
    await pullSessions();
    await client.requestJson('POST', '/sync/push', {
      changes: encodeChanges([{ table: 'sessions', record: session }]),
    });
    pushedIds.push(session.id);
    await pullSessions();
  };

  return { pushedIds, pulledIds, pullSessions, syncNewSession };
};

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** Starts a second instance. Each account has one device on each instance. */
export const createDevicesByAccount = async (
  server: TestServer,
  accountCount: number,
) => {
  const instances = [server, await server.startInstance()];
  const createDevices = async () => {
    const { token } = await createSignedInClient(server);
    return instances.map(({ url }) =>
      createSimulatedDevice(createApiClient(url, token)),
    );
  };
  return Promise.all(Array.from({ length: accountCount }, createDevices));
};

/**
 * Pulls from each device's cursor, and compares all that the device has
 * received with all that its account has pushed.
 */
export const findSyncDiscrepancies = async (
  devicesByAccount: SimulatedDevice[][],
) => {
  await Promise.all(
    devicesByAccount.flat().map(device => device.pullSessions()),
  );
  const missingIds: string[] = [];
  const unexpectedIds: string[] = [];
  for (const devices of devicesByAccount) {
    const expectedIds = devices.flatMap(device => device.pushedIds);
    for (const { pulledIds } of devices) {
      missingIds.push(...difference(expectedIds, pulledIds));
      unexpectedIds.push(...difference(pulledIds, expectedIds));
    }
  }
  return { missingIds, unexpectedIds };
};
