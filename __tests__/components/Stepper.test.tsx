import { screen, userEvent } from '@testing-library/react-native';

import { Stepper } from '@components/Stepper';

import { renderComponent } from '../support/renderComponent';

it('adds a fractional step without float error', async () => {
  const onChange = jest.fn();
  renderComponent(
    <Stepper
      label="rating"
      value={2.2}
      min={1}
      max={5}
      step={0.1}
      onChange={onChange}
    />,
  );

  await userEvent.press(
    screen.getByRole('button', { name: 'Increase rating' }),
  );

  expect(onChange).toHaveBeenCalledWith(2.3);
});

it.each([
  ['Decrease rating', 1],
  ['Increase rating', 5],
])('disables "%s" at %d', (name, value) => {
  renderComponent(
    <Stepper
      label="rating"
      value={value}
      min={1}
      max={5}
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
