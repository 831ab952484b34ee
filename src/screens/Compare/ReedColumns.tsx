import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { SeriesMarker } from '@components/chart/SeriesMarker';
import { ListGroup } from '@components/ListGroup';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

import { FIGURE_LABELS, FigureCell, FIGURES } from './FigureCell';
import { FIGURE_LABEL_WIDTH, type TableLayoutProps } from './tableLayout';

/** The comparison table with a column for each reed. */
export const ReedColumns = ({
  reeds,
  bestReeds,
  onPressReed,
}: TableLayoutProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const labelStyle = { width: FIGURE_LABEL_WIDTH * fontScale };

  return (
    <ListGroup>
      <View style={styles.row}>
        <View style={labelStyle} />
        {reeds.map((reed, index) => (
          <PressableOpacity
            key={reed.id}
            onPress={() => onPressReed(reed)}
            style={styles.columnHeader}
          >
            <SeriesMarker seriesIndex={index} />
            <Typography variant="label" align="center" style={styles.reedLabel}>
              {reed.label}
            </Typography>
          </PressableOpacity>
        ))}
      </View>
      {FIGURES.map(figure => (
        <View key={figure} style={styles.row}>
          <Typography
            variant="caption"
            color="textSecondary"
            style={[styles.figureLabel, labelStyle]}
          >
            {FIGURE_LABELS[figure]}
          </Typography>
          {reeds.map(reed => (
            <FigureCell
              key={reed.id}
              figure={figure}
              reed={reed}
              isBestRated={bestReeds.includes(reed)}
            />
          ))}
        </View>
      ))}
    </ListGroup>
  );
};

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      minHeight: sizes.row,
      padding: spacing.sm,
      paddingLeft: spacing.lg,
    },
    columnHeader: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: spacing.xs,
      paddingTop: spacing.sm,
      paddingHorizontal: 3,
    },
    reedLabel: { alignSelf: 'stretch' },
    figureLabel: { alignSelf: 'center' },
  });
