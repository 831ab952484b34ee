import { screen, waitFor } from '@testing-library/react-native';

import { fetchSettings } from '@database/settings';

import { chooseOption } from '../support/interactions';
import { fillField, pressButton, renderApp } from '../support/renderApp';

describe('appearance', () => {
  it.each([
    ['Dark', { theme: 'dark' }],
    ['Teal', { accent: 'teal' }],
    ['Circle', { timerStyle: 'circle' }],
  ])('stores the choice of %s', async (name, expected) => {
    const { database } = await renderApp({ tab: 'Settings' });

    await chooseOption(name);

    await waitFor(async () =>
      expect(await fetchSettings(database)).toMatchObject(expected),
    );
  });

  it('applies the theme to what the platform draws', async () => {
    const { services } = await renderApp({ tab: 'Settings' });

    await chooseOption('Dark');

    await waitFor(() =>
      expect(services.system.setColorScheme).toHaveBeenLastCalledWith('dark'),
    );
  });
});

describe('retire rules', () => {
  const openRetireRules = () =>
    renderApp({
      route: { name: 'RetireRules' },
      settings: { retireMaxHours: 20 },
    });

  it('stores a stepped rating without rounding error', async () => {
    const { database } = await openRetireRules();

    await pressButton('Increase minimum average');
    await pressButton('Increase minimum average');
    await pressButton('Increase minimum average');
    await pressButton('Save rules');

    await waitFor(async () =>
      expect(await fetchSettings(database)).toMatchObject({
        retireMinRating: 2.8,
      }),
    );
  });

  it.each([
    ['12,5', 12.5],
    ['', null],
  ])('stores an hours limit of "%s" as %p', async (text, retireMaxHours) => {
    const { database } = await openRetireRules();

    await fillField('Hours limit', text);
    await pressButton('Save rules');

    await waitFor(async () =>
      expect(await fetchSettings(database)).toMatchObject({ retireMaxHours }),
    );
  });

  it.each(['0', 'ten', '10001'])(
    'refuses an hours limit of "%s"',
    async text => {
      await openRetireRules();

      await fillField('Hours limit', text);
      await pressButton('Save rules');

      expect(await screen.findByText(/Enter hours above 0/)).toBeOnTheScreen();
    },
  );
});
