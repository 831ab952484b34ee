import { useState, type ReactElement } from 'react';

import sortBy from 'lodash/sortBy';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';

import { Badge } from '@components/Badge';
import { EmptyState } from '@components/EmptyState';
import { Icon } from '@components/Icon';
import { ListGroupItem } from '@components/ListGroupItem';
import { ListRow } from '@components/ListRow';
import { QueryContent } from '@components/QueryContent';
import { ReedIllustration } from '@components/ReedIllustration';
import { ScreenList } from '@components/ScreenList';
import { SearchField } from '@components/SearchField';
import type { QueryFunction } from '@database/observeQuery';
import { fetchReedRecords } from '@database/reedQueries';
import { REED_STATUS_LABELS } from '@domain/labels';
import type { ReedRecord, TableName } from '@domain/records';
import { searchReeds } from '@domain/reedFilters';
import { formatMake } from '@domain/reedMake';
import { useLiveQuery } from '@hooks/useLiveQuery';

const TABLES: TableName[] = ['reeds'];

const fetchOptions: QueryFunction<ReedRecord[]> = async database =>
  sortBy(await fetchReedRecords(database), reed => reed.retiredOn !== null);

export type ReedPickerListProps = {
  selectedIds: readonly string[];
  maxSelectionCount: number;
  onSelect: (reed: ReedRecord) => void;
};

export const ReedPickerList = ({
  selectedIds,
  maxSelectionCount,
  onSelect,
}: ReedPickerListProps): ReactElement => {
  const query = useLiveQuery(TABLES, fetchOptions);
  const [searchText, setSearchText] = useState('');
  const isMultiple = maxSelectionCount > 1;
  const isFull = isMultiple && selectedIds.length >= maxSelectionCount;

  const renderRow = (reed: ReedRecord): ReactElement => {
    const isSelected = selectedIds.includes(reed.id);
    const isRetired = reed.retiredOn !== null;
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        title={reed.label}
        subtitle={formatMake(reed)}
        leading={
          <ReedIllustration
            instrument={reed.instrument}
            usageRatio={isRetired ? 1 : 0}
          />
        }
        badge={
          isRetired && (
            <Badge tone="neutral" label={REED_STATUS_LABELS.retired} />
          )
        }
        value={isSelected && <Icon icon={Check} color="accent" />}
        isChecked={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() => onSelect(reed)}
      />
    );
  };

  const renderList = (reeds: ReedRecord[]): ReactElement => {
    if (reeds.length === 0) {
      return (
        <EmptyState
          size="compact"
          title="No reeds yet"
          message="Add one on the Reeds tab first."
        />
      );
    }
    const matches = searchReeds(reeds, searchText);
    return (
      <>
        <SearchField
          label="Search reeds"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ScreenList
          data={matches}
          keyExtractor={reed => reed.id}
          renderItem={({ item, index }) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === matches.length - 1}
            >
              {renderRow(item)}
            </ListGroupItem>
          )}
          ListEmptyComponent={
            <EmptyState
              size="compact"
              icon={Search}
              title="No reeds match"
              message="Try a label, brand or box."
            />
          }
        />
      </>
    );
  };

  return <QueryContent query={query}>{renderList}</QueryContent>;
};
