import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

type ChipScrollerProps = { children: ReactNode };

/** One line of chips that scrolls to the edges of the screen. */
export const ChipScroller = ({ children }: ChipScrollerProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    scrollView: {
      marginHorizontal: -spacing.screen,
      marginVertical: -spacing.xs,
    },
    content: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
    },
  });
