import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { ListRow, type ListRowProps } from '@components/ListRow';
import type { ToggleProps } from '@components/option';
import { useThemedStyles } from '@hooks/useTheme';

type CheckboxRowProps = ToggleProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'badge'>;

export const CheckboxRow = ({
  value,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <ListRow
      role="checkbox"
      isChecked={value}
      value={
        <View style={[styles.box, value && styles.checked]}>
          {value && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
      }
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    box: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 6,
      borderWidth: 2,
      borderColor: colors.textSecondary,
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
