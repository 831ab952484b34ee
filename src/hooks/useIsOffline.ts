import { useAppSelector } from './useAppSelector';

export const useIsOffline = (): boolean =>
  useAppSelector(state => !state.connection.isConnected);
