import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { Theme } from '@/theme/theme';
import type { PlaybackProps } from '@components/audio/PlaybackOutput';
import { PlayButton } from '@components/audio/PlayButton';
import { IconButton } from '@components/IconButton';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const SKIP_SEC = 10;

export const TransportControls = (player: PlaybackProps): ReactElement => {
  const { sizes } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.controls}>
      <IconButton
        icon={RotateCcw}
        label={`Skip back ${SKIP_SEC} seconds`}
        onPress={() => player.dispatch({ type: 'skip', offsetSec: -SKIP_SEC })}
      />
      <PlayButton {...player} variant="primary" size={sizes.floatingButton} />
      <IconButton
        icon={RotateCw}
        label={`Skip forward ${SKIP_SEC} seconds`}
        onPress={() => player.dispatch({ type: 'skip', offsetSec: SKIP_SEC })}
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
    },
  });
