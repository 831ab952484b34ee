import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import uniq from 'lodash/uniq';

import { Typography } from '@components/Typography';

type ChartXAxisProps = {
  domain: [number, number];
  formatX: (x: number) => string;
  /** Replaces the label at the middle of the axis. */
  title?: string;
};

const getAxisLabels = ({
  domain: [min, max],
  formatX,
  title,
}: ChartXAxisProps): string[] => {
  const [first, last] = [formatX(min), formatX(max)];
  if (first === last) {
    return [title ? `${title} ${first}` : first];
  }
  return uniq([first, title ?? formatX(Math.round((min + max) / 2)), last]);
};

export const ChartXAxis = (props: ChartXAxisProps): ReactElement => {
  const labels = getAxisLabels(props);

  return (
    <View style={[styles.axis, labels.length === 1 && styles.centered]}>
      {labels.map(label => (
        <Typography key={label} variant="axis" color="textSecondary">
          {label}
        </Typography>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
