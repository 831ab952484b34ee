import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import { createUniqueEmail } from '../../dev/apiClient';
import {
  startTestServer,
  type TestServer,
} from '../../dev/goServer/testServer';

import { servePreview } from './preview';

type Fixtures = {
  /** This test's own Go server, with an empty database. */
  server: TestServer;
  /** An address without an account. */
  email: string;
  /** A blank page in another browser context, with its own storage. */
  secondDevice: Page;
};

const collectPageErrors = (context: BrowserContext) => {
  const errors: string[] = [];
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    errors.push(stack || message);
  });
  return errors;
};

export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide, testInfo) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.getLog() });
    }
  },

  baseURL: async ({ server }, provide) => {
    const preview = await servePreview(server.url);
    await provide(preview.url);
    await preview.close();
  },

  email: async ({}, provide) => {
    await provide(createUniqueEmail());
  },

  context: async ({ context }, provide) => {
    const errors = collectPageErrors(context);
    await provide(context);
    expect(errors, 'uncaught page errors').toEqual([]);
  },

  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const errors = collectPageErrors(context);
    await provide(await context.newPage());
    await context.close();
    expect(errors, 'uncaught page errors on the second device').toEqual([]);
  },
});

export { expect };
