import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Path, Svg } from 'react-native-svg';

import { MARKER_PATHS } from '@components/chart/markerPaths';
import { useTheme } from '@hooks/useTheme';

type SeriesMarkerProps = { seriesIndex: number; size?: number };

/** The shape and colour of a chart's series, for a legend. */
export const SeriesMarker = ({
  seriesIndex,
  size = 14,
}: SeriesMarkerProps): ReactElement => {
  const color = useTheme().chartSeries[seriesIndex];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-6 -6 12 12">
        <Path
          d={MARKER_PATHS[seriesIndex]}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};
