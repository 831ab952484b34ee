import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import UserRound from 'lucide-react-native/icons/user-round';

import { ACCENT_COLORS, ACCENT_NAMES, type AccentName } from '@/theme/colors';
import { Icon } from '@components/Icon';
import { Typography } from '@components/Typography';
import { useTheme } from '@hooks/useTheme';

const SIZES = {
  compact: { diameter: 24, textVariant: 'badge' },
  regular: { diameter: 36, textVariant: 'value' },
} as const;

type AvatarProps = {
  /** Null for a deleted account. */
  authorId: string | null;
  displayName: string;
  size?: keyof typeof SIZES;
};

/** The first group of a UUID is random, so the accents are evenly used. */
const selectAccent = (authorId: string): AccentName =>
  ACCENT_NAMES[parseInt(authorId.slice(0, 8), 16) % ACCENT_NAMES.length];

export const Avatar = ({
  authorId,
  displayName,
  size = 'regular',
}: AvatarProps): ReactElement => {
  const { colors, mode } = useTheme();
  const { diameter, textVariant } = SIZES[size];
  const [initial] = [...displayName.toUpperCase()];
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: authorId
      ? ACCENT_COLORS[selectAccent(authorId)][mode].accent
      : colors.surfaceMuted,
  };

  return (
    <View aria-hidden style={[styles.avatar, circleStyle]}>
      {authorId ? (
        <Typography
          variant={textVariant}
          color="onAccent"
          allowFontScaling={false}
        >
          {initial}
        </Typography>
      ) : (
        <Icon icon={UserRound} color="textSecondary" size={diameter * 0.55} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
