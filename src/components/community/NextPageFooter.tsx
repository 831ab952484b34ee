import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { useIsOffline } from '@hooks/useIsOffline';

import type { PagedQuery } from './usePagedQuery';

type NextPageFooterProps = { query: PagedQuery<unknown> };

/** Shows that the next page is loading, and offers it again after a failure. */
export const NextPageFooter = ({
  query,
}: NextPageFooterProps): ReactElement | null => {
  const isOffline = useIsOffline();

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="text"
      label={query.isFetching ? 'Loading more' : 'Load more'}
      isBusy={query.isFetching}
      isDisabled={isOffline}
      onPress={query.loadNextPage}
    />
  );
};
