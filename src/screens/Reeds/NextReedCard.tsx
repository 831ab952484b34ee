import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { PressableOpacity } from '@components/PressableOpacity';
import { ReedIllustration } from '@components/ReedIllustration';
import { StepProgress } from '@components/StepProgress';
import { Typography } from '@components/Typography';
import { calculateUsageRatio } from '@domain/lifespan';
import type { LocalDate } from '@domain/records';
import type { Reed } from '@domain/reed';
import { countDaysSinceLastSession, selectNextReed } from '@domain/rotation';
import { useAnnounce } from '@hooks/useAnnounce';
import type { LifespanLookup } from '@hooks/useExpectedLifespans';
import { useStartSession } from '@hooks/useStartSession';
import { useThemedStyles } from '@hooks/useTheme';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

/** With less width than this for the reed, the buttons wrap below it. */
const MIN_SUMMARY_WIDTH = 150;

const formatReason = (
  reed: Reed,
  isFirst: boolean,
  today: LocalDate,
): string => {
  if (reed.breakIn) {
    const { step, dayCount } = reed.breakIn;
    return `Break-in day ${step.day} of ${dayCount} · ${step.minutes} min`;
  }
  const dayCount = countDaysSinceLastSession(reed, today);
  if (dayCount === null) {
    return 'Not played yet';
  }
  if (dayCount === 0) {
    return 'Already played today';
  }
  const duration = formatCount(dayCount, 'day');
  return isFirst ? `Rested longest · ${duration}` : `Rested ${duration}`;
};

type NextReedCardProps = {
  queue: Reed[];
  today: LocalDate;
  getLifespan: LifespanLookup;
};

export const NextReedCard = ({
  queue,
  today,
  getLifespan,
}: NextReedCardProps): ReactElement | null => {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const startSession = useStartSession();
  const [skipCount, setSkipCount] = useState(0);
  const reed = selectNextReed(queue, skipCount);
  useAnnounce(reed && skipCount > 0 ? `Up next: ${reed.label}` : null);

  if (!reed) {
    return null;
  }
  const reason = joinDetails(
    formatReason(reed, reed === queue[0], today),
    reed.retireHint && 'time to retire',
  );

  return (
    <Card variant="accent" style={styles.card}>
      <PressableOpacity
        aria-label={`Up next: ${reed.label}. ${reason}`}
        onPress={() => navigation.navigate('ReedDetail', { reedId: reed.id })}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        <ReedIllustration
          instrument={reed.instrument}
          height={84}
          usageRatio={calculateUsageRatio(
            reed.totalDurationSec,
            getLifespan(reed),
          )}
        />
        <View style={styles.text}>
          <Typography variant="overline" color="accent">
            Up next
          </Typography>
          <Typography variant="heading">{reed.label}</Typography>
          <Typography variant="caption" color="textSecondary">
            {reason}
          </Typography>
          {reed.breakIn && (
            <View style={styles.progress}>
              <StepProgress
                label="Break-in steps"
                completedCount={reed.breakIn.stepIndex}
                stepCount={reed.breakIn.stepCount}
              />
            </View>
          )}
        </View>
      </PressableOpacity>
      <View style={styles.buttons}>
        <Button
          label="Start"
          accessibilityLabel={`Start ${reed.label}`}
          onPress={() => startSession(reed.id)}
        />
        {queue.length > 1 && (
          <Button
            variant="text"
            size="compact"
            label="Skip"
            onPress={() => setSkipCount(skipCount + 1)}
            style={styles.skip}
          />
        )}
      </View>
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.md,
    },
    // Takes the spare width while it shares a line with the buttons.
    summary: {
      flexGrow: 100,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
    },
    text: { flex: 1, gap: spacing.xs },
    progress: { marginTop: spacing.xs },
    buttons: { flexGrow: 1 },
    skip: { marginBottom: -spacing.lg },
  });
