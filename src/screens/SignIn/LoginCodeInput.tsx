import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import range from 'lodash/range';

import type { Theme } from '@/theme/theme';
import { createInputStyles } from '@components/inputStyles';
import { Typography } from '@components/Typography';
import { editLoginCode, LOGIN_CODE_LENGTH } from '@domain/signIn';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

type LoginCodeInputProps = {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
};

/** One text field over a box for each digit, so that paste and autofill work. */
export const LoginCodeInput = ({
  code,
  isInvalid,
  onChange,
}: LoginCodeInputProps): ReactElement => {
  const { mode } = useTheme();
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.digits}>
        {range(LOGIN_CODE_LENGTH).map(index => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.digit,
              isFocused && index === code.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Typography variant="metric">{code[index]}</Typography>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={mode}
        onChangeText={text => onChange(editLoginCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    digits: { flexDirection: 'row', gap: spacing.sm },
    digit: { flex: 1, height: 64, justifyContent: 'center' },
    // iOS ignores touches on a view with an opacity below 0.01. The tiny font
    // makes every tap place the caret after the last digit.
    input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
  });
