import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useAnnounce } from '@hooks/useAnnounce';
import { useThemedStyles } from '@hooks/useTheme';

type StepHeadingProps = { title: string; message: string };

export const StepHeading = ({
  title,
  message,
}: StepHeadingProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  useAnnounce(title);
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.xs, paddingVertical: spacing.xs },
  });
