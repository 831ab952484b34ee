import type { ReactElement } from 'react';

import Svg, { Path } from 'react-native-svg';

import { MAX_LEVEL } from '@domain/audio/waveform';
import { useTheme } from '@hooks/useTheme';

/** The distance from one bar to the next, in dp. */
export const BAR_PITCH = 5;
const BAR_WIDTH = 2.75;

type WaveformBarsProps = {
  /** One bar each, from 0 to `MAX_LEVEL`. */
  levels: number[];
  height: number;
  color: string;
  /** The share of the bars, from 0 to 1, that is drawn at full strength. */
  progress?: number;
};

export const WaveformBars = ({
  levels,
  height,
  color,
  progress = 1,
}: WaveformBarsProps): ReactElement => {
  const { opacity } = useTheme();
  const barPaths = levels.map((level, index) => {
    const length = Math.max(0.5, (level / MAX_LEVEL) * (height - BAR_WIDTH));
    const top = (height - length) / 2;
    return `M${(index + 0.5) * BAR_PITCH} ${top.toFixed(1)}v${length.toFixed(1)}`;
  });
  const playedCount = Math.round(progress * levels.length);
  const strokeProps = {
    stroke: color,
    strokeWidth: BAR_WIDTH,
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${levels.length * BAR_PITCH} ${height}`}
      preserveAspectRatio="none"
    >
      <Path d={barPaths.slice(0, playedCount).join('')} {...strokeProps} />
      <Path
        d={barPaths.slice(playedCount).join('')}
        strokeOpacity={opacity.disabled}
        {...strokeProps}
      />
    </Svg>
  );
};
