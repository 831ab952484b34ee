import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';
import { formatCount, formatInteger } from '@utils/formatNumber';

type RetiredGroupToggleProps = {
  count: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
};

export const RetiredGroupToggle = ({
  count,
  isExpanded,
  onChange,
}: RetiredGroupToggleProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableOpacity
      aria-label={`Retired, ${formatCount(count, 'reed')}`}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Typography
        variant="overline"
        color="textSecondary"
      >{`Retired · ${formatInteger(count)}`}</Typography>
      <Icon
        icon={isExpanded ? ChevronUp : ChevronDown}
        color="textSecondary"
        size={16}
      />
    </PressableOpacity>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: spacing.xs,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.xs,
    },
  });
