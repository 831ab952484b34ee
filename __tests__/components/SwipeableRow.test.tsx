import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { ListRow } from '@components/ListRow';
import { SwipeableRow } from '@components/SwipeableRow';

import { renderComponent } from '../support/renderComponent';

const ReedRow = ({ itemId = 'first', onDelete = jest.fn() }) => (
  <SwipeableRow
    itemId={itemId}
    actions={[{ label: 'Delete', onPress: onDelete }]}
  >
    <ListRow title="Box A #1" onPress={jest.fn()} />
  </SwipeableRow>
);

const swipeRow = (translationX: number) => {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-first'), [
      { translationX, velocityX: 0 },
    ]),
  );
  act(() => jest.runOnlyPendingTimers());
};

const queryAction = () => screen.queryByRole('button', { name: 'Delete' });

jest.useFakeTimers();

it('runs an action that a swipe revealed', async () => {
  const onDelete = jest.fn();
  renderComponent(<ReedRow onDelete={onDelete} />);

  swipeRow(-70);
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('closes again after a short swipe', () => {
  renderComponent(<ReedRow />);

  swipeRow(-20);

  expect(queryAction()).not.toBeOnTheScreen();
});

it('disables the row while its actions show', () => {
  renderComponent(<ReedRow />);

  swipeRow(-70);

  expect(screen.getByRole('button', { name: 'Box A #1' })).toBeDisabled();
});

it('closes when it is recycled for another item', () => {
  renderComponent(<ReedRow />);
  swipeRow(-70);

  screen.rerender(<ReedRow itemId="second" />);

  expect(queryAction()).not.toBeOnTheScreen();
});

it('offers its actions to a screen reader without a swipe', () => {
  const onDelete = jest.fn();
  renderComponent(<ReedRow onDelete={onDelete} />);

  fireEvent(
    screen.getByRole('button', { name: 'Box A #1' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'Delete' } },
  );

  expect(onDelete).toHaveBeenCalledTimes(1);
});
