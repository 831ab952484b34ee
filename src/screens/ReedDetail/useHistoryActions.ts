import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Slice from 'lucide-react-native/icons/slice';

import type { ButtonAction } from '@components/Button';

/** The ways to add to the history of `reedId` by hand. */
export const useHistoryActions = (reedId: string): ButtonAction[] => {
  const navigation = useNavigation();
  return [
    {
      label: 'Add a session',
      icon: Plus,
      onPress: () => navigation.navigate('SessionEditor', { reedId }),
    },
    {
      label: 'Log an adjustment',
      icon: Slice,
      onPress: () => navigation.navigate('AdjustmentEditor', { reedId }),
    },
  ];
};
