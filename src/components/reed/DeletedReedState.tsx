import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/types/navigation';
import { EmptyState } from '@components/EmptyState';

export const DeletedReedState = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();

  return (
    <EmptyState
      title="This reed was deleted"
      message="Its sessions and recordings went with it."
      action={{
        label: 'Back to Reeds',
        onPress: () => navigation.popTo('Tabs', { screen: 'Reeds' }),
      }}
    />
  );
};
