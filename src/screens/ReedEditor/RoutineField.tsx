import { useEffect, useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useController, useFormContext } from 'react-hook-form';

import { SelectField } from '@components/SelectField';
import type { Routine } from '@domain/records';
import type { ReedFormValues } from '@domain/reedForm';
import { formatRoutineLength } from '@domain/routine';

type RoutineFieldProps = { routines: Routine[] };

/** Selects a routine that the player leaves this field to create. */
export const RoutineField = ({ routines }: RoutineFieldProps): ReactElement => {
  const navigation = useNavigation();
  const { control } = useFormContext<ReedFormValues>();
  const { value, onChange } = useController({
    control,
    name: 'routineId',
  }).field;
  const [previousIds, setPreviousIds] = useState<string[] | null>(null);
  const createdId =
    previousIds && routines.find(({ id }) => !previousIds.includes(id))?.id;

  useEffect(() => {
    if (createdId) {
      onChange(createdId);
      setPreviousIds(null);
    }
  }, [createdId, onChange]);

  const openRoutineCreation = (): void => {
    setPreviousIds(routines.map(({ id }) => id));
    // Routines offers the templates, which suit a first routine.
    navigation.navigate(routines.length === 0 ? 'Routines' : 'RoutineEditor');
  };

  return (
    <SelectField
      label="Break-in routine"
      placeholder="None"
      options={[
        {
          value: null,
          label: 'None',
          description: 'Ready to play straight away',
        },
        ...routines.map(({ id, name, steps }) => ({
          value: id,
          label: name,
          description: formatRoutineLength(steps),
        })),
      ]}
      value={value}
      addAction={{ label: 'Create a routine', onPress: openRoutineCreation }}
      onChange={onChange}
    />
  );
};
