import { Text } from 'react-native';

import { screen, userEvent } from '@testing-library/react-native';

import { QueryContent } from '@components/QueryContent';
import type { QueryState } from '@hooks/useLiveQuery';

import { renderComponent } from '../support/renderComponent';

const renderQuery = (query: QueryState<string>) =>
  renderComponent(
    <QueryContent query={query}>{label => <Text>{label}</Text>}</QueryContent>,
  );

it('shows a skeleton while loading', () => {
  renderQuery({ status: 'loading' });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('offers to retry after an error', async () => {
  const retry = jest.fn();
  renderQuery({ status: 'error', retry });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalledTimes(1);
});

it('renders the data once it is ready', () => {
  renderQuery({ status: 'ready', data: 'Box A #1' });

  expect(screen.getByText('Box A #1')).toBeOnTheScreen();
});
