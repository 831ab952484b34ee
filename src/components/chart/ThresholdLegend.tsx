import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Svg } from 'react-native-svg';

import { ThresholdLine } from '@components/chart/ThresholdLine';
import { Typography } from '@components/Typography';

const SAMPLE_WIDTH = 20;

type ThresholdLegendProps = { label: string };

/** Explains a chart's dashed threshold line. */
export const ThresholdLegend = ({
  label,
}: ThresholdLegendProps): ReactElement => (
  <View style={styles.legend}>
    <Svg width={SAMPLE_WIDTH} height={3}>
      <ThresholdLine y={1.5} width={SAMPLE_WIDTH} />
    </Svg>
    <Typography variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
