import type { ReactElement } from 'react';

import type { TextVariant } from '@/theme/typography';
import { Typography } from '@components/Typography';
import type { Timestamp } from '@domain/records';
import { getElapsedSec } from '@domain/session';
import { useSessionClock } from '@hooks/useSessionClock';
import { formatTimer } from '@utils/formatDuration';

type ElapsedTimeProps = { startedAt: Timestamp; variant: TextVariant };

/** Owns the tick, so that its parent does not render every second. */
export const ElapsedTime = ({
  startedAt,
  variant,
}: ElapsedTimeProps): ReactElement => {
  const elapsedSec = useSessionClock(startedAt, getElapsedSec);

  return (
    <Typography
      role="timer"
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatTimer(elapsedSec)}
    </Typography>
  );
};
