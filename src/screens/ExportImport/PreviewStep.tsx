import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { ListGroupItem } from '@components/ListGroupItem';
import { Notice } from '@components/Notice';
import { Screen } from '@components/Screen';
import { ScreenList } from '@components/ScreenList';
import { StepHeading } from '@components/StepHeading';
import { Typography } from '@components/Typography';
import type { ImportPlan } from '@domain/csv/import/planImport';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';

import { describeRecords, formatRecordCount } from './describeRecords';
import { PreviewRow, type PlanRow } from './PreviewRow';
import { RowGroupPicker, type RowGroup } from './RowGroupPicker';

const GROUP_CAPTIONS: Record<RowGroup, { withRows: string; empty: string }> = {
  newRows: {
    withRows: 'Nothing is saved until you tap Import.',
    empty: 'This sheet has nothing new to add.',
  },
  duplicateRows: {
    withRows: 'These are in your journal already, and stay as they are.',
    empty: 'None of these rows is in your journal yet.',
  },
  invalidRows: {
    withRows:
      'These will be left out. Go back to change a column, or fix the sheet and import it again: nothing is added twice.',
    empty: 'Every row could be read.',
  },
};

const GROUPS_BY_PRIORITY: RowGroup[] = [
  'invalidRows',
  'newRows',
  'duplicateRows',
];

type PreviewStepProps = {
  plan: ImportPlan;
  isSaving: boolean;
  onImport: () => void;
  onPickFile: () => void;
  onBack: () => void;
};

export const PreviewStep = ({
  plan,
  isSaving,
  onImport,
  onPickFile,
  onBack,
}: PreviewStepProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const [group, setGroup] = useState(
    GROUPS_BY_PRIORITY.find(name => plan[name].length > 0) ?? 'newRows',
  );
  const rows: PlanRow[] = plan[group];
  const hasNewRows = plan.newRows.length > 0;
  const hasIncompleteReeds =
    plan.kind !== 'reeds' && !plan.isExport && plan.records.reeds.length > 0;

  const header = (
    <View style={styles.header}>
      <StepHeading
        title={hasNewRows ? 'Ready to import' : 'Nothing to add'}
        message={
          hasNewRows
            ? `This will add ${describeRecords(plan.records)}.`
            : 'Your journal stays as it is.'
        }
      />
      <RowGroupPicker plan={plan} value={group} onChange={setGroup} />
      {group === 'newRows' && hasIncompleteReeds && (
        <Notice message="Have a sheet of reeds too? Import that one first, so that they get their details." />
      )}
      <Typography variant="caption" color="textSecondary">
        {GROUP_CAPTIONS[group][rows.length > 0 ? 'withRows' : 'empty']}
      </Typography>
    </View>
  );

  return (
    <Screen
      title="Import"
      body="list"
      onBack={onBack}
      footer={
        hasNewRows ? (
          <Button
            label={`Import ${formatRecordCount(plan.kind, plan.newRows.length)}`}
            isBusy={isSaving}
            onPress={onImport}
          />
        ) : (
          <Button label="Choose another file" onPress={onPickFile} />
        )
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={row => String(row.lineNumber)}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            <PreviewRow row={item} today={today} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
