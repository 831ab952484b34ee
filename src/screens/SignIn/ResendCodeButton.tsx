import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import type { Timestamp } from '@domain/records';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { formatClock } from '@utils/formatDuration';

const RESEND_DELAY_SEC = 30;
const TICK_INTERVAL_MS = 1000;

type ResendCodeButtonProps = {
  sentAt: Timestamp;
  isBusy: boolean;
  onPress: () => void;
};

export const ResendCodeButton = ({
  sentAt,
  isBusy,
  onPress,
}: ResendCodeButtonProps): ReactElement => {
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const elapsedSec = Math.max(0, Math.round((now - sentAt) / 1000));
  const remainingSec = RESEND_DELAY_SEC - elapsedSec;

  return (
    <Button
      variant="text"
      label={
        remainingSec > 0
          ? `Send a new code in ${formatClock(remainingSec)}`
          : 'Send a new code'
      }
      isDisabled={remainingSec > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
};
