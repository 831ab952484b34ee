import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme/theme';
import type { ButtonAction } from '@components/Button';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { useThemedStyles } from '@hooks/useTheme';

/** Goes in `Screen`'s `floatingButton`. `label` is for screen readers. */
export const FloatingButton = ({
  icon,
  label,
  onPress,
  isDisabled,
}: Required<ButtonAction> & { isDisabled?: boolean }): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableOpacity
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color="onAccent" size={24} />
    </PressableOpacity>
  );
};

const createStyles = ({ colors, shadows, sizes }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      alignItems: 'center',
      borderRadius: 18,
      backgroundColor: colors.accent,
      boxShadow: shadows.floating,
    },
  });
