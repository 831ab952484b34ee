import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import Columns3 from 'lucide-react-native/icons/columns-3';
import Share from 'lucide-react-native/icons/share';
import Slice from 'lucide-react-native/icons/slice';
import Timer from 'lucide-react-native/icons/timer';

import { Icon } from '@components/Icon';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { QueryContent } from '@components/QueryContent';
import { SectionHeader } from '@components/SectionHeader';
import { countSheetRows } from '@database/spreadsheets';
import { SHEET_KINDS, type SheetKind } from '@domain/csv/columns';
import { useAction } from '@hooks/useAction';
import { useLiveQuery } from '@hooks/useLiveQuery';
import { useRuntime } from '@hooks/useRuntime';
import { useTheme } from '@hooks/useTheme';
import { exportSheet } from '@services/spreadsheets';

import { formatRecordCount, SHEET_LABELS } from './describeRecords';

const SHEET_TABLES = [...SHEET_KINDS];
const SHEET_ICONS = { reeds: Columns3, sessions: Timer, adjustments: Slice };

export const ExportSection = (): ReactElement => {
  const { database, services } = useRuntime();
  const { colors } = useTheme();
  const rowCounts = useLiveQuery(SHEET_TABLES, countSheetRows);
  const [lastKind, setLastKind] = useState<SheetKind | null>(null);

  const shareSheet = useAction(async (kind: SheetKind) => {
    setLastKind(kind);
    await services.sharing.shareText(await exportSheet(database, kind));
  }, 'Couldn’t export that. Please try again.');

  const renderRow = (kind: SheetKind, rowCount: number): ReactElement => {
    const heading = { icon: SHEET_ICONS[kind], title: SHEET_LABELS[kind] };
    if (rowCount === 0) {
      return <ListRow key={kind} {...heading} subtitle="None yet" />;
    }
    const countText = formatRecordCount(kind, rowCount);
    return (
      <ListRow
        key={kind}
        {...heading}
        subtitle={countText}
        accessibilityLabel={`Export ${countText}`}
        value={
          shareSheet.isRunning && kind === lastKind ? (
            <ActivityIndicator aria-label="Exporting" color={colors.accent} />
          ) : (
            <Icon icon={Share} color="accent" />
          )
        }
        onPress={() => shareSheet.run(kind)}
      />
    );
  };

  return (
    <>
      <SectionHeader title="Export" detail="For Excel, Numbers or Sheets" />
      <QueryContent query={rowCounts}>
        {counts => (
          <ListGroup>
            {counts.reeds > 0 ? (
              SHEET_KINDS.map(kind => renderRow(kind, counts[kind]))
            ) : (
              <ListRow
                icon={Share}
                title="Nothing to export yet"
                subtitle="Add a reed, or import your history."
              />
            )}
          </ListGroup>
        )}
      </QueryContent>
    </>
  );
};
