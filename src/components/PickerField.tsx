import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { Theme } from '@/theme/theme';
import { Field, type FieldProps } from '@components/Field';
import { Icon } from '@components/Icon';
import { INPUT_PADDING, createInputStyles } from '@components/inputStyles';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type PickerFieldProps = FieldProps & {
  valueText: string;
  isPlaceholder?: boolean;
  icon: LucideIcon;
  onPress: () => void;
};

/** A field whose value is chosen elsewhere, usually in a sheet. */
export const PickerField = ({
  valueText,
  isPlaceholder = false,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);

  return (
    <Field {...fieldProps}>
      <PressableOpacity
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        style={[
          inputStyles.box,
          styles.box,
          Boolean(fieldProps.error) && inputStyles.invalid,
        ]}
      >
        <Typography
          variant="bodyLarge"
          color={isPlaceholder ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {valueText}
        </Typography>
        <Icon icon={icon} color="textSecondary" />
      </PressableOpacity>
    </Field>
  );
};

const createStyles = ({ sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    box: {
      gap: spacing.sm,
      paddingHorizontal: INPUT_PADDING,
      paddingVertical: (sizes.field - typography.bodyLarge.lineHeight) / 2,
    },
    value: { flex: 1 },
  });
