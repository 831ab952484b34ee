import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { ReedIllustration } from '@components/ReedIllustration';
import { ElapsedTime } from '@components/session/ElapsedTime';
import { Typography } from '@components/Typography';
import type { SessionWithReed } from '@database/sessionContext';
import { formatBreakInProgress } from '@domain/breakIn';
import { getStepTargetSec } from '@domain/sessionStep';
import { useThemedStyles } from '@hooks/useTheme';
import { formatTime } from '@utils/formatDate';

import { StepMeter } from './StepMeter';

/** Has a meter only while the session can complete a break-in step. */
export const SessionTimer = ({
  session,
  reed,
}: SessionWithReed): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const targetSec = getStepTargetSec(session, reed);

  return (
    <View style={styles.timer}>
      {reed.breakIn && targetSec !== null ? (
        <StepMeter
          title={formatBreakInProgress(reed.breakIn)}
          startedAt={session.startedAt}
          targetSec={targetSec}
        />
      ) : (
        <>
          <View style={styles.illustration}>
            <ReedIllustration instrument={reed.instrument} height={76} />
          </View>
          <ElapsedTime startedAt={session.startedAt} variant="timer" />
          <Typography color="textSecondary">
            {`Started at ${formatTime(session.startedAt)}`}
          </Typography>
        </>
      )}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    timer: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.sm,
    },
    illustration: {
      width: 120,
      height: 120,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.accentSoft,
    },
  });
