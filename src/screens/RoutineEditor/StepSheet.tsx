import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Theme } from '@/theme/theme';
import type { SheetProps } from '@components/BottomSheet';
import { FormSheet } from '@components/FormSheet';
import { FormTextField } from '@components/FormTextField';
import { MAX_INSTRUCTION_LENGTH } from '@domain/limits';
import type { RoutineStep } from '@domain/records';
import { stepFormSchema } from '@domain/routine';
import { useThemedStyles } from '@hooks/useTheme';

type StepSheetProps = SheetProps & {
  step: RoutineStep;
  onSubmit: (step: RoutineStep) => void;
};

export const StepSheet = ({
  step,
  ...sheetProps
}: StepSheetProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const initialValues = {
    day: String(step.day),
    minutes: String(step.minutes),
    instruction: step.instruction,
  };
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: initialValues,
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      initialValues={initialValues}
      submitLabel="Done"
    >
      <View style={styles.row}>
        <FormTextField
          control={form.control}
          name="day"
          label="Day"
          inputMode="numeric"
          style={styles.column}
        />
        <FormTextField
          control={form.control}
          name="minutes"
          label="Minutes"
          inputMode="numeric"
          style={styles.column}
        />
      </View>
      <FormTextField
        control={form.control}
        name="instruction"
        label="Instruction"
        placeholder="What to play, and how"
        characterLimit={MAX_INSTRUCTION_LENGTH}
        multiline
      />
    </FormSheet>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1 },
  });
