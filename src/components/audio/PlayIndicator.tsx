import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Svg, { Circle } from 'react-native-svg';

import { IconCircle } from '@components/IconCircle';
import { useTheme } from '@hooks/useTheme';

const RING_WIDTH = 3;

export type PlayIndicatorProps = {
  isPlaying: boolean;
  /** From 0 to 1 while the audio downloads. */
  downloadProgress: number | undefined;
  variant?: 'soft' | 'primary';
  size?: number;
};

export const PlayIndicator = ({
  isPlaying,
  downloadProgress,
  variant = 'soft',
  size,
}: PlayIndicatorProps): ReactElement => {
  const { colors, sizes } = useTheme();
  const diameter = size ?? sizes.compactControl;
  if (downloadProgress === undefined) {
    const icon = isPlaying ? Pause : Play;
    return (
      <IconCircle icon={icon} variant={variant} size={diameter} isFilled />
    );
  }

  const radius = (diameter - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View>
      <IconCircle icon={ArrowDown} variant="soft" size={diameter} />
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter}>
          <Circle
            cx="50%"
            cy="50%"
            r={radius}
            fill="none"
            stroke={colors.accent}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[circumference * downloadProgress, circumference]}
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
