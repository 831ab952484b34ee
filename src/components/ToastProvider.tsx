import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, StyleSheet, AccessibilityInfo, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';
import { ToastContext, type ShowToast } from '@hooks/useToast';
import { useToggleAnimation } from '@hooks/useToggleAnimation';

const TOAST_DURATION_MS = 3500;

type ToastProviderProps = { children: ReactNode };

/** Shows toasts over the header's title, clear of the content and the keyboard. */
export const ToastProvider = ({
  children,
}: ToastProviderProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState({ message: '', isVisible: false });
  const { progress, isPresent } = useToggleAnimation(toast.isVisible);

  const showToast = useCallback<ShowToast>(message => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, isVisible: true });
  }, []);

  useEffect(() => {
    if (!toast.isVisible) {
      return;
    }
    const timeout = setTimeout(
      () => setToast({ ...toast, isVisible: false }),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-12, 0],
  });

  return (
    <ToastContext value={showToast}>
      {children}
      {isPresent && (
        <Animated.View
          testID="toast"
          style={[
            styles.container,
            { top: insets.top, opacity: progress, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.toast}>
            <Typography
              role="status"
              variant="buttonCompact"
              color="background"
              align="center"
            >
              {toast.message}
            </Typography>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
};

const createStyles = ({ colors, radius, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg + sizes.touchTarget,
      right: spacing.lg + sizes.touchTarget,
      minHeight: sizes.header,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    toast: {
      justifyContent: 'center',
      minHeight: sizes.compactControl,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.sheet,
      backgroundColor: colors.text,
      boxShadow: shadows.floating,
    },
  });
