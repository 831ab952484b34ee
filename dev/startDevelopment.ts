import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { API_URL, checkPorts, DEVELOPMENT_HOST, PORTS } from './addresses';
import { createFakeServer } from './fakeServer/createFakeServer';
import { prepareDevelopmentServer } from './goServer/developmentServer';
import { EXECUTABLE_PATH } from './goServer/executable';
import { seedCommunity } from './seed/seedCommunity';
import { exitWithError } from './utils/exitWithError';
import { PROJECT_DIRECTORY } from './utils/paths';

const APP_COMMANDS: ConcurrentlyCommandInput[] = [
  {
    name: 'metro',
    command: `react-native start --no-interactive --host ${DEVELOPMENT_HOST} --port ${PORTS.metro}`,
  },
  {
    name: 'preview',
    command: `vite --config dev/preview/vite.config.mts --host ${DEVELOPMENT_HOST} --port ${PORTS.preview}`,
    env: { PREVIEW_API_URL: API_URL },
  },
];

const printLoginCode = (email: string, code: string): void =>
  console.log(`[mail] Login code for ${email}: ${code}`);

const startSeededFakeServer = async (): Promise<void> => {
  let isSeeded = false;
  const server = await createFakeServer({
    host: DEVELOPMENT_HOST,
    port: PORTS.api,
    onLoginCode: (email, code) => {
      if (isSeeded) {
        printLoginCode(email, code);
      }
    },
  });
  await seedCommunity(server);
  isSeeded = true;
  console.log(`[server] The fake server is at ${server.url}`);
};

/** Runs until one command exits or a signal arrives, then stops them all. */
const runCommands = (commands: ConcurrentlyCommandInput[]): Promise<never> =>
  concurrently(commands, {
    cwd: PROJECT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

const startDevelopment = async (): Promise<void> => {
  const { values } = parseArgs({ options: { fake: { type: 'boolean' } } });
  await checkPorts();

  if (values.fake) {
    await startSeededFakeServer();
    return runCommands(APP_COMMANDS);
  }
  const serverCommand = {
    name: 'server',
    command: `${path.relative(PROJECT_DIRECTORY, EXECUTABLE_PATH)} serve`,
    env: await prepareDevelopmentServer(printLoginCode),
  };
  return runCommands([serverCommand, ...APP_COMMANDS]);
};

startDevelopment().catch(exitWithError);
