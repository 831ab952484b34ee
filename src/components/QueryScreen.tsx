import type { ReactElement } from 'react';

import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import type { ScreenHeaderProps } from '@components/ScreenHeader';
import type { QueryState } from '@hooks/useLiveQuery';

type QueryScreenProps<T> = ScreenHeaderProps & {
  query: QueryState<T>;
  /** Renders its own `Screen`. */
  children: (data: T) => ReactElement;
};

/** The loading and error states of a screen whose frame depends on its data. */
export const QueryScreen = <T,>({
  query,
  children,
  ...headerProps
}: QueryScreenProps<T>): ReactElement =>
  query.status === 'ready' ? (
    children(query.data)
  ) : (
    <Screen {...headerProps}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
