import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { RootNavigation } from '@/types/navigation';
import { createReedBatch, deleteReed, updateReed } from '@database/reedWrites';
import type { LocalDate, ReedRecord } from '@domain/records';
import {
  buildBlankReed,
  buildReedFromTemplate,
  createReedFormSchema,
  toReedFields,
  toReedFormValues,
  type EditableReedFields,
  type ReedFormValues,
} from '@domain/reedForm';
import { applyReedChanges } from '@domain/reedLifecycle';
import { useAction, type Action } from '@hooks/useAction';
import { useConfirm } from '@hooks/useConfirm';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useRuntime } from '@hooks/useRuntime';
import { useToast } from '@hooks/useToast';
import { useToday } from '@hooks/useToday';

import type { ReedEditorData } from './useReedEditorData';

/** A retired reed keeps its number, unless it is from a box before `template`. */
const getUsedLabels = (
  template: ReedRecord,
  { latestReeds, labelsInRotation }: ReedEditorData,
): string[] => [
  ...labelsInRotation,
  ...latestReeds
    .filter(reed => reed.createdAt >= template.createdAt)
    .map(reed => reed.label),
];

const buildNewReed = (
  data: ReedEditorData,
  today: LocalDate,
): EditableReedFields => {
  const { sourceReed, latestReeds, instruments } = data;
  const reed = sourceReed
    ? buildReedFromTemplate(sourceReed, today, getUsedLabels(sourceReed, data))
    : buildBlankReed(today, latestReeds.at(0));
  const isInstrumentAvailable = instruments.some(
    ({ id }) => id === reed.instrumentId,
  );
  return isInstrumentAvailable ? reed : { ...reed, instrumentId: null };
};

type ReedFormState = {
  form: UseFormReturn<ReedFormValues>;
  saveAction: Action<[ReedFormValues]>;
  deleteAction: Action<[ReedRecord]>;
};

/** Edits `editedReed`, or creates reeds when it is null. */
export const useReedForm = (
  data: ReedEditorData,
  editedReed: ReedRecord | null,
): ReedFormState => {
  const { database } = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const form = useForm<ReedFormValues>({
    resolver: zodResolver(createReedFormSchema(data.labelsInRotation)),
    defaultValues: toReedFormValues(editedReed ?? buildNewReed(data, today)),
  });
  const { dirtyFields } = form.formState;
  const changedNames = Object.keys(dirtyFields);
  const { disableGuard } = useDiscardGuard(
    changedNames.some(name => name !== 'mode'),
  );

  const saveChanges = async (
    reedId: string,
    fields: EditableReedFields,
  ): Promise<void> => {
    // Untouched fields keep what another device stored while the form was open.
    const changes = pick(fields, changedNames);
    if (changedNames.length > 0) {
      await updateReed(database, reedId, record =>
        applyReedChanges(record, changes),
      );
    }
    disableGuard();
    navigation.popTo('ReedDetail', { reedId });
  };

  const createReeds = async (batch: EditableReedFields[]): Promise<void> => {
    const [reedId] = await createReedBatch(database, batch, Date.now());
    disableGuard();
    if (batch.length === 1) {
      navigation.replace('ReedDetail', { reedId });
    } else {
      navigation.popTo('Tabs', { screen: 'Reeds' });
      showToast(`${batch.length} reeds added`);
    }
  };

  const saveAction = useAction((values: ReedFormValues) => {
    const batch = toReedFields(values, data.labelsInRotation);
    return editedReed
      ? saveChanges(editedReed.id, batch[0])
      : createReeds(batch);
  });

  const deleteAction = useAction(async ({ id, label }: ReedRecord) => {
    const isConfirmed = await confirm({
      title: `Delete ${label}?`,
      message:
        'Its sessions, recordings and adjustments go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteReed(database, id);
      disableGuard();
      navigation.popTo('Tabs');
      showToast(`${label} deleted`);
    }
  }, 'Couldn’t delete the reed. Please try again.');

  return { form, saveAction, deleteAction };
};
