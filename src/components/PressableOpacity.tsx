import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

type PressableOpacityProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a full touch target that dims when pressed. */
export const PressableOpacity = ({
  style,
  ...pressableProps
}: PressableOpacityProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const isUnavailable = pressableProps.disabled && !pressableProps['aria-busy'];

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isUnavailable && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const createStyles = ({ opacity, sizes }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
    },
    pressed: { opacity: opacity.pressed },
    disabled: { opacity: opacity.disabled },
  });
