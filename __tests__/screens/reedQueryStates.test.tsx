import { screen } from '@testing-library/react-native';

import { preferencesChanged } from '@store/preferencesSlice';

import { buildReedRecord } from '../support/records';
import { pressButton, renderScreens } from '../support/renderApp';
import { createTestRuntime } from '../support/runtime';
import { createTestServices } from '../support/services';

const reed = buildReedRecord();
const params = { reedId: reed.id };

const createSpiedRuntime = async () => {
  const runtime = await createTestRuntime(createTestServices(), {
    reeds: [reed],
  });
  runtime.store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
  const querySpy = jest.spyOn(
    runtime.database.adapter.underlyingAdapter,
    'unsafeQueryRaw',
  );
  return { runtime, querySpy };
};

describe.each([
  ['Reeds', {}, 'Up next'],
  ['Reed Detail', { route: { name: 'ReedDetail', params } }, 'Start Session'],
  ['Reed Editor', { route: { name: 'ReedEditor', params } }, 'Save reed'],
  [
    'Adjustment Editor',
    { route: { name: 'AdjustmentEditor', params } },
    'Save adjustment',
  ],
] as const)('%s', (_screenName, location, loadedText) => {
  it('shows a skeleton while its query is pending', async () => {
    const { runtime, querySpy } = await createSpiedRuntime();
    querySpy.mockImplementation(() => {});

    await renderScreens(runtime, location);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('loads on "Try again" after its query fails', async () => {
    const { runtime, querySpy } = await createSpiedRuntime();
    querySpy.mockImplementation((_query, callback) =>
      callback({ error: new Error('disk I/O error') }),
    );
    await renderScreens(runtime, location);
    await screen.findByText(/didn’t load/);
    querySpy.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText(loadedText)).toBeVisible();
  });
});
