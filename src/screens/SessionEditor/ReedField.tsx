import { useState, type ReactElement } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController, useFormContext } from 'react-hook-form';

import { PickerField } from '@components/PickerField';
import { ReedPickerSheet } from '@components/reed/ReedPickerSheet';
import { fetchSessionDefaults } from '@database/sessionDefaults';
import type { ReedRecord } from '@domain/records';
import type { SessionFormValues } from '@domain/sessionForm';
import { useAction } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';

type ReedFieldProps = { reed: ReedRecord | undefined };

export const ReedField = ({ reed }: ReedFieldProps): ReactElement => {
  const { database } = useRuntime();
  const { control, setValue } = useFormContext<SessionFormValues>();
  const { field, fieldState } = useController({ control, name: 'reedId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectReed = useAction(async (nextReed: ReedRecord) => {
    if (nextReed.id === field.value) {
      return;
    }
    const defaults = await fetchSessionDefaults(database, nextReed.id);
    if (nextReed.instrumentId || nextReed.instrument !== reed?.instrument) {
      setValue('instrumentId', defaults.instrumentId, { shouldDirty: true });
      setValue('mouthpieceId', defaults.mouthpieceId, { shouldDirty: true });
    }
    if (defaults.isBreakIn) {
      setValue('isBreakIn', true, { shouldDirty: true });
    }
    field.onChange(nextReed.id);
  });

  return (
    <>
      <PickerField
        label="Reed"
        icon={ChevronDown}
        valueText={field.value === '' ? 'Choose' : (reed?.label ?? '')}
        isPlaceholder={!reed}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <ReedPickerSheet
        isVisible={isPickerOpen}
        title="Which reed did you play?"
        selectedIds={reed ? [reed.id] : []}
        onSelect={selectReed.run}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};
