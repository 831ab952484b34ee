import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

/** Waits for a radio button with the accessible `name`, and presses it. */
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
