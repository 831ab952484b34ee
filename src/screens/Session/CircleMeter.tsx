import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '@hooks/useTheme';

import { getMeterAccessibilityProps, type MeterProps } from './meterProps';

/** In dp. It fits between the margins of a 320 dp screen. */
const DIAMETER = 280;
const STROKE_WIDTH = 14;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type ArcProps = { ratio: number; color: string; opacity?: number };

/** Runs clockwise from the top. */
const Arc = ({ ratio, color, opacity = 1 }: ArcProps): ReactElement => (
  <Circle
    cx={CENTER}
    cy={CENTER}
    r={RADIUS}
    fill="none"
    stroke={color}
    strokeOpacity={opacity}
    strokeWidth={STROKE_WIDTH}
    strokeLinecap="round"
    strokeDasharray={[CIRCUMFERENCE * ratio, CIRCUMFERENCE]}
    transform={`rotate(-90 ${CENTER} ${CENTER})`}
  />
);

export const CircleMeter = ({
  reading,
  children,
}: MeterProps): ReactElement => {
  const { colors, opacity } = useTheme();
  const { phase, elapsedRatio, overtimeRatio, requiredRatio } = reading;

  return (
    <View style={styles.meter}>
      <View
        style={StyleSheet.absoluteFill}
        {...getMeterAccessibilityProps('Step progress circle', reading)}
      >
        <Svg width={DIAMETER} height={DIAMETER}>
          <Arc ratio={1} color={colors.border} />
          <Arc
            ratio={elapsedRatio}
            color={colors.accent}
            opacity={phase === 'overtime' ? opacity.disabled : 1}
          />
          {phase === 'overtime' && (
            <Arc ratio={overtimeRatio} color={colors.danger} />
          )}
          <Line
            x1={CENTER}
            x2={CENTER}
            y1={0}
            y2={STROKE_WIDTH}
            stroke={
              phase === 'belowRequired'
                ? colors.textSecondary
                : colors.background
            }
            strokeWidth={2}
            transform={`rotate(${requiredRatio * 360} ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * STROKE_WIDTH,
  },
});
