import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DateField } from '@components/DateField';

import { renderComponent } from '../support/renderComponent';

const PICKED_DATE = new Date('2020-03-09T12:00:00Z');

const pickDate = async () => {
  const onChange = jest.fn();
  renderComponent(
    <DateField
      label="Date opened"
      value={new Date('2020-03-02T12:00:00Z')}
      onChange={onChange}
    />,
  );
  await userEvent.press(
    screen.getByRole('button', { name: 'Date opened: Mon 2 Mar 2020' }),
  );
  fireEvent(screen.getByTestId('date-picker'), 'change', PICKED_DATE);
  return onChange;
};

it('reports the picked date on Done', async () => {
  const onChange = await pickDate();

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

it('discards the picked date when the sheet is closed', async () => {
  const onChange = await pickDate();

  await userEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

  expect(onChange).not.toHaveBeenCalled();
});
