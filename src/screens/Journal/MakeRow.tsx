import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { ProgressTrack } from '@components/ProgressTrack';
import { RatingValue } from '@components/RatingValue';
import { Typography } from '@components/Typography';
import type { MakeStatistics } from '@domain/historyStatistics';
import { INSTRUMENT_LABELS } from '@domain/labels';
import { formatBrandAndCut } from '@domain/reedMake';
import { useThemedStyles } from '@hooks/useTheme';
import { formatHours } from '@utils/formatDuration';
import { formatCount, formatInteger } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type MakeRowProps = {
  make: MakeStatistics;
  /** The name of the instrument that the make's reeds are tied to. */
  instrumentName: string | undefined;
  /** The lifespan that fills the bar. */
  maxHours: number;
};

export const MakeRow = ({
  make: { latestReed, playedReedCount, averageRating, lifespan },
  instrumentName = INSTRUMENT_LABELS[latestReed.instrument],
  maxHours,
}: MakeRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Typography variant="rowTitle">
            {joinDetails(
              formatBrandAndCut(latestReed) || 'No brand',
              latestReed.strength,
            )}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {joinDetails(
              instrumentName,
              formatCount(playedReedCount, 'reed'),
              lifespan && `${formatInteger(lifespan.sampleCount)} worn out`,
            )}
          </Typography>
        </View>
        <RatingValue rating={averageRating} />
      </View>
      {lifespan && (
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressTrack
              progress={lifespan.hours / maxHours}
              color="highlight"
            />
          </View>
          <Typography variant="value" align="right" style={styles.hours}>
            {formatHours(lifespan.hours)} h
          </Typography>
        </View>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    hours: { minWidth: 48 },
  });
