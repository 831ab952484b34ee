import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';

import type { Theme } from '@/theme/theme';
import { IconButton } from '@components/IconButton';
import { Typography } from '@components/Typography';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const BACK_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  collapse: { icon: ChevronDown, label: 'Minimise' },
};

export type ScreenHeaderProps = {
  /** `tab` has a large title; `stack` has a centred one and a back button. */
  variant?: 'tab' | 'stack';
  title?: string;
  onBack?: () => void;
  backIcon?: keyof typeof BACK_BUTTONS;
  /** Icon buttons, or a compact text button. */
  actions?: ReactNode;
};

export const ScreenHeader = ({
  variant = 'stack',
  title,
  onBack,
  backIcon = 'back',
  actions,
}: ScreenHeaderProps): ReactElement | null => {
  const styles = useThemedStyles(createStyles);
  const { sizes } = useTheme();
  const [actionsWidth, setActionsWidth] = useState(0);

  if (!title && !onBack && !actions) {
    return null;
  }
  if (variant === 'tab') {
    return (
      <View style={styles.header}>
        <Typography role="heading" variant="title" style={styles.title}>
          {title}
        </Typography>
        {actions}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      {/* As wide as the actions, so that the title is centred on the screen. */}
      <View
        style={[
          styles.back,
          { width: Math.max(actionsWidth, sizes.touchTarget) },
        ]}
      >
        {onBack && <IconButton {...BACK_BUTTONS[backIcon]} onPress={onBack} />}
      </View>
      <View style={styles.title}>
        {title ? (
          <Typography
            role="heading"
            variant="rowTitle"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Typography>
        ) : null}
      </View>
      <View
        onLayout={({ nativeEvent }) =>
          setActionsWidth(nativeEvent.layout.width)
        }
        style={styles.actions}
      >
        {actions}
      </View>
    </View>
  );
};

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.header,
      paddingHorizontal: spacing.lg,
    },
    title: { flex: 1, paddingHorizontal: spacing.xs },
    back: { flexDirection: 'row', maxWidth: '27%' },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      minWidth: sizes.touchTarget,
    },
  });
