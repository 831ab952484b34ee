import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import X from 'lucide-react-native/icons/x';

import type { Theme } from '@/theme/theme';
import { IconButton } from '@components/IconButton';
import { KeyboardScrollView } from '@components/KeyboardScrollView';
import { ScreenListContext } from '@components/screenContexts';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

export type SheetContentProps = {
  title: string;
  message?: string;
  /** Pinned under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** `list` gives a `ScreenList` a tall area to scroll in by itself. */
  body?: 'scroll' | 'list';
  onClose: () => void;
  children?: ReactNode;
};

export const SheetContent = ({
  title,
  message,
  footer,
  body = 'scroll',
  onClose,
  children,
}: SheetContentProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { height } = useWindowDimensions();
  const content = (
    <>
      {message ? (
        <Typography color="textSecondary">{message}</Typography>
      ) : null}
      {children}
    </>
  );

  return (
    <ScreenListContext value={false}>
      <View style={styles.header}>
        <Typography role="heading" variant="heading" style={styles.title}>
          {title}
        </Typography>
        <IconButton icon={X} label="Close sheet" size={36} onPress={onClose} />
      </View>
      {body === 'scroll' ? (
        <KeyboardScrollView contentStyle={styles.body}>
          {content}
        </KeyboardScrollView>
      ) : (
        <View style={[styles.body, styles.list, { height }]}>{content}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ScreenListContext>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingLeft: spacing.screen,
      paddingRight: 14,
    },
    title: { flex: 1 },
    body: {
      gap: spacing.md,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
    list: { flexShrink: 1, paddingBottom: 0 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
  });
