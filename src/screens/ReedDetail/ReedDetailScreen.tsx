import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { QueryContent } from '@components/QueryContent';
import { DeletedReedState } from '@components/reed/DeletedReedState';
import { Screen } from '@components/Screen';
import { useReedDetail } from '@hooks/useReedDetail';

import { ReedDetailFooter } from './ReedDetailFooter';
import { ReedDetailList } from './ReedDetailList';
import { ReedDetailSkeleton } from './ReedDetailSkeleton';
import { ReedHeaderActions } from './ReedHeaderActions';

/** The scroll offset, in dp, past which the header takes over the label. */
const HEADER_TITLE_OFFSET = 36;

export const ReedDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'ReedDetail'>): ReactElement => {
  const query = useReedDetail(route.params.reedId);
  const [isScrolled, setIsScrolled] = useState(false);
  const reed = query.status === 'ready' ? query.data?.reed : undefined;

  return (
    <Screen
      title={isScrolled ? reed?.label : undefined}
      body={reed ? 'list' : 'scroll'}
      actions={reed && <ReedHeaderActions reed={reed} />}
      footer={reed && <ReedDetailFooter reed={reed} />}
      onBack={navigation.goBack}
    >
      <QueryContent
        query={query}
        skeleton={<ReedDetailSkeleton />}
        errorTitle="This reed didn’t load"
      >
        {detail =>
          detail ? (
            <ReedDetailList
              detail={detail}
              onScroll={offset => setIsScrolled(offset > HEADER_TITLE_OFFSET)}
            />
          ) : (
            <DeletedReedState />
          )
        }
      </QueryContent>
    </Screen>
  );
};
