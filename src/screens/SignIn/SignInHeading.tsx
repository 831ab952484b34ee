import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type SignInHeadingProps = { title: string; message: string };

export const SignInHeading = ({
  title,
  message,
}: SignInHeadingProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.md, paddingVertical: spacing.lg },
  });
