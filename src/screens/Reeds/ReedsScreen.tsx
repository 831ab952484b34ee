import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { FloatingButton } from '@components/FloatingButton';
import { IconButton } from '@components/IconButton';
import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import { SearchField } from '@components/SearchField';
import { clearDeletedMouthpiece, NO_REED_FILTERS } from '@domain/reedFilters';

import { ReedList } from './ReedList';
import { useReedOverview } from './useReedOverview';

export const ReedsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const query = useReedOverview();
  const [filters, setFilters] = useState(NO_REED_FILTERS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasReeds =
    query.status === 'ready' &&
    query.data.reedsInRotation.length + query.data.retiredCount > 0;

  const toggleSearch = (): void => {
    setIsSearchOpen(!isSearchOpen);
    setFilters({ ...filters, searchText: '' });
  };

  return (
    <Screen
      variant="tab"
      title="Reeds"
      body={hasReeds ? 'list' : 'scroll'}
      actions={
        <>
          {hasReeds && (
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
          )}
          <IconButton
            icon={ListChecks}
            label="Break-in routines"
            onPress={() => navigation.navigate('Routines')}
          />
        </>
      }
      floatingButton={
        <FloatingButton
          icon={Plus}
          label="Add reed"
          onPress={() => navigation.navigate('ReedEditor')}
        />
      }
    >
      {hasReeds && isSearchOpen && (
        <SearchField
          autoFocus
          label="Search reeds"
          placeholder="Label, brand or box"
          value={filters.searchText}
          onChangeText={searchText => setFilters({ ...filters, searchText })}
        />
      )}
      <QueryContent query={query} errorTitle="Your reeds didn’t load">
        {overview =>
          hasReeds ? (
            <ReedList
              overview={overview}
              filters={clearDeletedMouthpiece(
                filters,
                overview.equipment.mouthpieces,
              )}
              isSearchOpen={isSearchOpen}
              onChangeFilters={setFilters}
            />
          ) : (
            <EmptyState
              title="No reeds yet – add your first reed."
              message="Add one, or a whole box at once."
            >
              <Button
                variant="text"
                label="Import a spreadsheet"
                onPress={() => navigation.navigate('ExportImport')}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
};
