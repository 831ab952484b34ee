import { useSyncExternalStore, type ReactElement } from 'react';

import { Typography } from '@components/Typography';
import { useRuntime } from '@hooks/useRuntime';
import { formatTimer } from '@utils/formatDuration';

export const RecordingClock = (): ReactElement => {
  const { subscribe, getElapsedSec } = useRuntime().audio.levelMeter;
  const elapsedTime = useSyncExternalStore(subscribe, () =>
    formatTimer(getElapsedSec()),
  );

  return (
    <Typography variant="value" color="textSecondary">
      {elapsedTime}
    </Typography>
  );
};
