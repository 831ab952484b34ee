import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type CardTextProps = { title: string; text: string; maxLineCount?: number };

export const CardText = ({
  title,
  text,
  maxLineCount,
}: CardTextProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible style={styles.content}>
      <Typography variant="overline" color="textSecondary">
        {title}
      </Typography>
      <Typography numberOfLines={maxLineCount}>{text}</Typography>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ content: { gap: spacing.sm, padding: spacing.lg } });
