import { readFileSync, writeFileSync } from 'node:fs';

import { renderAsync, screen } from '@testing-library/react-native';

import * as navigationTheme from '@navigation/useNavigationTheme';
import { SCHEMA_VERSION_KEY } from '@services/schemaVersionGuard';

import { App } from '../App';

import { createSqliteFactory } from './support/database';
import { pressButton } from './support/renderApp';
import { createTestServices } from './support/services';
import { createTemporaryPath } from './support/temporaryDirectory';

const DATABASE_ERROR_TITLE = 'Your journal didn’t open';

it('shows Welcome only until the player has passed it', async () => {
  const services = createTestServices();
  await renderAsync(<App services={services} />);
  await pressButton('Continue without an account');
  await screen.unmountAsync();

  await renderAsync(<App services={services} />);

  expect(await screen.findByRole('tab', { name: 'Reeds' })).toBeOnTheScreen();
});

it('leaves a database file that will not open untouched', async () => {
  const filePath = createTemporaryPath('corrupt.db');
  writeFileSync(filePath, 'not a database');
  const services = {
    ...createTestServices(),
    createDatabaseAdapter: createSqliteFactory(filePath),
  };

  await renderAsync(<App services={services} />);
  await screen.findByText(DATABASE_ERROR_TITLE);

  expect(readFileSync(filePath, 'utf8')).toBe('not a database');
});

it('opens the journal when a retry succeeds', async () => {
  const services = createTestServices();
  jest.spyOn(services, 'createDatabaseAdapter').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await renderAsync(<App services={services} />);

  await pressButton('Try again');

  expect(await screen.findByText('Reedwell')).toBeOnTheScreen();
});

it('does not open a database that a newer build has written', async () => {
  const services = createTestServices();
  const createAdapter = jest.spyOn(services, 'createDatabaseAdapter');
  await services.keyValueStorage.setItem(SCHEMA_VERSION_KEY, '1000');

  await renderAsync(<App services={services} />);
  await screen.findByText(DATABASE_ERROR_TITLE);

  expect(createAdapter).not.toHaveBeenCalled();
});

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const failingHook = jest
    .spyOn(navigationTheme, 'useNavigationTheme')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await renderAsync(<App services={createTestServices()} />);
  await screen.findByText('Something went wrong');

  failingHook.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Reedwell')).toBeOnTheScreen();
});
