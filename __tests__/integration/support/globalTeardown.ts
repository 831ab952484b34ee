import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BUILD_DIRECTORY } from '../../../dev/utils/paths';

export default async function closeSharedServer() {
  const server = globalThis.sharedTestServer;
  await server.close();
  await writeFile(
    path.join(BUILD_DIRECTORY, 'integration-server.log'),
    server.getLog(),
  );
}
