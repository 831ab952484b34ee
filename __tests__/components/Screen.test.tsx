import { render, screen, userEvent } from '@testing-library/react-native';

import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';

it('renders an empty state and its action without any provider', () => {
  render(
    <Screen>
      <EmptyState
        title="No reeds yet"
        action={{ label: 'Add a reed', onPress: jest.fn() }}
      />
    </Screen>,
  );

  expect(screen.getByRole('button', { name: 'Add a reed' })).toBeOnTheScreen();
});

it.each([
  ['back', 'Back'],
  ['close', 'Close'],
  ['collapse', 'Minimise'],
] as const)('calls onBack from the %s button', async (backIcon, name) => {
  const onBack = jest.fn();
  render(
    <Screen backIcon={backIcon} onBack={onBack}>
      {null}
    </Screen>,
  );

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onBack).toHaveBeenCalledTimes(1);
});
