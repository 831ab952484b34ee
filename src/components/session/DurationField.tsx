import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { FieldError } from '@components/FieldError';
import { TextField } from '@components/TextField';
import type { DurationText } from '@domain/sessionForm';
import { useThemedStyles } from '@hooks/useTheme';

const PARTS = [
  { name: 'minutes', label: 'Minutes', suffix: 'min' },
  { name: 'seconds', label: 'Seconds', suffix: 's' },
] as const;

type DurationFieldProps = {
  value: DurationText;
  error?: string;
  onChange: (value: DurationText) => void;
};

export const DurationField = ({
  value,
  error,
  onChange,
}: DurationFieldProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.field}>
      <View style={styles.parts}>
        {PARTS.map(({ name, label, suffix }) => (
          <TextField
            key={name}
            label={label}
            suffix={suffix}
            placeholder="0"
            inputMode="numeric"
            selectTextOnFocus
            isInvalid={Boolean(error)}
            value={value[name]}
            onChangeText={text => onChange({ ...value, [name]: text })}
            style={styles.part}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    parts: { flexDirection: 'row', gap: spacing.md },
    part: { flex: 1 },
  });
