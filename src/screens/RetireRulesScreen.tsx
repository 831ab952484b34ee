import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController } from 'react-hook-form';

import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { Notice } from '@components/Notice';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { Stepper } from '@components/Stepper';
import { updateSettings } from '@database/settings';
import { MAX_RATING, MAX_RETIRE_WINDOW, MIN_RATING } from '@domain/limits';
import type { RetireRules } from '@domain/records';
import { retireRulesFormSchema } from '@domain/retireRulesForm';
import { useAction } from '@hooks/useAction';
import { useAppSelector } from '@hooks/useAppSelector';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useLiveForm } from '@hooks/useLiveForm';
import { useRuntime } from '@hooks/useRuntime';
import { formatCount, formatRating } from '@utils/formatNumber';

export const RetireRulesScreen = ({
  navigation,
}: RootScreenProps<'RetireRules'>): ReactElement => {
  const { database } = useRuntime();
  const settings = useAppSelector(state => state.settings);
  const { control, formState, handleSubmit } = useLiveForm({
    resolver: zodResolver(retireRulesFormSchema),
    values: {
      retireMinRating: settings.retireMinRating,
      retireWindow: settings.retireWindow,
      retireMaxHours: String(settings.retireMaxHours ?? ''),
    },
  });
  const { field: ratingField } = useController({
    control,
    name: 'retireMinRating',
  });
  const { field: windowField } = useController({
    control,
    name: 'retireWindow',
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  const saveRules = useAction(async (rules: RetireRules) => {
    await updateSettings(database, rules);
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      title="Retire rules"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Save rules"
          isBusy={saveRules.isRunning}
          onPress={handleSubmit(saveRules.run)}
        />
      }
    >
      <Notice
        message={`Once a reed has ${formatCount(windowField.value, 'session')}, either rule can mark it “Time to retire”. Retiring it is up to you.`}
      />
      <SectionHeader title="By rating" />
      <ListGroup>
        <ListRow
          title="Average below"
          trailing={
            <Stepper
              label="minimum average"
              value={ratingField.value}
              min={MIN_RATING}
              max={MAX_RATING}
              step={0.1}
              formatValue={formatRating}
              onChange={ratingField.onChange}
            />
          }
        />
        <ListRow
          title="Recent ratings"
          trailing={
            <Stepper
              label="number of ratings"
              value={windowField.value}
              min={1}
              max={MAX_RETIRE_WINDOW}
              onChange={windowField.onChange}
            />
          }
        />
      </ListGroup>
      <SectionHeader title="By time played" />
      <FormTextField
        control={control}
        name="retireMaxHours"
        label="Hours limit"
        placeholder="No limit"
        hint="An oboe reed lasts about 10 to 15 hours. Leave this blank to go by ratings alone."
        inputMode="decimal"
        suffix="hours"
      />
    </Screen>
  );
};
