import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => {
  directories.forEach(directory => rmSync(directory, { recursive: true }));
});

/** Returns a path in a new directory, which is removed after the test file. */
export const createTemporaryPath = (fileName: string) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'reedwell-'));
  directories.push(directory);
  return path.join(directory, fileName);
};
