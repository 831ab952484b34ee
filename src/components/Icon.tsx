import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@hooks/useTheme';

type IconProps = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
};

/** A decorative icon in a theme colour, hidden from screen readers. */
export const Icon = ({
  icon: Glyph,
  color = 'text',
  size,
  isFilled = false,
}: IconProps): ReactElement => {
  const { colors, sizes } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size ?? sizes.icon}
      />
    </View>
  );
};
