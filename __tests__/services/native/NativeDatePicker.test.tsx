import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '@services/native/NativeDatePicker';

const renderPicker = (onChange = jest.fn()) => {
  render(
    <NativeDatePicker
      accessibilityLabel="Date opened"
      colorScheme="dark"
      maximumDate={new Date('2027-01-08')}
      mode="date"
      onChange={onChange}
      value={new Date('2027-01-05')}
    />,
  );
  return screen.getByLabelText('Date opened');
};

test('passes the date, limit, mode and theme to the native view', () => {
  expect(renderPicker().props).toMatchObject({
    date: '2027-01-05T00:00:00.000Z',
    maximumDate: '2027-01-08T00:00:00.000Z',
    mode: 'date',
    theme: 'dark',
  });
});

test('reports the date that the native view selects', () => {
  const onChange = jest.fn();
  const timestamp = Date.UTC(2027, 0, 2);

  fireEvent(renderPicker(onChange), 'change', { nativeEvent: { timestamp } });

  expect(onChange.mock.calls).toEqual([[new Date(timestamp)]]);
});
