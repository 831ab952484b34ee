import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import DatePicker from 'react-native-date-picker';

import type { DatePickerProps } from '@services/types';

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export const NativeDatePicker = ({
  colorScheme,
  value,
  onChange,
  ...pickerProps
}: DatePickerProps): ReactElement => (
  <DatePicker
    {...pickerProps}
    date={value}
    onDateChange={onChange}
    style={styles.picker}
    theme={colorScheme}
  />
);
