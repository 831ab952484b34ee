import { useReducer, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';

import { IconCircle } from '@components/IconCircle';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { QueryContent } from '@components/QueryContent';
import {
  createPlayback,
  getSoundingId,
  reducePlayback,
} from '@domain/audio/playback';
import { useRecordings } from '@hooks/useRecordings';
import { useToday } from '@hooks/useToday';

import { NoRecordings } from './NoRecordings';
import { PlaybackOutput } from './PlaybackOutput';
import { RecordingRow } from './RecordingRow';

const PREVIEW_COUNT = 3;

type ReedRecordingsProps = { reedId: string };

/** The reed's latest recordings, and the way to all of them. */
export const ReedRecordings = ({
  reedId,
}: ReedRecordingsProps): ReactElement => {
  const navigation = useNavigation();
  const today = useToday();
  const query = useRecordings({ reedId, limit: PREVIEW_COUNT });
  const [playback, dispatch] = useReducer(reducePlayback, [], createPlayback);

  return (
    <QueryContent query={query}>
      {recordings =>
        recordings.length === 0 ? (
          <NoRecordings size="compact" />
        ) : (
          <>
            <ListGroup>
              {recordings.map(recording => (
                <RecordingRow
                  key={recording.id}
                  recording={recording}
                  today={today}
                  isPlaying={getSoundingId(playback) === recording.id}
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
        )
      }
    </QueryContent>
  );
};
