import { useState } from 'react';
import type { ChangeEvent, CSSProperties, ReactElement } from 'react';

import moment from 'moment';

import type { DatePickerProps } from '@services/types';

const INPUTS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  time: { type: 'time', format: moment.HTML5_FMT.TIME },
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
};

const inputStyle: CSSProperties = {
  alignSelf: 'stretch',
  boxSizing: 'border-box',
  height: 56,
  padding: '0 16px',
  border: '1px solid color-mix(in srgb, currentColor 16%, transparent)',
  borderRadius: 12,
  background: 'transparent',
  font: '18px Inter-Medium, sans-serif',
};

/** Like the native picker, keeps the part of `value` that `mode` does not show. */
const parseInput = (
  text: string,
  mode: DatePickerProps['mode'],
  value: Date,
): moment.Moment => {
  const timestamps = {
    date: `${text}T${moment(value).format(INPUTS.time.format)}`,
    time: `${moment(value).format(INPUTS.date.format)}T${text}`,
    datetime: text,
  };
  return moment(timestamps[mode], INPUTS.datetime.format, true);
};

export const BrowserDatePicker = ({
  accessibilityLabel,
  mode,
  colorScheme,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement => {
  // A partly typed date is not a valid `value`, so it is held here.
  const [draftText, setDraftText] = useState<string | null>(null);
  const { type, format } = INPUTS[mode];

  const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    setDraftText(target.value);
    const selectedDate = parseInput(target.value, mode, value);
    if (target.validity.valid && selectedDate.isValid()) {
      onChange(selectedDate.toDate());
    }
  };

  return (
    <input
      aria-label={accessibilityLabel}
      type={type}
      value={draftText ?? moment(value).format(format)}
      min={minimumDate && moment(minimumDate).format(format)}
      max={maximumDate && moment(maximumDate).format(format)}
      onChange={handleChange}
      onBlur={() => setDraftText(null)}
      style={{ ...inputStyle, colorScheme }}
    />
  );
};
