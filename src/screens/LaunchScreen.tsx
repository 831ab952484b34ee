import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { ReedIllustration } from '@components/ReedIllustration';
import { useThemedStyles } from '@hooks/useTheme';

/** Continues the native launch screen while the journal opens. */
export const LaunchScreen = (): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      role="progressbar"
      aria-label="Opening your journal"
      style={styles.screen}
    >
      <ReedIllustration instrument="clarinet" height={160} />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
