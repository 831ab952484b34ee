import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { BottomSheet } from '@components/BottomSheet';
import { Button } from '@components/Button';
import type { FieldProps } from '@components/Field';
import { PickerField } from '@components/PickerField';
import { toLocalDate } from '@domain/calendar';
import type { LocalDate } from '@domain/records';
import { useRuntime } from '@hooks/useRuntime';
import { useTheme } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';
import type { DatePickerProps } from '@services/types';
import { formatDateTime, formatDay, formatTime } from '@utils/formatDate';

type DateFieldProps = FieldProps &
  Pick<
    DatePickerProps,
    'value' | 'minimumDate' | 'maximumDate' | 'onChange'
  > & {
    mode?: DatePickerProps['mode'];
  };

const formatValue = (
  value: Date,
  mode: DatePickerProps['mode'],
  today: LocalDate,
): string => {
  const timestamp = value.getTime();
  return {
    date: formatDay(toLocalDate(timestamp), today),
    time: formatTime(timestamp),
    datetime: formatDateTime(timestamp, today),
  }[mode];
};

/** Calls `onChange` on Done; closing the sheet discards the choice. */
export const DateField = ({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement => {
  const { DatePicker } = useRuntime().services;
  const colorScheme = useTheme().mode;
  const today = useToday();
  const [draft, setDraft] = useState<Date | null>(null);
  const pickerValue = draft ?? value;

  const applyDraft = (): void => {
    setDraft(null);
    onChange(pickerValue);
  };

  return (
    <>
      <PickerField
        valueText={formatValue(value, mode, today)}
        icon={mode === 'time' ? Clock : Calendar}
        onPress={() => setDraft(value)}
        {...fieldProps}
      />
      <BottomSheet
        isVisible={draft !== null}
        title={fieldProps.label}
        footer={<Button label="Done" onPress={applyDraft} />}
        onClose={() => setDraft(null)}
      >
        <View style={styles.picker}>
          <DatePicker
            accessibilityLabel={fieldProps.label}
            mode={mode}
            colorScheme={colorScheme}
            value={pickerValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            // A wheel that settles after the sheet closes must not reopen it.
            onChange={date => setDraft(current => current && date)}
          />
        </View>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
