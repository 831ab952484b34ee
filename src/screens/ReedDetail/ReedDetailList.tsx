import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Chip } from '@components/Chip';
import { ChipRow } from '@components/ChipRow';
import { ListGroupItem } from '@components/ListGroupItem';
import { ScreenList } from '@components/ScreenList';
import { SegmentedControl } from '@components/SegmentedControl';
import { buildReedHistory } from '@domain/reedHistory';
import type { ReedDetail } from '@hooks/useReedDetail';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';

import { HistoryRow } from './HistoryRow';
import { NotesTab } from './NotesTab';
import { RecordingsTab } from './RecordingsTab';
import { ReedSummary } from './ReedSummary';
import { SetupsTab } from './SetupsTab';
import { useHistoryActions } from './useHistoryActions';

const TAB_OPTIONS = [
  { value: 'history', label: 'History' },
  { value: 'setups', label: 'Setups' },
  { value: 'recordings', label: 'Recordings' },
  { value: 'notes', label: 'Notes' },
] as const;

type Tab = (typeof TAB_OPTIONS)[number]['value'];

type ReedDetailListProps = {
  detail: ReedDetail;
  onScroll: (offset: number) => void;
};

/** One list holds the whole screen, so that the history is virtualised. */
export const ReedDetailList = ({
  detail,
  onScroll,
}: ReedDetailListProps): ReactElement => {
  const { reed, routine, adjustments, equipment } = detail;
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const historyActions = useHistoryActions(reed.id);
  const [tab, setTab] = useState<Tab>('history');
  const events =
    tab === 'history' ? buildReedHistory(reed, adjustments, routine) : [];

  return (
    <ScreenList
      data={events}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      keyExtractor={event => event.id}
      getItemType={event => event.type}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === events.length - 1}
        >
          <HistoryRow event={item} equipment={equipment} today={today} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReedSummary {...detail} today={today} />
          <SegmentedControl
            label="Section"
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
          />
          {tab === 'history' && (
            <ChipRow>
              {historyActions.map(action => (
                <Chip key={action.label} {...action} />
              ))}
            </ChipRow>
          )}
          {tab === 'setups' && <SetupsTab reed={reed} equipment={equipment} />}
          {tab === 'recordings' && <RecordingsTab reedId={reed.id} />}
          {tab === 'notes' && <NotesTab reed={reed} />}
        </View>
      }
    />
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
