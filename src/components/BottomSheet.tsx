import { memo, useLayoutEffect, type ReactElement } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '@/theme/theme';
import { ModalLayer } from '@components/ModalLayer';
import { SheetContent, type SheetContentProps } from '@components/SheetContent';
import { useThemedStyles } from '@hooks/useTheme';
import { useToggleAnimation } from '@hooks/useToggleAnimation';

export type SheetProps = Pick<
  SheetContentProps,
  'title' | 'message' | 'onClose'
> & { isVisible: boolean };

type BottomSheetProps = SheetProps & SheetContentProps;

/** Keeps the last content while closing, when its data may already be gone. */
const RetainedContent = memo<BottomSheetProps>(
  SheetContent,
  (_previous, next) => !next.isVisible,
);

/** Mounts its content when it opens, and unmounts it once it has closed. */
export const BottomSheet = (props: BottomSheetProps): ReactElement | null => {
  const { isVisible, title, onClose } = props;
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { progress, isPresent } = useToggleAnimation(isVisible);

  // A layout effect, so that it precedes `autoFocus` in the sheet's content.
  useLayoutEffect(() => {
    if (isVisible && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isPresent) {
    return null;
  }

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [windowHeight, 0],
  });

  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <View
        aria-hidden={!isVisible}
        style={[styles.layer, !isVisible && styles.closing]}
      >
        <Animated.View
          aria-hidden
          testID="sheet-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top }]}
        >
          <Animated.View
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom, transform: [{ translateY }] },
            ]}
          >
            <RetainedContent {...props} />
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </ModalLayer>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
    closing: { pointerEvents: 'none' },
    scrim: { backgroundColor: colors.scrim },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      marginTop: spacing.xl,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
      boxShadow: `0 -1px 0 ${colors.border}`,
    },
  });
