import { screen, userEvent } from '@testing-library/react-native';

import { RatingInput } from '@components/RatingInput';
import { RatingValue } from '@components/RatingValue';

import { renderComponent } from '../support/renderComponent';

it('reports the pressed star with haptic feedback', async () => {
  const onChange = jest.fn();
  const { services } = renderComponent(
    <RatingInput value={null} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(onChange).toHaveBeenCalledWith(4);
  expect(services.haptics.triggerFeedback).toHaveBeenCalledWith('selection');
});

it('shows the word for the chosen rating', () => {
  renderComponent(<RatingInput value={4} onChange={jest.fn()} />);

  expect(screen.getByText('Good')).toBeOnTheScreen();
});

it.each([
  [{ rating: 4.24 }, '4.2', 'Rated 4.2 out of 5'],
  [{ rating: 4, isInteger: true }, '4', 'Rated 4 out of 5'],
  [{ rating: null }, '—', 'Not rated'],
])('shows %o as "%s"', (props, expected, name) => {
  renderComponent(<RatingValue {...props} />);

  expect(screen.getByRole('img', { name })).toHaveTextContent(expected);
});
