import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { Typography } from '@components/Typography';
import type { Timestamp } from '@domain/records';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useThemedStyles } from '@hooks/useTheme';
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
  const styles = useThemedStyles(createStyles);
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const elapsedSec = Math.max(0, Math.round((now - sentAt) / 1000));
  const remainingSec = RESEND_DELAY_SEC - elapsedSec;

  return remainingSec > 0 ? (
    <Typography color="textSecondary" align="center" style={styles.countdown}>
      {`You can ask for a new code in ${formatClock(remainingSec)}`}
    </Typography>
  ) : (
    <Button
      variant="text"
      label="Send a new code"
      isBusy={isBusy}
      onPress={onPress}
    />
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    countdown: { paddingVertical: spacing.lg, fontVariant: ['tabular-nums'] },
  });
