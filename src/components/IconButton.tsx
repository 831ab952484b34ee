import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle, type IconCircleProps } from '@components/IconCircle';
import { PressableOpacity } from '@components/PressableOpacity';

type IconButtonProps = IconCircleProps & {
  /** The button's name for screen readers. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

export const IconButton = ({
  label,
  onPress,
  isDisabled,
  ...circleProps
}: IconButtonProps): ReactElement => (
  <PressableOpacity
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.target}
  >
    <IconCircle {...circleProps} />
  </PressableOpacity>
);

const styles = StyleSheet.create({ target: { alignItems: 'center' } });
