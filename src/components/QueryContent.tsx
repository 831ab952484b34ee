import type { ReactNode } from 'react';

import { ErrorState } from '@components/ErrorState';
import { SkeletonList } from '@components/SkeletonList';
import type { QueryState } from '@hooks/useLiveQuery';

type QueryContentProps<T> = {
  query: QueryState<T>;
  /** Replaces the default loading state. */
  skeleton?: ReactNode;
  errorTitle?: string;
  children: (data: T) => ReactNode;
};

/** Renders a query's loading state, its error with a retry, or its data. */
export const QueryContent = <T,>({
  query,
  skeleton = <SkeletonList />,
  errorTitle,
  children,
}: QueryContentProps<T>): ReactNode => {
  switch (query.status) {
    case 'loading':
      return skeleton;
    case 'error':
      return <ErrorState title={errorTitle} onRetry={query.retry} />;
    case 'ready':
      return children(query.data);
  }
};
