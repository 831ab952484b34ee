import type { ReactElement } from 'react';

import { Line } from 'react-native-svg';

import { useTheme } from '@hooks/useTheme';

type ThresholdLineProps = { y: number; width: number };

export const ThresholdLine = ({
  y,
  width,
}: ThresholdLineProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Line
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.danger}
      strokeDasharray="4 4"
    />
  );
};
