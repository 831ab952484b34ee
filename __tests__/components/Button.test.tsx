import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@components/Button';

import { renderComponent } from '../support/renderComponent';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each([{ isBusy: true }, { isDisabled: true }])(
  'ignores a press with %o',
  async props => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

it('keeps a 48 dp touch target at the compact size', () => {
  renderComponent(<Button label="Go" size="compact" onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveStyle({
    minHeight: 48,
    minWidth: 48,
  });
});
