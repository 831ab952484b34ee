import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import type { Track } from '@domain/audio/playback';
import { toLocalDate } from '@domain/calendar';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';
import { formatDate } from '@utils/formatDate';
import { formatClock } from '@utils/formatDuration';
import { joinDetails } from '@utils/joinDetails';

import { useReedLabel } from './useReedLabel';

const BADGE_SIZE = 28;

type TrackHeaderProps = {
  track: Track;
  /** Marks the track as one side of A/B, which a press replaces. */
  side?: { name: string; color: string; onPress: () => void };
};

export const TrackHeader = ({
  track: { recording, positionSec },
  side,
}: TrackHeaderProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const reedLabel = useReedLabel(recording.reedId);
  const date = useMemo(
    () => formatDate(toLocalDate(recording.recordedAt), today),
    [recording.recordedAt, today],
  );
  const position = `${formatClock(positionSec)} / ${formatClock(recording.durationSec)}`;

  const description = (
    <View style={styles.description}>
      <View style={styles.title}>
        <Typography variant="rowTitle" numberOfLines={1} style={styles.label}>
          {reedLabel}
        </Typography>
        {side && <Icon icon={ChevronDown} color="textSecondary" size={16} />}
      </View>
      <Typography variant="caption" color="textSecondary" style={styles.time}>
        {joinDetails(date, position)}
      </Typography>
    </View>
  );

  if (!side) {
    return <View style={styles.header}>{description}</View>;
  }
  return (
    <PressableOpacity
      aria-label={`Change ${side.name}: ${reedLabel}, ${date}`}
      onPress={side.onPress}
      style={styles.header}
    >
      <View style={[styles.badge, { backgroundColor: side.color }]}>
        <Typography
          variant="buttonCompact"
          color="onAccent"
          maxFontSizeMultiplier={1.2}
        >
          {side.name}
        </Typography>
      </View>
      {description}
    </PressableOpacity>
  );
};

const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      borderRadius: radius.pill,
    },
    description: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
    },
    label: { flexShrink: 1 },
    time: { fontVariant: ['tabular-nums'] },
  });
