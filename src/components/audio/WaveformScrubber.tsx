import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import clamp from 'lodash/clamp';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import type { Track } from '@domain/audio/playback';
import { resampleValues } from '@domain/audio/waveform';
import { useThemedStyles } from '@hooks/useTheme';
import { formatClock } from '@utils/formatDuration';

import { BAR_PITCH, WaveformBars } from './WaveformBars';

/** The movement, in dp, that decides between a scrub and a scroll. */
const ACTIVATION_DISTANCE = 8;
/** How many screen-reader adjustments cross the whole recording. */
const ADJUSTMENT_STEP_COUNT = 20;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const TOOLTIP_WIDTH = 56;

type WaveformScrubberProps = {
  /** The slider's name for screen readers. */
  label: string;
  track: Track;
  height: number;
  color: string;
  /** Called once for each tap or drag, on release. */
  onSeek: (positionSec: number) => void;
};

export const WaveformScrubber = ({
  label,
  track: { recording, positionSec },
  height,
  color,
  onSeek,
}: WaveformScrubberProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const [width, setWidth] = useState(0);
  const [dragX, setDragX] = useState<number | null>(null);
  const { durationSec, waveform } = recording;
  const levels = useMemo(
    () => resampleValues(waveform, Math.floor(width / BAR_PITCH)),
    [waveform, width],
  );

  const toPositionSec = (x: number): number =>
    clamp(x / width, 0, 1) * durationSec;
  const shownSec = dragX === null ? positionSec : toPositionSec(dragX);
  const stepSec = Math.ceil(durationSec / ADJUSTMENT_STEP_COUNT);

  const gesture = useCompetingGestures(
    usePanGesture({
      testID: `scrub-${recording.id}`,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onUpdate: ({ x }: { x: number }) => setDragX(x),
      onDeactivate: ({ x }) => {
        setDragX(null);
        onSeek(toPositionSec(x));
      },
    }),
    useTapGesture({
      maxDistance: ACTIVATION_DISTANCE,
      onActivate: ({ x }) => onSeek(toPositionSec(x)),
    }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, `role="slider"` does not make a view adjustable.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatClock(positionSec)} of ${formatClock(durationSec)}`}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(
            positionSec + (actionName === 'increment' ? stepSec : -stepSec),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        {levels.length > 0 && (
          <WaveformBars
            levels={levels}
            height={height}
            color={color}
            progress={shownSec / durationSec}
          />
        )}
        {dragX !== null && (
          <View
            style={[
              styles.tooltip,
              {
                left: clamp(
                  dragX - TOOLTIP_WIDTH / 2,
                  0,
                  width - TOOLTIP_WIDTH,
                ),
              },
            ]}
          >
            <Typography
              variant="badge"
              color="background"
              maxFontSizeMultiplier={1.2}
            >
              {formatClock(shownSec)}
            </Typography>
          </View>
        )}
      </View>
    </GestureDetector>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    scrubber: { justifyContent: 'center', height: sizes.touchTarget },
    tooltip: {
      position: 'absolute',
      top: -spacing.sm,
      alignItems: 'center',
      width: TOOLTIP_WIDTH,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.text,
    },
  });
