import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertReleaseApiUrl } from '../../scripts/assertReleaseApiUrl';

let projectDirectory: string;

const writeEnvFile = (fileName: string, apiUrl: string) =>
  writeFileSync(path.join(projectDirectory, fileName), `API_URL=${apiUrl}\n`);

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'reedwell-'));
});

afterEach(() => {
  rmSync(projectDirectory, { recursive: true });
});

test('accepts an HTTPS address', () => {
  writeEnvFile('.env', 'https://example.com');

  expect(() => assertReleaseApiUrl(projectDirectory, {})).not.toThrow();
});

test('refuses a project without an address', () => {
  expect(() => assertReleaseApiUrl(projectDirectory, {})).toThrow('API_URL');
});

test.each(['', 'http://example.com', 'example.com', 'https://'])(
  'refuses the address %p',
  apiUrl => {
    writeEnvFile('.env', apiUrl);

    expect(() => assertReleaseApiUrl(projectDirectory, {})).toThrow(
      `received "${apiUrl}"`,
    );
  },
);

test('prefers .env.production to .env', () => {
  writeEnvFile('.env', 'https://example.com');
  writeEnvFile('.env.production', 'http://example.com');

  expect(() => assertReleaseApiUrl(projectDirectory, {})).toThrow('http://');
});

test('prefers the environment to .env', () => {
  writeEnvFile('.env', 'https://example.com');

  expect(() =>
    assertReleaseApiUrl(projectDirectory, { API_URL: 'http://example.com' }),
  ).toThrow('http://');
});
