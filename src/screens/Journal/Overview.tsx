import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';

import type { Theme } from '@/theme/theme';
import { ListGroupItem } from '@components/ListGroupItem';
import { QueryContent } from '@components/QueryContent';
import { ScreenList } from '@components/ScreenList';
import { SectionHeader } from '@components/SectionHeader';
import { Typography } from '@components/Typography';
import { fetchHistoryStatistics } from '@database/historyQueries';
import { fetchSessionsSince } from '@database/journalQueries';
import type { MakeStatistics } from '@domain/historyStatistics';
import { buildPracticeWeeks, getCalendarStart } from '@domain/practiceCalendar';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';

import { CalendarCard } from './CalendarCard';
import { MakeRow } from './MakeRow';
import { MouthpieceRatings } from './MouthpieceRatings';
import { useEquipmentNames } from './useEquipmentNames';
import { useJournalQuery } from './useJournalQuery';
import { WeekCard } from './WeekCard';

const LIFESPAN_FOOTNOTE =
  'Hours leave out reeds that chipped, warped, got lost or were never good. Stars are your average rating.';
const NO_LIFESPAN_FOOTNOTE =
  'Retire a worn-out reed, and you’ll see here how long its make lasts. Stars are your average rating.';

export const Overview = (): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const namesById = useEquipmentNames();
  const listRef = useRef<FlashListRef<MakeStatistics>>(null);
  useScrollToTop(listRef);

  const weeksQuery = useJournalQuery(
    useCallback(
      async database =>
        buildPracticeWeeks(
          await fetchSessionsSince(database, getCalendarStart(today)),
          today,
        ),
      [today],
    ),
  );
  const historyQuery = useJournalQuery(fetchHistoryStatistics);
  const makes = historyQuery.status === 'ready' ? historyQuery.data.makes : [];
  const hasLifespans = makes.some(make => make.lifespan !== null);

  const footer = (
    <QueryContent query={historyQuery} errorTitle="Your history didn’t load">
      {({ mouthpieces }) => (
        <>
          <Typography
            variant="caption"
            color="textSecondary"
            style={styles.footnote}
          >
            {hasLifespans ? LIFESPAN_FOOTNOTE : NO_LIFESPAN_FOOTNOTE}
          </Typography>
          <MouthpieceRatings mouthpieces={mouthpieces} namesById={namesById} />
        </>
      )}
    </QueryContent>
  );

  return (
    <QueryContent query={weeksQuery} errorTitle="Your journal didn’t load">
      {weeks => (
        <ScreenList
          ref={listRef}
          // The list has no control that a keyboard could scroll it from.
          tabIndex={0}
          data={makes}
          keyExtractor={make => make.key}
          renderItem={({ item, index }) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === makes.length - 1}
            >
              <MakeRow
                make={item}
                instrumentName={namesById?.get(item.latestReed.instrumentId)}
                maxHours={makes[0].lifespan?.hours ?? 0}
              />
            </ListGroupItem>
          )}
          ListHeaderComponent={
            <>
              <View style={styles.cards}>
                <WeekCard days={weeks[weeks.length - 1]} today={today} />
                <CalendarCard weeks={weeks} today={today} />
              </View>
              <SectionHeader
                title="How long your reeds last"
                detail={hasLifespans ? 'median' : undefined}
              />
            </>
          }
          ListFooterComponent={footer}
        />
      )}
    </QueryContent>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    cards: { gap: spacing.md },
    footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  });
