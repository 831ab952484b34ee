import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

type ListGroupItemProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** Gives consecutive items of a virtualised list the look of a `ListGroup`. */
export const ListGroupItem = ({
  isFirst,
  isLast,
  children,
}: ListGroupItemProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    item: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
