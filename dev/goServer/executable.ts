import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import once from 'lodash/once';

import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../utils/paths';

export type ServerEnvironment = Record<string, string>;

export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const EXECUTABLE_PATH = path.join(BUILD_DIRECTORY, 'reedwell');

const executeFile = promisify(execFile);

/** Compiles the server to `EXECUTABLE_PATH`, once per process. */
export const buildExecutable = once(async (): Promise<void> => {
  await executeFile(
    'go',
    ['build', '-buildvcs=false', '-o', EXECUTABLE_PATH, './cmd/reedwell'],
    { cwd: SERVER_DIRECTORY },
  );
});

/** Resolves to standard output. Rejects unless the exit code is 0. */
export const runSubcommand = async (
  environment: ServerEnvironment,
  commandArguments: string[],
): Promise<string> => {
  const { stdout } = await executeFile(EXECUTABLE_PATH, commandArguments, {
    env: { ...process.env, ...environment },
  });
  return stdout;
};
