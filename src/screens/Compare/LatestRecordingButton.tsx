import { useCallback, useReducer, type ReactElement } from 'react';

import { PlaybackOutput } from '@components/audio/PlaybackOutput';
import { PlayButton } from '@components/audio/PlayButton';
import { Typography } from '@components/Typography';
import { findLatestRecording, RECORDING_TABLES } from '@database/recordings';
import { createPlayback, reducePlayback } from '@domain/audio/playback';
import type { Recording } from '@domain/records';
import { useLiveQuery } from '@hooks/useLiveQuery';

type RecordingButtonProps = { recording: Recording; subject: string };

const RecordingButton = ({
  recording,
  subject,
}: RecordingButtonProps): ReactElement => {
  const [playback, dispatch] = useReducer(
    reducePlayback,
    [recording],
    createPlayback,
  );
  return (
    <>
      <PlayButton playback={playback} dispatch={dispatch} subject={subject} />
      <PlaybackOutput playback={playback} dispatch={dispatch} />
    </>
  );
};

type LatestRecordingButtonProps = {
  sessionIds: string[];
  /** The reed's label, for screen readers. */
  label: string;
};

/** Plays the latest recording among `sessionIds`, or shows a dash. */
export const LatestRecordingButton = ({
  sessionIds,
  label,
}: LatestRecordingButtonProps): ReactElement | null => {
  // A string, so that an equal array does not run the query again.
  const sessionIdList = sessionIds.join();
  const query = useLiveQuery(
    RECORDING_TABLES,
    useCallback(
      database => findLatestRecording(database, sessionIdList.split(',')),
      [sessionIdList],
    ),
  );

  if (query.status === 'loading') {
    return null;
  }
  return query.status === 'ready' && query.data ? (
    <RecordingButton
      key={query.data.id}
      recording={query.data}
      subject={`the latest recording of ${label}`}
    />
  ) : (
    <Typography
      role="img"
      aria-label={`No recording of ${label}`}
      color="textSecondary"
      align="center"
    >
      —
    </Typography>
  );
};
