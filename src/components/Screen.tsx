import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Theme } from '@/theme/theme';
import { KeyboardScrollView } from '@components/KeyboardScrollView';
import { BottomPaddingContext } from '@components/screenContexts';
import { ScreenHeader, type ScreenHeaderProps } from '@components/ScreenHeader';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type ScreenProps = ScreenHeaderProps & {
  /** `list` does not scroll, and leaves that to a `ScreenList` inside it. */
  body?: 'scroll' | 'list';
  /** The primary action, pinned to the bottom and kept above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen. Children get the screen margin and a gap. */
export const Screen = ({
  body = 'scroll',
  footer,
  floatingButton,
  children,
  ...headerProps
}: ScreenProps): ReactElement => {
  const { sizes, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useContext(SafeAreaInsetsContext) ?? ZERO_INSETS;

  // The tab bar takes the bottom inset of a tab screen.
  const bottomInset = headerProps.variant === 'tab' ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const floatingHeight = floatingButton ? sizes.floatingButton + spacing.lg : 0;
  const paddingBottom = bodyInset + floatingHeight + spacing.lg;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>
        {body === 'scroll' ? (
          <KeyboardScrollView
            contentStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <BottomPaddingContext value={paddingBottom}>
            <View style={[styles.body, styles.content]}>{children}</View>
          </BottomPaddingContext>
        )}
        {floatingButton ? (
          <View style={[styles.floatingButton, { marginBottom: bodyInset }]}>
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: {
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.screen,
    },
    floatingButton: {
      position: 'absolute',
      right: spacing.screen,
      bottom: spacing.lg,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  });
