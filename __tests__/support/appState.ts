import { AppState, type AppStateStatus } from 'react-native';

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
