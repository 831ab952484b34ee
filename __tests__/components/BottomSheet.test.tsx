import { Platform } from 'react-native';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BottomSheet } from '@components/BottomSheet';

import { renderComponent } from '../support/renderComponent';

const renderOpenSheet = () => {
  const onClose = jest.fn();
  renderComponent(<BottomSheet isVisible title="Box A #1" onClose={onClose} />);
  return onClose;
};

const closeSheet = () =>
  screen.rerender(
    <BottomSheet isVisible={false} title="" onClose={jest.fn()} />,
  );

const queryTitle = () =>
  screen.queryByText('Box A #1', { includeHiddenElements: true });

it('closes on a tap outside it', () => {
  const onClose = renderOpenSheet();

  fireEvent(
    screen.getByTestId('sheet-scrim', { includeHiddenElements: true }),
    'responderRelease',
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 'requestClose'],
  ['ios', 'accessibilityEscape'],
] as const)('closes on the %s %s event', (platform, eventName) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  const onClose = renderOpenSheet();
  replacedPlatform.restore();

  fireEvent(screen.getByRole('heading'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its last content while it closes', () => {
  renderOpenSheet();

  closeSheet();

  expect(queryTitle()).not.toBeNull();
});

it('unmounts its content once it has closed', async () => {
  renderOpenSheet();

  closeSheet();

  await waitFor(() => expect(queryTitle()).not.toBeOnTheScreen());
});
