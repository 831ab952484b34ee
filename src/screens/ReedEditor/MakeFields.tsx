import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormContext, useWatch } from 'react-hook-form';

import type { Theme } from '@/theme/theme';
import { Chip } from '@components/Chip';
import { ChipScroller } from '@components/ChipScroller';
import { FormTextField } from '@components/FormTextField';
import { INPUT_PADDING } from '@components/inputStyles';
import { Typography } from '@components/Typography';
import type { ReedRecord } from '@domain/records';
import type { ReedFormValues } from '@domain/reedForm';
import { suggestMakeValues, type MakeFieldName } from '@domain/reedSuggestions';
import { useThemedStyles } from '@hooks/useTheme';

import { FieldColumn, FieldRow } from './FieldRow';

type MakeField = { name: MakeFieldName; label: string; minWidth: number };

const FIELDS: MakeField[] = [
  { name: 'brand', label: 'Brand', minWidth: 100 },
  { name: 'cut', label: 'Cut', minWidth: 80 },
  { name: 'strength', label: 'Strength', minWidth: 72 },
];

const AVERAGE_CHARACTER_WIDTH = 9;

/** In dp, so that a long value such as `Medium soft` widens its field. */
const estimateInputWidth = (value: string): number =>
  (value.length + 1) * AVERAGE_CHARACTER_WIDTH + 2 * INPUT_PADDING;

type MakeFieldsProps = { earlierReeds: ReedRecord[] };

/** Suggests values for the field that had focus last, else the first blank one. */
export const MakeFields = ({ earlierReeds }: MakeFieldsProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { control, setValue } = useFormContext<ReedFormValues>();
  const [instrument, brand, cut, strength] = useWatch({
    control,
    name: ['instrument', 'brand', 'cut', 'strength'],
  });
  const [focusedField, setFocusedField] = useState<MakeField | null>(null);
  const draft = { instrument, brand, cut, strength };

  const getSuggestions = ({ name }: MakeField): string[] =>
    suggestMakeValues(name, draft, earlierReeds);
  const activeField =
    focusedField ??
    FIELDS.find(
      field => draft[field.name] === '' && getSuggestions(field).length > 0,
    );
  const suggestions = activeField ? getSuggestions(activeField) : [];

  const applySuggestion = ({ name }: MakeField, value: string): void => {
    setValue(name, value, { shouldDirty: true });
    setFocusedField(null);
    Keyboard.dismiss();
  };

  return (
    <View style={styles.fields}>
      <FieldRow>
        {FIELDS.map(field => (
          <FieldColumn
            key={field.name}
            minWidth={Math.max(
              field.minWidth,
              estimateInputWidth(draft[field.name]),
            )}
          >
            <FormTextField
              control={control}
              name={field.name}
              label={field.label}
              autoCorrect={false}
              onFocus={() => setFocusedField(field)}
            />
          </FieldColumn>
        ))}
      </FieldRow>
      {activeField && suggestions.length > 0 && (
        <ChipScroller key={activeField.name}>
          <Typography variant="overline" color="textSecondary">
            {activeField.label}
          </Typography>
          {suggestions.map(value => (
            <Chip
              key={value}
              label={value}
              accessibilityLabel={`Use ${activeField.name} ${value}`}
              onPress={() => applySuggestion(activeField, value)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ fields: { gap: spacing.sm } });
