import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Chip } from '@components/Chip';
import { SearchField } from '@components/SearchField';
import { countUnratedSessions } from '@database/journalQueries';
import type { SessionFilters } from '@domain/sessionSearch';
import { useThemedStyles } from '@hooks/useTheme';
import { formatInteger } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

import { useJournalQuery } from './useJournalQuery';

/** Far below the length at which SQLite refuses a `LIKE` pattern. */
const MAX_NOTES_SEARCH_LENGTH = 200;

/** With less width than this for the field, in dp, the chip wraps below it. */
const MIN_FIELD_WIDTH = 170;

type SessionFilterBarProps = {
  filters: SessionFilters;
  onChange: (filters: SessionFilters) => void;
};

export const SessionFilterBar = ({
  filters,
  onChange,
}: SessionFilterBarProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const query = useJournalQuery(countUnratedSessions);
  const unratedCount = query.status === 'ready' ? query.data : 0;

  return (
    <View style={styles.bar}>
      <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
        <SearchField
          label="Search notes"
          maxLength={MAX_NOTES_SEARCH_LENGTH}
          value={filters.searchText}
          onChangeText={searchText => onChange({ ...filters, searchText })}
        />
      </View>
      <Chip
        role="checkbox"
        label={joinDetails(
          'Needs rating',
          unratedCount > 0 && formatInteger(unratedCount),
        )}
        isSelected={filters.isUnratedOnly}
        onPress={() =>
          onChange({ ...filters, isUnratedOnly: !filters.isUnratedOnly })
        }
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
      // The list's first header brings its own space.
      marginBottom: -spacing.sm,
    },
    field: { flexGrow: 1, flexShrink: 1 },
  });
