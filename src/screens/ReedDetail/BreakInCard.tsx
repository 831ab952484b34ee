import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme/theme';
import { PressableOpacity } from '@components/PressableOpacity';
import { StepProgress } from '@components/StepProgress';
import { Typography } from '@components/Typography';
import { updateReed } from '@database/reedWrites';
import { formatDueDate } from '@domain/breakIn';
import { formatBreakInProgress, type BreakInProgress } from '@domain/breakIn';
import type { LocalDate } from '@domain/records';
import { skipBreakIn } from '@domain/reedLifecycle';
import { useAction } from '@hooks/useAction';
import { useConfirm } from '@hooks/useConfirm';
import { useRuntime } from '@hooks/useRuntime';
import { useThemedStyles } from '@hooks/useTheme';
import { joinDetails } from '@utils/joinDetails';

import { SummaryCard } from './SummaryCard';

type BreakInCardProps = {
  reedId: string;
  progress: BreakInProgress;
  today: LocalDate;
};

export const BreakInCard = ({
  reedId,
  progress,
  today,
}: BreakInCardProps): ReactElement => {
  const { database } = useRuntime();
  const styles = useThemedStyles(createStyles);
  const confirm = useConfirm();
  const { routine, step, stepIndex, stepCount, dueOn } = progress;

  const endAction = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'End break-in now?',
      message: `The reed skips the rest of “${routine.name}” and joins your active reeds.`,
      confirmLabel: 'End break-in',
    });
    if (isConfirmed) {
      await updateReed(database, reedId, skipBreakIn);
    }
  });

  return (
    <SummaryCard
      variant="accent"
      title={formatBreakInProgress(progress)}
      accessory={
        <Typography
          variant="label"
          color="accent"
        >{`Due ${formatDueDate(dueOn, today)}`}</Typography>
      }
    >
      <StepProgress
        label="Break-in steps"
        completedCount={stepIndex}
        stepCount={stepCount}
      />
      <Typography variant="caption" color="textSecondary">
        {joinDetails(routine.name, `${step.minutes} min`)}
      </Typography>
      {step.instruction ? <Typography>{step.instruction}</Typography> : null}
      <PressableOpacity onPress={() => endAction.run()} style={styles.action}>
        <Typography variant="buttonCompact" color="accent">
          End break-in now
        </Typography>
      </PressableOpacity>
    </SummaryCard>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The margins offset the part of the touch target that is not drawn.
    action: {
      alignSelf: 'flex-start',
      marginTop: -spacing.sm,
      marginBottom: -spacing.md,
    },
  });
