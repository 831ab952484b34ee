import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Square from 'lucide-react-native/icons/square';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useStopSession } from '@hooks/useStopSession';
import { useThemedStyles } from '@hooks/useTheme';

/** Larger than a `Button`, because the player's other hand holds an instrument. */
export const StopButton = (): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const stopSession = useStopSession();

  return (
    <PressableOpacity onPress={() => stopSession()} style={styles.button}>
      <Icon icon={Square} color="onAccent" size={18} isFilled />
      <Typography variant="heading" color="onAccent">
        Stop
      </Typography>
    </PressableOpacity>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 64,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  });
