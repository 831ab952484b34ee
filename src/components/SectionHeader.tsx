import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { ScreenListContext } from '@components/screenContexts';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type SectionHeaderProps = {
  title: string;
  /** A count or a short summary, at the end of the line. */
  detail?: string | number;
};

export const SectionHeader = ({
  title,
  detail,
}: SectionHeaderProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const isListItem = useContext(ScreenListContext);

  return (
    <View style={[styles.header, isListItem ? styles.listItem : styles.block]}>
      <Typography
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.text}
      >
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </Typography>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      paddingHorizontal: spacing.xs,
    },
    // Both give the same spacing: a screen adds a gap, and a list does not.
    block: { marginTop: spacing.sm, marginBottom: -spacing.xs },
    listItem: { paddingTop: spacing.screen, paddingBottom: spacing.sm },
    text: { flexShrink: 1 },
  });
