import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

export const Divider = (): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.line} />;
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ line: { height: 1, backgroundColor: colors.border } });
