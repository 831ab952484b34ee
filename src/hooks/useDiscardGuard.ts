import { useRef } from 'react';

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './useConfirmDiscard';

type DiscardGuard = {
  /** Call it after a save or a deletion, before navigating away. */
  disableGuard: () => void;
};

/** Asks before the screen closes while `hasChanges` is true. */
export const useDiscardGuard = (hasChanges: boolean): DiscardGuard => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
};
