import { useState, type ComponentProps, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { Notice } from '@components/Notice';
import { ScreenList } from '@components/ScreenList';
import { useIsOffline } from '@hooks/useIsOffline';
import { useTheme } from '@hooks/useTheme';

import { OFFLINE_MESSAGE } from './messages';
import { NextPageFooter } from './NextPageFooter';
import { OfflineNotice } from './OfflineNotice';
import { PostSkeleton } from './PostSkeleton';
import type { PagedQuery } from './usePagedQuery';

type PagedListProps<Item> = ComponentProps<typeof ScreenList<Item>> & {
  query: PagedQuery<unknown>;
  data: Item[];
  emptyState?: ReactElement;
  skeleton?: ReactElement;
};

/** A list with pull to refresh, infinite scroll and every state of `query`. */
export const PagedList = <Item,>({
  query,
  emptyState,
  skeleton = <PostSkeleton />,
  ...listProps
}: PagedListProps<Item>): ReactElement => {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  // Not `query.isFetching`: a live update shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshList}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );

  const renderPlaceholder = (): ReactElement | undefined => {
    if (isOffline) {
      return (
        <EmptyState
          icon={WifiOff}
          title={OFFLINE_MESSAGE}
          message="This will load as soon as you’re back online. Your journal works as usual."
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          message="We couldn’t reach the community."
          onRetry={query.refetch}
        />
      );
    }
    return query.pages.length === 0 ? skeleton : emptyState;
  };

  if (listProps.data.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={styles.placeholder}
      >
        {renderPlaceholder()}
      </ScrollView>
    );
  }
  return (
    <>
      {isOffline && <OfflineNotice />}
      {!isOffline && query.error && (
        <Notice
          tone="danger"
          message="Couldn’t load the latest."
          action={{ label: 'Try again', onPress: refreshList }}
        />
      )}
      <ScreenList
        refreshControl={refreshControl}
        onEndReached={query.loadNextPage}
        ListFooterComponent={<NextPageFooter query={query} />}
        {...listProps}
      />
    </>
  );
};

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
