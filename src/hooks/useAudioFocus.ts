import { useEffect, useEffectEvent, useId } from 'react';

import { useNavigation } from '@react-navigation/native';

import { mediaChanged } from '@store/mediaSlice';

import { useRuntime } from './useRuntime';

/**
 * Makes the caller the only player while `isPlaying`. Calls `onLoss` when
 * another player starts or the caller's screen is left.
 */
export const useAudioFocus = (isPlaying: boolean, onLoss: () => void): void => {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const playerId = useId();
  const reportLoss = useEffectEvent(onLoss);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    store.dispatch(mediaChanged({ activePlayerId: playerId }));
    return store.subscribe(() => {
      if (store.getState().media.activePlayerId !== playerId) {
        reportLoss();
      }
    });
  }, [isPlaying, playerId, store]);

  useEffect(
    () => navigation.addListener('blur', () => reportLoss()),
    [navigation],
  );
};
