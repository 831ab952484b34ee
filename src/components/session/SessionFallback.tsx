import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import TimerOff from 'lucide-react-native/icons/timer-off';

import { EmptyState } from '@components/EmptyState';
import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import type { ScreenHeaderProps } from '@components/ScreenHeader';
import type { QueryState } from '@hooks/useLiveQuery';

type SessionFallbackProps = Pick<ScreenHeaderProps, 'title' | 'backIcon'> & {
  query: QueryState<unknown>;
  emptyTitle?: string;
};

/** A session's screen while `query` is loading, has failed or found nothing. */
export const SessionFallback = ({
  query,
  emptyTitle = 'This session has been deleted',
  ...headerProps
}: SessionFallbackProps): ReactElement => {
  const navigation = useNavigation();

  return (
    <Screen onBack={navigation.goBack} {...headerProps}>
      <QueryContent query={query} skeleton={null}>
        {() => (
          <EmptyState
            icon={TimerOff}
            title={emptyTitle}
            message="You can start a new one from any of your reeds."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
};
