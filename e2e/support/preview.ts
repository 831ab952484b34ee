import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/utils/paths';
import { LOOPBACK_HOST } from '../../dev/utils/ports';

const configFile = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');

export const buildPreview = async () => {
  const vite = await import('vite');
  // Not minified, so that the stack trace of a page error has function names.
  await vite.build({ configFile, logLevel: 'error', build: { minify: false } });
};

/** Serves the built preview on a free port, with `/api` proxied to `apiUrl`. */
export const servePreview = async (apiUrl: string) => {
  const vite = await import('vite');
  const previewServer = await vite.preview({
    configFile,
    logLevel: 'silent',
    server: { proxy: { '/api': { target: apiUrl } } },
    preview: { host: LOOPBACK_HOST, port: 0 },
  });
  const { port } = previewServer.httpServer.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    close: () => previewServer.close(),
  };
};
