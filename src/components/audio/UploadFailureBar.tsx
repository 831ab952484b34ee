import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { Typography } from '@components/Typography';
import { useRuntime } from '@hooks/useRuntime';
import { useThemedStyles } from '@hooks/useTheme';

type UploadFailureBarProps = { recordingId: string; isQuotaExceeded: boolean };

export const UploadFailureBar = ({
  recordingId,
  isQuotaExceeded,
}: UploadFailureBarProps): ReactElement => {
  const { audio } = useRuntime();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.bar}>
      <Typography variant="caption" style={styles.message}>
        {isQuotaExceeded
          ? 'Delete older recordings to make room.'
          : 'It’s still safe on this phone.'}
      </Typography>
      <Button
        variant="dangerText"
        size="compact"
        label="Retry"
        onPress={() => audio.retryUpload(recordingId)}
      />
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      paddingHorizontal: spacing.md,
      borderRadius: radius.field,
      backgroundColor: colors.dangerSoft,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
  });
