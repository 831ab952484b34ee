import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { PressableOpacity } from '@components/PressableOpacity';
import { ReedIllustration } from '@components/ReedIllustration';
import { Typography } from '@components/Typography';
import type { ReedRecord, Timestamp } from '@domain/records';
import { isSessionStale } from '@domain/session';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRecord } from '@hooks/useRecord';
import { useSessionClock } from '@hooks/useSessionClock';
import { useStopSession } from '@hooks/useStopSession';
import { useThemedStyles } from '@hooks/useTheme';
import { selectIsRecording } from '@store/recordingSlice';

import { ElapsedTime } from './ElapsedTime';

type BarContentProps = { reed: ReedRecord; startedAt: Timestamp };

const BarContent = ({ reed, startedAt }: BarContentProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const stopSession = useStopSession();
  const isStale = useSessionClock(startedAt, isSessionStale);
  const isRecording = useAppSelector(selectIsRecording);

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <PressableOpacity
          aria-label={`${isStale ? 'Fix end time of' : 'Open'} the running session on ${reed.label}${isRecording ? ', recording' : ''}`}
          onPress={() => navigation.navigate('Session')}
          style={styles.summary}
        >
          <ReedIllustration instrument={reed.instrument} height={32} />
          <View style={styles.label}>
            <Typography variant="rowTitle" numberOfLines={1}>
              {reed.label}
            </Typography>
            {isRecording && (
              <Typography variant="label" color="danger" numberOfLines={1}>
                Recording
              </Typography>
            )}
            {isStale && (
              <Typography variant="label" color="accent" numberOfLines={1}>
                Fix end time
              </Typography>
            )}
          </View>
          <ElapsedTime startedAt={startedAt} variant="value" />
        </PressableOpacity>
        <Button label="Stop" size="compact" onPress={stopSession} />
      </View>
    </View>
  );
};

/** Renders nothing unless a session is running. */
export const RunningSessionBar = (): ReactElement | null => {
  const session = useAppSelector(state => state.runningSession);
  const reedQuery = useRecord('reeds', session?.reedId);

  return session && reedQuery.status === 'ready' && reedQuery.data ? (
    <BarContent reed={reedQuery.data} startedAt={session.startedAt} />
  ) : null;
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.background,
    },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.xs,
      paddingRight: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.accentSoft,
    },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
    },
    label: { flex: 1 },
  });
