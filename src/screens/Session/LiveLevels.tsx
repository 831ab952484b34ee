import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { WaveformBars } from '@components/audio/WaveformBars';
import { useRuntime } from '@hooks/useRuntime';
import { useTheme } from '@hooks/useTheme';

/** The last few seconds of the microphone's level, scrolling to the left. */
export const LiveLevels = (): ReactElement => {
  const { colors } = useTheme();
  const { subscribe, getRecentLevels } = useRuntime().audio.levelMeter;
  const levels = useSyncExternalStore(subscribe, getRecentLevels);

  return (
    <View accessible role="img" aria-label="Microphone level">
      <WaveformBars levels={levels} height={36} color={colors.accent} />
    </View>
  );
};
