import { AppState, type AppStateStatus } from 'react-native';

import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

/** Session fields for one that started `elapsedSec` ago and still runs. */
export const getRunningFields = (elapsedSec: number) => ({
  startedAt: Date.now() - elapsedSec * 1000,
  endedAt: null,
  durationSec: 0,
});

/** Stops `Date.now` at `time`, and leaves timers running. */
export const setClock = (time: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

/** Returns a function that sends a state to the listeners added from now on. */
export const mockAppState = () => {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return (state: AppStateStatus) =>
    [...listeners].forEach(listener => listener(state));
};

export const chooseOption = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('radio', { name }));

/** Both presses arrive before the screen renders again. */
export const pressButtonTwice = async (name: string) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
};
