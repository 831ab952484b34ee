import { useEffect, useReducer, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';

import { NoRecordings } from '@components/audio/NoRecordings';
import { PlaybackOutput } from '@components/audio/PlaybackOutput';
import { RecordingRow } from '@components/audio/RecordingRow';
import { IconCircle } from '@components/IconCircle';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { QueryContent } from '@components/QueryContent';
import {
  createPlayback,
  getPlayingRecordingId,
  reducePlayback,
} from '@domain/audio/playback';
import type { Recording } from '@domain/records';
import { useRecordings } from '@hooks/useRecordings';
import { useToday } from '@hooks/useToday';

const PREVIEW_COUNT = 3;

type RecordingsTabProps = { reedId: string };

const RecordingGroup = ({
  reedId,
  recordings,
}: RecordingsTabProps & { recordings: Recording[] }): ReactElement => {
  const navigation = useNavigation();
  const today = useToday();
  const [playback, dispatch] = useReducer(reducePlayback, [], createPlayback);
  const playingRecordingId = getPlayingRecordingId(playback);
  const hasPlayingRow = recordings.some(({ id }) => id === playingRecordingId);

  // A sync can remove the row, which is the recording's only pause control.
  useEffect(() => {
    if (!hasPlayingRow) {
      dispatch({ type: 'pause' });
    }
  }, [hasPlayingRow]);

  return (
    <>
      <ListGroup>
        {recordings.map(recording => (
          <RecordingRow
            key={recording.id}
            recording={recording}
            today={today}
            isPlaying={recording.id === playingRecordingId}
            dispatch={dispatch}
          />
        ))}
        <ListRow
          title="All recordings"
          subtitle="Compare two by ear, share or delete"
          leading={<IconCircle icon={AudioLines} />}
          hasChevron
          onPress={() => navigation.navigate('Recordings', { reedId })}
        />
      </ListGroup>
      <PlaybackOutput playback={playback} dispatch={dispatch} />
    </>
  );
};

/** The reed's latest recordings, and a link to all of them. */
export const RecordingsTab = ({ reedId }: RecordingsTabProps): ReactElement => {
  const query = useRecordings({ reedId, limit: PREVIEW_COUNT });

  return (
    <QueryContent query={query}>
      {recordings =>
        recordings.length === 0 ? (
          <NoRecordings size="compact" />
        ) : (
          <RecordingGroup reedId={reedId} recordings={recordings} />
        )
      }
    </QueryContent>
  );
};
