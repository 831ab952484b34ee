import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { QueryScreen } from '@components/QueryScreen';
import { DeletedReedState } from '@components/reed/DeletedReedState';
import { Screen } from '@components/Screen';
import type { ScreenHeaderProps } from '@components/ScreenHeader';
import { useReedDetail } from '@hooks/useReedDetail';

import { AdjustmentForm } from './AdjustmentForm';

export const AdjustmentEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'AdjustmentEditor'>): ReactElement => {
  const { reedId, adjustmentId } = route.params;
  const query = useReedDetail(reedId);
  const headerProps: ScreenHeaderProps = {
    title: adjustmentId ? 'Edit adjustment' : 'New adjustment',
    backIcon: 'close',
    onBack: navigation.goBack,
  };

  return (
    <QueryScreen query={query} {...headerProps}>
      {detail =>
        detail ? (
          <AdjustmentForm
            reed={detail.reed}
            adjustment={detail.adjustments.find(
              ({ id }) => id === adjustmentId,
            )}
            {...headerProps}
          />
        ) : (
          <Screen {...headerProps}>
            <DeletedReedState />
          </Screen>
        )
      }
    </QueryScreen>
  );
};
