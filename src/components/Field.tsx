import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldError } from '@components/FieldError';
import { Typography } from '@components/Typography';

export type FieldProps = {
  label: string;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
};

/** A form control with its label and error. The control names itself. */
export const Field = ({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={[styles.field, style]}>
    <Typography variant="caption" color="textSecondary">
      {label}
    </Typography>
    {children}
    <FieldError message={error} />
    {hint && !error ? (
      <Typography variant="caption" color="textSecondary">
        {hint}
      </Typography>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ field: { gap: 6 } });
