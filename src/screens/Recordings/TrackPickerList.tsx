import { useCallback, useState, type ReactElement } from 'react';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { formatRecordingTitle } from '@components/audio/messages';
import { EmptyState } from '@components/EmptyState';
import { ListGroupItem } from '@components/ListGroupItem';
import { ListRow } from '@components/ListRow';
import { QueryContent } from '@components/QueryContent';
import { ScreenList } from '@components/ScreenList';
import {
  fetchComparableRecordings,
  RECORDING_TABLES,
} from '@database/recordings';
import type { Recording } from '@domain/records';
import { useLiveQuery } from '@hooks/useLiveQuery';
import { useToday } from '@hooks/useToday';
import { formatClock } from '@utils/formatDuration';

const PAGE_SIZE = 50;

type TrackPickerListProps = {
  reedId: string;
  excludedIds: string[];
  onSelect: (recording: Recording) => void;
};

export const TrackPickerList = ({
  reedId,
  excludedIds,
  onSelect,
}: TrackPickerListProps): ReactElement => {
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(
    RECORDING_TABLES,
    useCallback(
      database => fetchComparableRecordings(database, reedId, limit),
      [reedId, limit],
    ),
  );

  return (
    <QueryContent query={query}>
      {recordings => {
        const options = recordings.filter(
          ({ recording }) => !excludedIds.includes(recording.id),
        );
        return options.length === 0 ? (
          <EmptyState
            icon={ArrowLeftRight}
            title="Nothing to compare yet"
            message="Record the same passage on another reed, then switch between the two here."
          />
        ) : (
          <ScreenList
            data={options}
            keyExtractor={option => option.recording.id}
            onEndReached={() => setLimit(recordings.length + PAGE_SIZE)}
            renderItem={({ item: { recording, reedLabel }, index }) => (
              <ListGroupItem
                isFirst={index === 0}
                isLast={index === options.length - 1}
              >
                <ListRow
                  title={reedLabel}
                  subtitle={formatRecordingTitle(recording, today)}
                  value={formatClock(recording.durationSec)}
                  onPress={() => onSelect(recording)}
                />
              </ListGroupItem>
            )}
          />
        );
      }}
    </QueryContent>
  );
};
