import { useRef, type ReactElement } from 'react';

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@components/EmptyState';
import { ListGroupItem } from '@components/ListGroupItem';
import { QueryContent } from '@components/QueryContent';
import { ScreenList } from '@components/ScreenList';
import { SectionHeader } from '@components/SectionHeader';
import { SessionRow } from '@components/session/SessionRow';
import { NO_SESSION_FILTERS, type SessionFilters } from '@domain/sessionSearch';
import { useToday } from '@hooks/useToday';
import { formatDay } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';

import { SessionFilterBar } from './SessionFilterBar';
import { getItemKey, type SessionListItem } from './sessionListItems';
import { useEquipmentNames } from './useEquipmentNames';
import { useSessionList } from './useSessionList';

const ALL_RATED_CONTENT = {
  icon: CircleCheck,
  title: 'Every session is rated',
  message: 'Any that you leave unrated will wait for you here.',
};

const NO_MATCH_CONTENT = {
  icon: SearchX,
  title: 'No sessions match',
  message: 'Try another word from your notes.',
};

export const SessionList = (): ReactElement => {
  const today = useToday();
  const namesById = useEquipmentNames();
  const { query, filters, setFilters, loadNextPage } = useSessionList();
  const listRef = useRef<FlashListRef<SessionListItem>>(null);
  useScrollToTop(listRef);

  const changeFilters = (nextFilters: SessionFilters): void => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilters(nextFilters);
  };

  const renderItem = (
    item: SessionListItem,
    labelsByReedId: Map<string, string>,
  ): ReactElement =>
    item.type === 'day' ? (
      <SectionHeader
        title={formatDay(item.date, today)}
        detail={
          item.durationSec === null
            ? undefined
            : formatDuration(item.durationSec)
        }
      />
    ) : (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <SessionRow
          session={item.session}
          today={today}
          reedLabel={labelsByReedId.get(item.session.reedId)}
          // While searching, the notes need the whole subtitle.
          equipmentName={
            filters.searchText
              ? undefined
              : namesById?.get(item.session.mouthpieceId)
          }
        />
      </ListGroupItem>
    );

  return (
    <>
      <SessionFilterBar filters={filters} onChange={changeFilters} />
      <QueryContent query={query} errorTitle="Your sessions didn’t load">
        {({ items, labelsByReedId }) => (
          <ScreenList
            ref={listRef}
            data={items}
            keyExtractor={getItemKey}
            getItemType={item => item.type}
            renderItem={({ item }) => renderItem(item, labelsByReedId)}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            ListEmptyComponent={
              <EmptyState
                size="compact"
                {...(filters.isUnratedOnly && filters.searchText === ''
                  ? ALL_RATED_CONTENT
                  : NO_MATCH_CONTENT)}
                action={{
                  label: 'Show all sessions',
                  onPress: () => changeFilters(NO_SESSION_FILTERS),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
};
