import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { Notice } from '@components/Notice';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { SegmentedControl } from '@components/SegmentedControl';
import { StepHeading } from '@components/StepHeading';
import { SHEET_KINDS } from '@domain/csv/columns';
import {
  listMissingColumns,
  matchColumns,
  type ColumnMatch,
} from '@domain/csv/matchColumns';
import type { Sheet } from '@domain/csv/parseSheet';
import { formatList } from '@utils/formatList';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

import { ColumnList } from './ColumnList';
import { SHEET_LABELS } from './describeRecords';

const KIND_OPTIONS = SHEET_KINDS.map(value => ({
  value,
  label: SHEET_LABELS[value],
}));

type MatchStepProps = {
  fileName: string;
  sheet: Sheet;
  match: ColumnMatch;
  onChange: (match: ColumnMatch) => void;
  onContinue: () => void;
  onBack: () => void;
};

export const MatchStep = ({
  fileName,
  sheet,
  match,
  onChange,
  onContinue,
  onBack,
}: MatchStepProps): ReactElement => {
  const missingHeaders = listMissingColumns(match).map(({ header }) => header);
  const isIncomplete = missingHeaders.length > 0;

  return (
    <Screen
      title="Import"
      onBack={onBack}
      footer={
        <>
          {isIncomplete && (
            <Notice
              tone="danger"
              message={`Choose a column for ${formatList(missingHeaders)}.`}
            />
          )}
          <Button
            label="Continue"
            isDisabled={isIncomplete}
            onPress={onContinue}
          />
        </>
      }
    >
      <StepHeading
        title="What’s in this sheet?"
        message={joinDetails(fileName, formatCount(sheet.rows.length, 'row'))}
      />
      <SegmentedControl
        label="Kind of sheet"
        options={KIND_OPTIONS}
        value={match.kind}
        onChange={kind => onChange(matchColumns(sheet.headers, kind))}
      />
      <SectionHeader title="Your columns" detail="Import as" />
      <ColumnList sheet={sheet} match={match} onChange={onChange} />
    </Screen>
  );
};
