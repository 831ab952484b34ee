import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { Icon } from '@components/Icon';
import { StepProgress } from '@components/StepProgress';
import { Typography } from '@components/Typography';
import type { SessionWithReed } from '@database/sessionContext';
import type { LocalDate } from '@domain/records';
import type { Reed } from '@domain/reed';
import {
  describeNextStep,
  getStepOutcome,
  type StepOutcome,
} from '@domain/sessionStep';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';
import { formatExactDuration } from '@utils/formatDuration';

const describeOutcome = (
  outcome: StepOutcome,
  { breakIn, label }: Reed,
  today: LocalDate,
): { title: string; message: string } => {
  switch (outcome.type) {
    case 'counted':
      return breakIn
        ? {
            title: `Step ${outcome.stepNumber} done`,
            message: describeNextStep(breakIn, today),
          }
        : { title: 'Break-in complete', message: `${label} is now active.` };
    case 'dayAlreadyCounted':
      return {
        title: 'Step not counted',
        message: 'Only one step counts each day.',
      };
    case 'tooShort':
      return {
        title: 'Step not counted',
        message: `It needs at least ${formatExactDuration(outcome.requiredDurationSec)} in one session.`,
      };
  }
};

/** Says whether a break-in session counted. Renders nothing for any other. */
export const StepOutcomeCard = ({
  session,
  reed,
}: SessionWithReed): ReactElement | null => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const outcome = getStepOutcome(session, reed);
  if (!outcome) {
    return null;
  }
  const { title, message } = describeOutcome(outcome, reed, today);
  const stepCount = reed.breakIn?.stepCount ?? session.stepCount ?? 0;

  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.summary}>
        <Icon
          icon={outcome.type === 'counted' ? CircleCheck : Info}
          color="accent"
          size={24}
        />
        <View accessible style={styles.text}>
          <Typography variant="rowTitle">{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {message}
          </Typography>
        </View>
      </View>
      <StepProgress
        label="Break-in progress"
        completedCount={reed.breakIn?.stepIndex ?? stepCount}
        stepCount={stepCount}
      />
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
  });
