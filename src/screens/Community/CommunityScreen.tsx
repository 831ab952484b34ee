import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { FloatingButton } from '@components/FloatingButton';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import { SearchField } from '@components/SearchField';
import { MAX_SEARCH_LENGTH } from '@domain/community';
import { useAppSelector } from '@hooks/useAppSelector';
import { useDebouncedValue } from '@hooks/useDebouncedValue';
import { useIsOffline } from '@hooks/useIsOffline';
import { selectProfile } from '@store/accountSlice';

import { ThreadList } from './ThreadList';

const SEARCH_DELAY_MS = 300;

export const CommunityScreen = (): ReactElement => {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const isOffline = useIsOffline();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const searchQuery = useDebouncedValue(
    searchText?.trim() ?? '',
    SEARCH_DELAY_MS,
  );
  const isSearching = searchText !== null;

  const openComposer = (): void => navigation.navigate('ThreadComposer');

  return (
    <Screen
      variant="tab"
      title="Community"
      body="list"
      actions={
        <>
          {profile?.isModerator && (
            <IconButton
              icon={Flag}
              label="Reports"
              onPress={() => navigation.navigate('Reports')}
            />
          )}
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        </>
      }
      floatingButton={
        !isSearching && (
          <FloatingButton
            icon={Pencil}
            label="New thread"
            isDisabled={isOffline}
            onPress={openComposer}
          />
        )
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          label="Search threads"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ThreadList
        // Each search starts at the top of its results.
        key={searchQuery}
        searchQuery={searchQuery}
        onStartThread={openComposer}
      />
    </Screen>
  );
};
