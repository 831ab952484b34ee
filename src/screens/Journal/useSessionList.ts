import { useCallback, useState } from 'react';

import { fetchSessionPage } from '@database/journalQueries';
import { fetchLabelsByReedId } from '@database/reedQueries';
import { NO_SESSION_FILTERS, type SessionFilters } from '@domain/sessionSearch';
import type { QueryState } from '@hooks/useLiveQuery';

import {
  buildSessionListItems,
  type SessionListItem,
} from './sessionListItems';
import { useJournalQuery } from './useJournalQuery';

const PAGE_SIZE = 100;

type SessionListData = {
  items: SessionListItem[];
  labelsByReedId: Map<string, string>;
  /** The limit that loads one more page, or null at the end of the list. */
  nextMaxCount: number | null;
};

type SessionListState = {
  query: QueryState<SessionListData>;
  filters: SessionFilters;
  /** Also returns to the first page. */
  setFilters: (filters: SessionFilters) => void;
  loadNextPage: () => void;
};

/** One live query covers every loaded page, so an edit shows on any of them. */
export const useSessionList = (): SessionListState => {
  const [{ filters, maxCount }, setRequest] = useState({
    filters: NO_SESSION_FILTERS,
    maxCount: PAGE_SIZE,
  });

  const query = useJournalQuery<SessionListData>(
    useCallback(
      async (database, signal) => {
        const page = await fetchSessionPage(
          database,
          filters,
          maxCount,
          signal,
        );
        return {
          items: buildSessionListItems(page),
          labelsByReedId: await fetchLabelsByReedId(database, page.sessions),
          nextMaxCount: page.hasMore ? maxCount + PAGE_SIZE : null,
        };
      },
      [filters, maxCount],
    ),
  );

  return {
    query,
    filters,
    setFilters: nextFilters =>
      setRequest({ filters: nextFilters, maxCount: PAGE_SIZE }),
    loadNextPage: () => {
      if (query.status === 'ready' && query.data.nextMaxCount !== null) {
        setRequest({ filters, maxCount: query.data.nextMaxCount });
      }
    },
  };
};
