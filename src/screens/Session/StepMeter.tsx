import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@components/Typography';
import type { Timestamp } from '@domain/records';
import { getElapsedSec } from '@domain/session';
import { calculateStepMeter, type StepPhase } from '@domain/stepMeter';
import { useAnnounce } from '@hooks/useAnnounce';
import { useAppSelector } from '@hooks/useAppSelector';
import { useSessionClock } from '@hooks/useSessionClock';
import { formatTimer } from '@utils/formatDuration';

import { BarMeter } from './BarMeter';
import { CircleMeter } from './CircleMeter';

/** The text has to fit inside the circle. */
const MAX_FONT_SCALE = 1.2;

const CAPTION_COLORS = {
  belowRequired: 'textSecondary',
  counted: 'success',
  overtime: 'danger',
} as const;

const ANNOUNCEMENTS: Partial<Record<StepPhase, string>> = {
  counted: 'This step now counts.',
  overtime: 'Target reached. Time to rest the reed.',
};

type StepMeterProps = {
  title: string;
  startedAt: Timestamp;
  targetSec: number;
};

/** The timer of a break-in step. It owns the tick, like `ElapsedTime`. */
export const StepMeter = ({
  title,
  startedAt,
  targetSec,
}: StepMeterProps): ReactElement => {
  const timerStyle = useAppSelector(state => state.settings.timerStyle);
  const elapsedSec = useSessionClock(startedAt, getElapsedSec);
  const reading = calculateStepMeter(elapsedSec, targetSec);
  const Meter = timerStyle === 'circle' ? CircleMeter : BarMeter;
  useAnnounce(ANNOUNCEMENTS[reading.phase]);

  return (
    <Meter reading={reading}>
      <Typography
        variant="overline"
        color="accent"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Typography>
      <Typography
        role="timer"
        variant="timer"
        style={elapsedSec >= 3600 && styles.timerWithHours}
      >
        {formatTimer(elapsedSec)}
      </Typography>
      <Typography
        color={CAPTION_COLORS[reading.phase]}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.caption}
      >
        {reading.caption}
      </Typography>
    </Meter>
  );
};

const styles = StyleSheet.create({
  timerWithHours: { fontSize: 56 },
  caption: { fontVariant: ['tabular-nums'] },
});
