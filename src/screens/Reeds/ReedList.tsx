import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import SearchX from 'lucide-react-native/icons/search-x';

import type { Theme } from '@/theme/theme';
import { EmptyState } from '@components/EmptyState';
import { ListGroupItem } from '@components/ListGroupItem';
import { QueryContent } from '@components/QueryContent';
import { RetireSheet } from '@components/reed/RetireSheet';
import { ScreenList } from '@components/ScreenList';
import { SectionHeader } from '@components/SectionHeader';
import { REED_STATUS_LABELS } from '@domain/labels';
import { calculateUsageRatio } from '@domain/lifespan';
import type { ReedRecord } from '@domain/records';
import {
  matchesInstrument,
  NO_REED_FILTERS,
  type ReedFilters,
} from '@domain/reedFilters';
import { useExpectedLifespans } from '@hooks/useExpectedLifespans';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';

import { NextReedSection } from './NextReedSection';
import { ReedFilterBar } from './ReedFilterBar';
import {
  buildReedListItems,
  getItemKey,
  type ReedListItem,
} from './reedListItems';
import { ReedRow } from './ReedRow';
import { RetiredGroupToggle } from './RetiredGroupToggle';
import { RetiredReedRow } from './RetiredReedRow';
import { useReedGroups } from './useReedGroups';
import type { ReedOverview } from './useReedOverview';

type ReedListProps = {
  overview: ReedOverview;
  filters: ReedFilters;
  isSearchOpen: boolean;
  onChangeFilters: (filters: ReedFilters) => void;
};

export const ReedList = ({
  overview,
  filters,
  isSearchOpen,
  onChangeFilters,
}: ReedListProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const listRef = useRef<FlashListRef<ReedListItem>>(null);
  const [isRetiredExpanded, setIsRetiredExpanded] = useState(false);
  const [reedToRetire, setReedToRetire] = useState<ReedRecord | null>(null);
  const { reedsInRotation, lastPlayedReed, equipment } = overview;
  const isFiltered = !isEqual(filters, NO_REED_FILTERS);
  const query = useReedGroups(
    overview,
    filters,
    isFiltered || isRetiredExpanded,
  );
  const getLifespan = useExpectedLifespans();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filters.searchText, isSearchOpen]);

  const renderItem = ({ item }: { item: ReedListItem }): ReactElement => {
    switch (item.type) {
      case 'header':
        return item.status === 'retired' && !isFiltered ? (
          <RetiredGroupToggle
            count={item.count}
            isExpanded={isRetiredExpanded}
            onChange={setIsRetiredExpanded}
          />
        ) : (
          <SectionHeader
            title={REED_STATUS_LABELS[item.status]}
            detail={item.count}
          />
        );
      case 'reed':
        return (
          <ListGroupItem {...item.position}>
            <ReedRow
              reed={item.reed}
              instrumentName={equipment.namesById.get(item.reed.instrumentId)}
              today={today}
              usageRatio={calculateUsageRatio(
                item.reed.totalDurationSec,
                getLifespan(item.reed),
              )}
              onRetire={setReedToRetire}
            />
          </ListGroupItem>
        );
      case 'retiredReed':
        return (
          <ListGroupItem {...item.position}>
            <RetiredReedRow
              record={item.reed}
              instrumentName={equipment.namesById.get(item.reed.instrumentId)}
            />
          </ListGroupItem>
        );
    }
  };

  return (
    <>
      <ScreenList
        ref={listRef}
        data={
          query.status === 'ready'
            ? buildReedListItems(query.data, filters.status)
            : []
        }
        keyExtractor={getItemKey}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSearchOpen && (
              <NextReedSection
                reeds={reedsInRotation.filter(reed =>
                  matchesInstrument(reed, filters.instrument),
                )}
                lastPlayedReed={lastPlayedReed}
                equipment={equipment}
                today={today}
                getLifespan={getLifespan}
              />
            )}
            <ReedFilterBar
              reeds={reedsInRotation}
              equipment={equipment}
              filters={filters}
              onChange={onChangeFilters}
            />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryContent query={query}>
              {() => (
                <EmptyState
                  size="compact"
                  icon={SearchX}
                  title="No reeds match"
                  message="Try fewer filters, or another search."
                  action={{
                    label: 'Clear filters',
                    onPress: () => onChangeFilters(NO_REED_FILTERS),
                  }}
                />
              )}
            </QueryContent>
          </View>
        }
      />
      <RetireSheet reed={reedToRetire} onClose={() => setReedToRetire(null)} />
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: { gap: spacing.md },
    empty: { paddingTop: spacing.screen },
  });
