import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';

import type { RootScreenProps } from '@/types/navigation';
import type { BlockedAuthor } from '@api/generated/types.gen';
import { Button } from '@components/Button';
import { Avatar } from '@components/community/Avatar';
import { PagedList } from '@components/community/PagedList';
import { useCommunityCommand } from '@components/community/useCommunityCommand';
import { usePagedQuery } from '@components/community/usePagedQuery';
import { EmptyState } from '@components/EmptyState';
import { ListGroupItem } from '@components/ListGroupItem';
import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { SkeletonList } from '@components/SkeletonList';
import { useIsOffline } from '@hooks/useIsOffline';
import { useRuntime } from '@hooks/useRuntime';
import { QUERY_KEYS } from '@services/community/queryClient';

export const BlockedAuthorsScreen = ({
  navigation,
}: RootScreenProps<'BlockedAuthors'>): ReactElement => {
  const { api } = useRuntime();
  const isOffline = useIsOffline();
  const runCommand = useCommunityCommand();
  const query = usePagedQuery(QUERY_KEYS.blockedAuthors, cursor =>
    api.listBlockedAuthors({ cursor }),
  );
  const authors = query.pages.flatMap(page => page.authors);

  const unblockAuthor = ({ id, displayName }: BlockedAuthor): void =>
    runCommand({
      sendRequest: () => api.unblockAuthor(id),
      successMessage: `Unblocked ${displayName}`,
    });

  return (
    <Screen title="Blocked authors" body="list" onBack={navigation.goBack}>
      <PagedList
        query={query}
        data={authors}
        keyExtractor={author => author.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === authors.length - 1}
          >
            <ListRow
              leading={
                <Avatar authorId={item.id} displayName={item.displayName} />
              }
              title={item.displayName}
              trailing={
                <Button
                  variant="secondary"
                  size="compact"
                  label="Unblock"
                  accessibilityLabel={`Unblock ${item.displayName}`}
                  isDisabled={isOffline}
                  onPress={() => unblockAuthor(item)}
                />
              }
            />
          </ListGroupItem>
        )}
        skeleton={<SkeletonList />}
        emptyState={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="To stop seeing someone’s posts, open the options on one of them and choose Block."
          />
        }
      />
    </Screen>
  );
};
