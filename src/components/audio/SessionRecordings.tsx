import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRecordings } from '@hooks/useRecordings';
import { useTheme } from '@hooks/useTheme';

import { InlinePlayer } from './InlinePlayer';
import { RecorderNotice } from './RecorderNotice';

type SessionRecordingsProps = { sessionId: string };

/** A player for each recording of the session. Nothing, without any. */
export const SessionRecordings = ({
  sessionId,
}: SessionRecordingsProps): ReactElement => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const query = useRecordings({ sessionId });
  const recordings = query.status === 'ready' ? [...query.data].reverse() : [];
  const isSaving = useAppSelector(
    ({ recording }) =>
      recording.sessionId === sessionId && recording.status === 'saving',
  );

  return (
    <>
      <RecorderNotice sessionId={sessionId} />
      {(recordings.length > 0 || isSaving) && (
        <ListGroup>
          {recordings.map((recording, index) => (
            <InlinePlayer
              key={recording.id}
              recording={recording}
              label={`recording ${index + 1}`}
            />
          ))}
          {isSaving ? (
            <ListRow
              title="Saving recording…"
              leading={<ActivityIndicator aria-hidden color={colors.accent} />}
            />
          ) : (
            <ListRow
              title="Compare, share or delete"
              icon={AudioLines}
              hasChevron
              onPress={() =>
                navigation.navigate('Recordings', {
                  reedId: recordings[0].reedId,
                  sessionId,
                })
              }
            />
          )}
        </ListGroup>
      )}
    </>
  );
};
