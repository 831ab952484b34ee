import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { SeriesMarker } from '@components/chart/SeriesMarker';
import { ListGroup } from '@components/ListGroup';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

import { FIGURE_LABELS, FigureCell, FIGURES } from './FigureCell';
import type { TableLayoutProps } from './tableLayout';

/** The longest word of `FIGURE_LABELS` still fits its column at this scale. */
const MAX_HEADER_FONT_SCALE = 1.2;

/** The comparison table with a row for each reed, for labels that need width. */
export const ReedRows = ({
  reeds,
  bestReeds,
  onPressReed,
}: TableLayoutProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <ListGroup>
      <View style={styles.cells}>
        {FIGURES.map(figure => (
          <Typography
            key={figure}
            variant="axis"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.text}
          >
            {FIGURE_LABELS[figure]}
          </Typography>
        ))}
      </View>
      {reeds.map((reed, index) => (
        <View key={reed.id} style={styles.row}>
          <PressableOpacity
            onPress={() => onPressReed(reed)}
            style={styles.rowHeader}
          >
            <SeriesMarker seriesIndex={index} />
            <Typography variant="buttonCompact" style={styles.text}>
              {reed.label}
            </Typography>
          </PressableOpacity>
          <View style={styles.cells}>
            {FIGURES.map(figure => (
              <FigureCell
                key={figure}
                figure={figure}
                reed={reed}
                isBestRated={bestReeds.includes(reed)}
              />
            ))}
          </View>
        </View>
      ))}
    </ListGroup>
  );
};

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingBottom: spacing.xs },
    rowHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      // Offsets the part of the touch target that is not drawn.
      marginBottom: -spacing.md,
      paddingLeft: spacing.lg,
      padding: spacing.sm,
    },
    cells: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
    text: { flex: 1 },
  });
