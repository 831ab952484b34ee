import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useAnnounce } from '@hooks/useAnnounce';
import { useThemedStyles } from '@hooks/useTheme';

type StepHeadingProps = {
  title: string;
  message: string;
  /**
   * A `screen` step has its own route and a larger title. An `inline` step
   * replaces another without navigation, so its title is announced.
   */
  variant?: 'inline' | 'screen';
};

export const StepHeading = ({
  title,
  message,
  variant = 'inline',
}: StepHeadingProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const isInline = variant === 'inline';
  useAnnounce(isInline ? title : null);

  return (
    <View style={styles[variant]}>
      <Typography role="heading" variant={isInline ? 'heading' : 'title'}>
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    inline: { gap: spacing.xs, paddingVertical: spacing.xs },
    screen: { gap: spacing.md, paddingVertical: spacing.lg },
  });
