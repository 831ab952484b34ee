import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { Theme } from '@/theme/theme';
import { Badge } from '@components/Badge';
import { FormTextField } from '@components/FormTextField';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { Stepper } from '@components/Stepper';
import { Typography } from '@components/Typography';
import {
  buildBatchLabels,
  MAX_BATCH_SIZE,
  MIN_BATCH_SIZE,
} from '@domain/reedBatch';
import type { ReedFormValues } from '@domain/reedForm';
import { useThemedStyles } from '@hooks/useTheme';

/** The preview shows this many labels, and then the last one. */
const LEADING_LABEL_COUNT = 2;

type BatchFieldsProps = { existingLabels: string[] };

export const BatchFields = ({
  existingLabels,
}: BatchFieldsProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { control } = useFormContext<ReedFormValues>();
  const batchName = useWatch({ control, name: 'batchName' });
  const { field: batchSize } = useController({ control, name: 'batchSize' });
  const labels = buildBatchLabels(batchName, batchSize.value, existingLabels);
  const lastLabel = labels[labels.length - 1];

  return (
    <>
      <FormTextField
        control={control}
        name="batchName"
        label="Box name"
        placeholder="Box B"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ListGroup>
        <ListRow
          title="Reeds"
          trailing={
            <Stepper
              label="number of reeds"
              value={batchSize.value}
              min={MIN_BATCH_SIZE}
              max={MAX_BATCH_SIZE}
              onChange={batchSize.onChange}
            />
          }
        />
        <View
          accessible
          role="group"
          aria-label={`Labels from ${labels[0]} to ${lastLabel}`}
          style={styles.preview}
        >
          {labels
            .slice(0, -1)
            .slice(0, LEADING_LABEL_COUNT)
            .map(label => (
              <Badge key={label} label={label} />
            ))}
          {labels.length > LEADING_LABEL_COUNT + 1 && (
            <Typography variant="caption" color="textSecondary">
              …
            </Typography>
          )}
          <Badge label={lastLabel} />
        </View>
      </ListGroup>
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    preview: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
