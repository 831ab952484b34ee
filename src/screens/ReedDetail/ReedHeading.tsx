import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import upperFirst from 'lodash/upperFirst';

import type { Theme } from '@/theme/theme';
import { Badge } from '@components/Badge';
import { ReedIllustration } from '@components/ReedIllustration';
import { Typography } from '@components/Typography';
import { REED_STATUS_LABELS } from '@domain/labels';
import type { LocalDate } from '@domain/records';
import type { Reed } from '@domain/reed';
import { formatMake } from '@domain/reedMake';
import { countDaysSinceLastSession } from '@domain/rotation';
import { useThemedStyles } from '@hooks/useTheme';
import { formatDate } from '@utils/formatDate';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';
import { preventLineBreaks } from '@utils/preventLineBreaks';

/** `A` gives `Box A`; a name such as `Box A` or `Spring` stays as it is. */
const formatBox = (box: string): string =>
  /^([a-z]|[a-z]?\d+)$/i.test(box) ? `Box ${box}` : box;

const formatLastSession = (reed: Reed, today: LocalDate): string | null => {
  const dayCount = countDaysSinceLastSession(reed, today);
  if (dayCount === null || reed.status === 'retired') {
    return null;
  }
  return preventLineBreaks(
    dayCount === 0 ? 'played today' : `rested ${formatCount(dayCount, 'day')}`,
  );
};

type ReedHeadingProps = {
  reed: Reed;
  /** The name of the instrument that the reed is assigned to. */
  instrumentName: string | undefined;
  usageRatio: number;
  today: LocalDate;
};

export const ReedHeading = ({
  reed,
  instrumentName,
  usageRatio,
  today,
}: ReedHeadingProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.heading}>
      <ReedIllustration
        instrument={reed.instrument}
        height={78}
        usageRatio={usageRatio}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography role="heading" variant="title" style={styles.title}>
            {reed.label}
          </Typography>
          <Badge
            label={REED_STATUS_LABELS[reed.status]}
            tone={reed.status === 'retired' ? 'neutral' : 'accent'}
          />
        </View>
        <Typography color="textSecondary">
          {formatMake(reed, instrumentName)}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {upperFirst(
            joinDetails(
              formatBox(reed.box),
              `opened ${formatDate(reed.openedOn, today)}`,
              formatLastSession(reed, today),
            ),
          )}
        </Typography>
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', gap: spacing.lg, paddingLeft: spacing.xs },
    text: { flex: 1, gap: 1 },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      rowGap: spacing.xs,
      marginBottom: 2,
    },
    title: { flexShrink: 1 },
  });
