import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Field, type FieldProps } from '@components/Field';
import { INPUT_PADDING, createInputStyles } from '@components/inputStyles';
import { Typography } from '@components/Typography';
import { countCodePoints } from '@domain/text';
import { useTextInputProps } from '@hooks/useTextInputProps';
import { useThemedStyles } from '@hooks/useTheme';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'value' | 'maxLength'> & {
    value: string;
    /**
     * Shows a counter, in code points. Longer text is kept for the form's
     * validation to refuse, so that a paste is never truncated.
     */
    characterLimit?: number;
    /** A unit, such as "min", at the end of a single-line field. */
    suffix?: string;
    /** Marks the field when its error is shown elsewhere. */
    isInvalid?: boolean;
    ref?: Ref<TextInput>;
  };

export const TextField = ({
  label,
  hint,
  error,
  style,
  characterLimit,
  suffix,
  isInvalid = Boolean(error),
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);
  const themedProps = useTextInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value } = inputProps;
  const characterCount = countCodePoints(value);

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          inputStyles.box,
          multiline && styles.multilineBox,
          isFocused && inputStyles.focused,
          isInvalid && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, multiline && styles.multilineInput]}
          {...themedProps}
          {...inputProps}
        />
        {suffix ? (
          <Typography color="textSecondary" style={styles.suffix}>
            {suffix}
          </Typography>
        ) : null}
        {characterLimit !== undefined && (
          <Typography
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            align="right"
            style={[styles.suffix, multiline && styles.multilineCounter]}
          >
            {`${characterCount}/${characterLimit}`}
          </Typography>
        )}
      </View>
    </Field>
  );
};

const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    suffix: { paddingRight: INPUT_PADDING },
    multilineBox: { flexWrap: 'wrap' },
    multilineInput: {
      minWidth: '100%',
      minHeight: 92,
      // Longer text scrolls, so that the field fits above the keyboard.
      maxHeight: 200,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      lineHeight: typography.bodyLarge.lineHeight,
      textAlignVertical: 'top',
    },
    multilineCounter: { width: '100%', paddingBottom: spacing.sm },
  });
