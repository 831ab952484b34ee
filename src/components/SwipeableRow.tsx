import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';

import { GestureDetector } from 'react-native-gesture-handler';

import type { Theme } from '@/theme/theme';
import type { MenuAction } from '@components/ActionSheet';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import {
  RowActionsContext,
  type RowActionProps,
} from '@components/RowActionsContext';
import { Typography } from '@components/Typography';
import { useSwipeGesture } from '@hooks/useSwipeGesture';
import { useThemedStyles } from '@hooks/useTheme';

const ACTION_WIDTH = 76;

type SwipeableRowProps = {
  /** The row closes when a list recycles it for another id. */
  itemId: string;
  actions: readonly MenuAction[];
  children: ReactNode;
};

/** Reveals `actions` on a swipe to the left, and offers them to screen readers. */
export const SwipeableRow = ({
  itemId,
  actions,
  children,
}: SwipeableRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { gesture, translateX, isRevealed, closeRow } = useSwipeGesture(
    itemId,
    actions.length * ACTION_WIDTH,
  );

  const rowActionProps: RowActionProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    // The release that ends a swipe must not also press the row.
    ...(isRevealed && { disabled: true }),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.row}>
        {isRevealed && (
          <View style={[StyleSheet.absoluteFill, styles.actions]}>
            {actions.map(({ label, icon, isDestructive, onPress }) => (
              <PressableOpacity
                key={label}
                onPress={() => {
                  closeRow();
                  onPress();
                }}
                style={[styles.action, isDestructive && styles.destructive]}
              >
                {icon && <Icon icon={icon} color="onAccent" />}
                <Typography
                  variant="badge"
                  color="onAccent"
                  align="center"
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Typography>
              </PressableOpacity>
            ))}
          </View>
        )}
        <Animated.View
          style={[styles.content, { transform: [{ translateX }] }]}
        >
          <RowActionsContext value={rowActionProps}>
            {children}
          </RowActionsContext>
          {isRevealed && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { overflow: 'hidden' },
    content: { backgroundColor: colors.surface },
    actions: { flexDirection: 'row', justifyContent: 'flex-end' },
    action: {
      width: ACTION_WIDTH,
      alignItems: 'center',
      gap: spacing.xs,
      backgroundColor: colors.accent,
    },
    destructive: { backgroundColor: colors.danger },
  });
