import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@components/Typography';
import type { ComparedReed } from '@domain/comparison';
import { formatInteger, formatRating } from '@utils/formatNumber';

import { LatestRecordingButton } from './LatestRecordingButton';

export const FIGURES = ['average', 'minutes', 'sessions', 'recording'] as const;
type Figure = (typeof FIGURES)[number];

export const FIGURE_LABELS: Record<Figure, string> = {
  average: 'Average',
  minutes: 'Minutes',
  sessions: 'Sessions',
  recording: 'Latest\nrecording',
};

/** Four columns of larger text do not fit a 320 dp screen. */
const MAX_TABLE_FONT_SCALE = 1.3;

type FigureCellProps = {
  figure: Figure;
  reed: ComparedReed;
  isBestRated: boolean;
};

export const FigureCell = ({
  figure,
  reed,
  isBestRated,
}: FigureCellProps): ReactElement => {
  if (figure === 'recording') {
    return (
      <View style={styles.cell}>
        <LatestRecordingButton
          sessionIds={reed.sessions.map(session => session.id)}
          label={reed.label}
        />
      </View>
    );
  }

  const text = {
    average: formatRating(reed.averageRating),
    minutes: formatInteger(Math.floor(reed.totalDurationSec / 60)),
    sessions: formatInteger(reed.sessionCount),
  }[figure];
  const isAverage = figure === 'average';
  const isHighlighted = isAverage && isBestRated;
  const isMissing = isAverage && reed.averageRating === null;
  const spokenText = isMissing ? 'not rated' : text;
  const baseColor = isMissing ? 'textSecondary' : 'text';

  return (
    <View
      accessible
      role="group"
      aria-label={`${FIGURE_LABELS[figure]} for ${reed.label}: ${spokenText}${isHighlighted ? ', the highest' : ''}`}
      style={styles.cell}
    >
      <Typography
        variant={isAverage && !isMissing ? 'metric' : 'value'}
        color={isHighlighted ? 'accent' : baseColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {text}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
