import { useId, type ReactElement } from 'react';

import { scaleLinear } from 'd3-scale';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { REED_COLORS } from '@/theme/colors';

/** The shape's size in SVG user units. */
export const REED_SHAPE_SIZE = { width: 24, height: 100 };

const getTipColor = scaleLinear(REED_COLORS.tip).clamp(true);
const getHeartColor = scaleLinear(REED_COLORS.heart).clamp(true);
const getBarkColor = scaleLinear(REED_COLORS.bark).clamp(true);

type ReedShapeProps = {
  isDoubleReed?: boolean;
  usageRatio?: number;
  transform?: string;
};

/** One reed, to be drawn inside an `Svg`. */
export const ReedShape = ({
  isDoubleReed = false,
  usageRatio = 0,
  transform,
}: ReedShapeProps): ReactElement => {
  const gradientId = useId();
  const caneFill = `url(#${gradientId})`;
  const barkColor = getBarkColor(usageRatio);

  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={getTipColor(usageRatio)} />
          <Stop offset={0.55} stopColor={getHeartColor(usageRatio)} />
        </LinearGradient>
      </Defs>
      {isDoubleReed ? (
        <>
          <Path
            d="M5 1h14l-1 24-3.5 22h-5L6 25z"
            fill={caneFill}
            stroke={barkColor}
            strokeWidth={0.6}
          />
          <Path d="M9 45h6l1 22H8z" fill={REED_COLORS.thread} />
          <Rect
            x={6.5}
            y={67}
            width={11}
            height={32}
            rx={2}
            fill={REED_COLORS.cork}
          />
        </>
      ) : (
        <>
          <Path
            d="M1 7Q1 1 12 1T23 7L21.5 97q0 2-2 2h-15q-2 0-2-2z"
            fill={caneFill}
            stroke={barkColor}
            strokeWidth={0.5}
          />
          <Path
            d="M1.65 44C3 62 21 62 22.35 44L21.5 97q0 2-2 2h-15q-2 0-2-2z"
            fill={barkColor}
          />
          <Path
            d="M6 20V50M9 16V52M12 12V54M15 16V52M18 20V50"
            stroke={barkColor}
            strokeWidth={0.35}
            opacity={0.45}
          />
        </>
      )}
    </G>
  );
};
