import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';

import { Button } from '@components/Button';
import { ChipGroup } from '@components/ChipGroup';
import { DateField } from '@components/DateField';
import { FormTextField } from '@components/FormTextField';
import { IconButton } from '@components/IconButton';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { ReedIllustration } from '@components/ReedIllustration';
import { Screen } from '@components/Screen';
import type { ScreenHeaderProps } from '@components/ScreenHeader';
import { createAdjustment, updateAdjustment } from '@database/adjustments';
import { updateRecord } from '@database/writes';
import {
  adjustmentFormSchema,
  type AdjustmentFormValues,
} from '@domain/adjustment';
import { ADJUSTMENT_LABELS } from '@domain/labels';
import {
  ADJUSTMENT_TYPES,
  type Adjustment,
  type ReedRecord,
} from '@domain/records';
import { formatMake } from '@domain/reedMake';
import { useAction } from '@hooks/useAction';
import { useConfirm } from '@hooks/useConfirm';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useLiveForm } from '@hooks/useLiveForm';
import { useRuntime } from '@hooks/useRuntime';

const TYPE_OPTIONS = ADJUSTMENT_TYPES.map(value => ({
  value,
  label: ADJUSTMENT_LABELS[value],
}));

type AdjustmentFormProps = ScreenHeaderProps & {
  reed: ReedRecord;
  /** Undefined when new or deleted on another device; Save then creates one. */
  adjustment: Adjustment | undefined;
};

export const AdjustmentForm = ({
  reed,
  adjustment,
  ...headerProps
}: AdjustmentFormProps): ReactElement => {
  const { database } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { control, formState, handleSubmit } = useLiveForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: {
      type: 'sanding' as const,
      adjustedAt: Date.now(),
      notes: '',
    },
    values: adjustment && pick(adjustment, 'type', 'adjustedAt', 'notes'),
  });
  const { field: type } = useController({ control, name: 'type' });
  const { field: adjustedAt } = useController({ control, name: 'adjustedAt' });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  const closeForm = (): void => {
    disableGuard();
    navigation.goBack();
  };

  const saveAction = useAction(async (values: AdjustmentFormValues) => {
    if (adjustment) {
      await updateAdjustment(database, adjustment, values);
    } else {
      await createAdjustment(database, reed.id, values);
    }
    closeForm();
  });

  const deleteAction = useAction(async (adjustmentId: string) => {
    const isConfirmed = await confirm({
      title: 'Delete this adjustment?',
      message: 'It leaves the reed’s history and chart.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateRecord(database, 'adjustments', adjustmentId, {
        deleted: true,
      });
      closeForm();
    }
  }, 'Couldn’t delete the adjustment. Please try again.');

  return (
    <Screen
      {...headerProps}
      actions={
        adjustment && (
          <IconButton
            icon={Trash}
            label="Delete adjustment"
            onPress={() => deleteAction.run(adjustment.id)}
          />
        )
      }
      footer={
        <Button
          label="Save adjustment"
          isBusy={saveAction.isRunning}
          onPress={handleSubmit(saveAction.run)}
        />
      }
    >
      <ListGroup>
        <ListRow
          leading={<ReedIllustration instrument={reed.instrument} />}
          title={reed.label}
          subtitle={formatMake(reed)}
        />
      </ListGroup>
      <ChipGroup
        label="What did you do?"
        options={TYPE_OPTIONS}
        value={type.value}
        onChange={type.onChange}
      />
      <DateField
        label="When"
        mode="datetime"
        value={new Date(adjustedAt.value)}
        maximumDate={new Date()}
        onChange={date => adjustedAt.onChange(date.getTime())}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Where, how much, and why…"
        multiline
      />
    </Screen>
  );
};
