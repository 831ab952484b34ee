import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ProgressBar } from '@components/ProgressBar';
import { Screen } from '@components/Screen';
import { Typography } from '@components/Typography';
import { useTheme, useThemedStyles } from '@hooks/useTheme';
import { formatCount, formatInteger } from '@utils/formatNumber';

type ProgressStepProps = {
  fileName: string;
  /** Unknown while the file is being opened. */
  rowCount?: number;
  /** From 0 to 1. */
  progress?: number;
  onCancel: () => void;
};

export const ProgressStep = ({
  fileName,
  rowCount,
  progress = 0,
  onCancel,
}: ProgressStepProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Screen
      title="Import"
      onBack={onCancel}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <EmptyState
        icon={FileSpreadsheet}
        title="Reading your sheet"
        message={fileName}
      >
        <View style={styles.progress}>
          {rowCount === undefined ? (
            <ActivityIndicator
              aria-label="Opening the file"
              color={colors.accent}
            />
          ) : (
            <>
              <ProgressBar label="Rows read" progress={progress} />
              <Typography
                variant="caption"
                color="textSecondary"
                align="center"
              >
                {`${formatInteger(progress * rowCount)} of ${formatCount(rowCount, 'row')}`}
              </Typography>
            </>
          )}
        </View>
      </EmptyState>
    </Screen>
  );
};

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    progress: {
      alignSelf: 'stretch',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
    },
  });
