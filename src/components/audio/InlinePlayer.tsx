import { useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { createPlayback, reducePlayback } from '@domain/audio/playback';
import type { Recording } from '@domain/records';
import { useTheme, useThemedStyles } from '@hooks/useTheme';
import { formatClock } from '@utils/formatDuration';

import { PlaybackOutput } from './PlaybackOutput';
import { PlayButton } from './PlayButton';
import { WaveformScrubber } from './WaveformScrubber';

type InlinePlayerProps = {
  recording: Recording;
  /** The recording's name for screen readers. */
  label: string;
};

/** A row that plays and scrubs one recording. Key it by the recording's id. */
export const InlinePlayer = ({
  recording,
  label,
}: InlinePlayerProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [playback, dispatch] = useReducer(
    reducePlayback,
    [recording],
    createPlayback,
  );
  const [track] = playback.tracks;

  return (
    <View style={styles.row}>
      <PlayButton playback={playback} dispatch={dispatch} subject={label} />
      <View style={styles.waveform}>
        <WaveformScrubber
          label={`Position in ${label}`}
          track={track}
          height={28}
          color={colors.accent}
          onSeek={positionSec =>
            dispatch({ type: 'seek', trackIndex: 0, positionSec })
          }
        />
      </View>
      <Typography variant="label" color="textSecondary" style={styles.time}>
        {formatClock(track.positionSec || recording.durationSec)}
      </Typography>
      <PlaybackOutput playback={playback} dispatch={dispatch} />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.lg,
    },
    waveform: { flex: 1 },
    time: { marginLeft: spacing.xs, fontVariant: ['tabular-nums'] },
  });
