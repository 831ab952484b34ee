import { screen, userEvent } from '@testing-library/react-native';

import { ChipGroup } from '@components/ChipGroup';
import { FilterChip } from '@components/FilterChip';
import { SegmentedControl } from '@components/SegmentedControl';
import { SelectField } from '@components/SelectField';

import { renderComponent } from '../support/renderComponent';

const createProps = () => ({
  label: 'Instrument',
  options: [
    { value: null, label: 'All' },
    { value: 'oboe', label: 'Oboe' },
    { value: 'bassoon', label: 'Bassoon' },
  ],
  value: 'oboe',
  onChange: jest.fn(),
});

const openSheet = () =>
  userEvent.press(screen.getByRole('button', { name: 'Instrument: Oboe' }));

describe.each([ChipGroup, SegmentedControl])('%p', Control => {
  it('checks only the chosen option', () => {
    renderComponent(<Control {...createProps()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'Oboe',
    );
  });

  it('reports the pressed option', async () => {
    const props = createProps();
    renderComponent(<Control {...props} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Bassoon' }));

    expect(props.onChange).toHaveBeenCalledWith('bassoon');
  });
});

describe.each([FilterChip, SelectField])('%p', Control => {
  it('reports the option chosen in its sheet, which closes', async () => {
    const props = createProps();
    renderComponent(<Control {...props} />);

    await openSheet();
    await userEvent.press(screen.getByRole('radio', { name: 'All' }));

    expect(props.onChange).toHaveBeenCalledWith(null);
    expect(screen.queryAllByRole('radio')).toHaveLength(0);
  });

  it('offers to add an option', async () => {
    const addAction = { label: 'Add instrument', onPress: jest.fn() };
    renderComponent(<Control {...createProps()} addAction={addAction} />);

    await openSheet();
    await userEvent.press(
      screen.getByRole('button', { name: 'Add instrument' }),
    );

    expect(addAction.onPress).toHaveBeenCalledTimes(1);
  });
});

it('shows the name of a filter that is not set', () => {
  renderComponent(<FilterChip {...createProps()} value={null} />);

  expect(screen.getByRole('button')).toHaveTextContent('Instrument');
});
