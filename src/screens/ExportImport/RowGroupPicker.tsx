import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import type { ImportPlan } from '@domain/csv/import/planImport';
import { useThemedStyles } from '@hooks/useTheme';
import { formatInteger } from '@utils/formatNumber';

const ROW_GROUPS = [
  { group: 'newRows', label: 'To add', color: 'text' },
  { group: 'duplicateRows', label: 'Already there', color: 'text' },
  { group: 'invalidRows', label: 'Can’t be read', color: 'danger' },
] as const;

export type RowGroup = (typeof ROW_GROUPS)[number]['group'];

type RowGroupPickerProps = {
  plan: ImportPlan;
  value: RowGroup;
  onChange: (group: RowGroup) => void;
};

/** The three row counts of `plan`, each of which opens its rows. */
export const RowGroupPicker = ({
  plan,
  value,
  onChange,
}: RowGroupPickerProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Rows to show" style={styles.group}>
      {ROW_GROUPS.map(({ group, label, color }) => {
        const rowCount = plan[group].length;
        return (
          <PressableOpacity
            key={group}
            role="radio"
            aria-label={`${label}: ${formatInteger(rowCount)}`}
            aria-checked={group === value}
            onPress={() => onChange(group)}
            style={[styles.tile, group === value && styles.selected]}
          >
            <Typography
              variant="metric"
              color={rowCount > 0 ? color : 'textSecondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatInteger(rowCount)}
            </Typography>
            <Typography
              variant="caption"
              color={group === value ? 'text' : 'textSecondary'}
              align="center"
            >
              {label}
            </Typography>
          </PressableOpacity>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', gap: spacing.sm },
    tile: {
      flex: 1,
      justifyContent: 'flex-start',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentSoft,
    },
  });
