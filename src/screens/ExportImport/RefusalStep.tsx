import type { ReactElement } from 'react';

import FileX from 'lucide-react-native/icons/file-x';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import type { FileRefusedError } from '@domain/csv/errors';
import { useAnnounce } from '@hooks/useAnnounce';

import { describeRefusal } from './describeRefusal';
import { ExampleSpreadsheet } from './ExampleSpreadsheet';

type RefusalStepProps = {
  /** Null when the file could not be read at all. */
  refusal: FileRefusedError | null;
  onPickFile: () => void;
  onBack: () => void;
};

export const RefusalStep = ({
  refusal,
  onPickFile,
  onBack,
}: RefusalStepProps): ReactElement => {
  const { title, message } = describeRefusal(refusal);
  useAnnounce(title);
  return (
    <Screen
      title="Import"
      onBack={onBack}
      footer={<Button label="Choose another file" onPress={onPickFile} />}
    >
      <EmptyState icon={FileX} title={title} message={message}>
        {refusal?.reason === 'noHeader' && <ExampleSpreadsheet />}
      </EmptyState>
    </Screen>
  );
};
