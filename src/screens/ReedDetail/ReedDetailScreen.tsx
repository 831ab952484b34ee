import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { QueryContent } from '@components/QueryContent';
import { DeletedReedState } from '@components/reed/DeletedReedState';
import { Screen } from '@components/Screen';

import { ReedDetailFooter } from './ReedDetailFooter';
import { ReedDetailList } from './ReedDetailList';
import { ReedHeaderActions } from './ReedHeaderActions';
import { useReedDetail } from '@hooks/useReedDetail';

export const ReedDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'ReedDetail'>): ReactElement => {
  const query = useReedDetail(route.params.reedId);
  const reed = query.status === 'ready' ? query.data?.reed : undefined;

  return (
    <Screen
      body={reed ? 'list' : 'scroll'}
      actions={reed && <ReedHeaderActions reed={reed} />}
      footer={reed && <ReedDetailFooter reed={reed} />}
      onBack={navigation.goBack}
    >
      <QueryContent query={query} errorTitle="This reed didn’t load">
        {detail =>
          detail ? <ReedDetailList {...detail} /> : <DeletedReedState />
        }
      </QueryContent>
    </Screen>
  );
};
