import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS } from '@/theme/colors';
import type { Theme } from '@/theme/theme';
import type { PlaybackProps } from '@components/audio/PlaybackOutput';
import { WaveformScrubber } from '@components/audio/WaveformScrubber';
import { Card } from '@components/Card';
import { Typography } from '@components/Typography';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

import { TrackHeader } from './TrackHeader';
import { TRACK_NAMES } from './trackNames';
import { TrackSwitch } from './TrackSwitch';
import { TransportControls } from './TransportControls';

const TRACK_COLORS = [ACCENT_COLORS.cane, ACCENT_COLORS.teal];

type PlayerCardProps = PlaybackProps & {
  onPickTrack: (trackIndex: number) => void;
};

export const PlayerCard = ({
  onPickTrack,
  ...player
}: PlayerCardProps): ReactElement => {
  const { colors, mode } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { tracks } = player.playback;
  const isComparing = tracks.length === 2;

  return (
    <Card style={styles.card}>
      <View>
        {tracks.map((track, trackIndex) => {
          const name = TRACK_NAMES[trackIndex];
          const color = isComparing
            ? TRACK_COLORS[trackIndex][mode].accent
            : colors.accent;
          const side = { name, color, onPress: () => onPickTrack(trackIndex) };
          return (
            <View key={track.recording.id}>
              <TrackHeader
                track={track}
                side={isComparing ? side : undefined}
              />
              <WaveformScrubber
                label={isComparing ? `Position in ${name}` : 'Position'}
                track={track}
                height={44}
                color={color}
                onSeek={positionSec =>
                  player.dispatch({ type: 'seek', trackIndex, positionSec })
                }
              />
            </View>
          );
        })}
      </View>
      {isComparing && (
        <TrackSwitch {...player} trackOrder={[0, 1]} names={TRACK_NAMES} />
      )}
      <TransportControls {...player} />
      {isComparing && (
        <Typography variant="caption" color="textSecondary" align="center">
          Drag each to the same passage, then switch. The louder one is turned
          down to match.
        </Typography>
      )}
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.xs } });
