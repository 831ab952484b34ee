import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '@/types/navigation';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { Typography } from '@components/Typography';
import type { ImportPlan } from '@domain/csv/import/planImport';
import { useAnnounce } from '@hooks/useAnnounce';
import { formatCount } from '@utils/formatNumber';

import { describeRecords } from './describeRecords';

type DoneStepProps = {
  plan: ImportPlan;
  onPickFile: () => void;
  onBack: () => void;
};

export const DoneStep = ({
  plan,
  onPickFile,
  onBack,
}: DoneStepProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const message = `Added ${describeRecords(plan.records)}.`;
  useAnnounce(message);

  return (
    <Screen
      backIcon="close"
      onBack={onBack}
      footer={
        <>
          <Button
            label="See your reeds"
            onPress={() => navigation.popTo('Tabs', { screen: 'Reeds' })}
          />
          <Button
            variant="text"
            label="Import another file"
            onPress={onPickFile}
          />
        </>
      }
    >
      <EmptyState title="It’s in your journal" message={message}>
        {plan.invalidRows.length > 0 && (
          <Typography variant="caption" color="danger" align="center">
            {`Left out ${formatCount(plan.invalidRows.length, 'row')} that couldn’t be read.`}
          </Typography>
        )}
      </EmptyState>
    </Screen>
  );
};
