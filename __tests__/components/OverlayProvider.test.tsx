import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { ActionSheet } from '@components/ActionSheet';
import { Button } from '@components/Button';
import { useConfirm } from '@hooks/useConfirm';
import { useToast } from '@hooks/useToast';

import { renderComponent } from '../support/renderComponent';

const CONFIRM_OPTIONS = {
  title: 'Delete this reed?',
  confirmLabel: 'Delete reed',
};

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

const DeleteButton = ({
  onResult,
}: {
  onResult: (isConfirmed: boolean) => void;
}) => {
  const confirm = useConfirm();
  return (
    <Button
      label="Delete"
      onPress={() => confirm(CONFIRM_OPTIONS).then(onResult)}
    />
  );
};

const ReedMenu = () => {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      isVisible={isVisible}
      title="Box A #1"
      actions={[{ label: 'Delete', onPress: () => confirm(CONFIRM_OPTIONS) }]}
      onClose={() => setIsVisible(false)}
    />
  );
};

const SaveButton = () => {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Reed saved')} />;
};

jest.useFakeTimers();

describe('useConfirm', () => {
  it.each([
    ['Delete reed', true],
    ['Cancel', false],
    ['Close sheet', false],
  ])('resolves "%s" to %s', async (name, expected) => {
    const onResult = jest.fn();
    renderComponent(<DeleteButton onResult={onResult} />);

    await pressButton('Delete');
    await pressButton(name);

    expect(onResult.mock.calls).toEqual([[expected]]);
  });

  it('confirms only the later of two overlapping requests', async () => {
    const onResult = jest.fn();
    renderComponent(<DeleteButton onResult={onResult} />);

    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Delete reed');

    expect(onResult.mock.calls).toEqual([[false], [true]]);
  });

  it('opens in the same tick as an action sheet closes', async () => {
    renderComponent(<ReedMenu />);

    await pressButton('Delete');

    expect(screen.getByRole('heading')).toHaveTextContent('Delete this reed?');
  });
});

describe('useToast', () => {
  it('shows and announces the message', async () => {
    renderComponent(<SaveButton />);

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Reed saved');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Reed saved',
    );
  });

  it('leaves the header buttons usable', async () => {
    renderComponent(<SaveButton />);

    await pressButton('Save');

    expect(screen.getByTestId('toast')).toHaveStyle({
      left: 64,
      right: 64,
      pointerEvents: 'none',
    });
  });

  it('hides the message after its timeout and exit animation', () => {
    renderComponent(<SaveButton />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    act(() => jest.runOnlyPendingTimers());
    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  });
});
