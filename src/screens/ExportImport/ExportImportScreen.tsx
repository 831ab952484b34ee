import { useState, type ReactElement } from 'react';

import FileInput from 'lucide-react-native/icons/file-input';

import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { Screen } from '@components/Screen';
import { useAction } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';
import type { PickedFile } from '@services/types';

import { ExportSection } from './ExportSection';
import { ImportFlow } from './ImportFlow';
import { ImportSection } from './ImportSection';

export const ExportImportScreen = ({
  navigation,
}: RootScreenProps<'ExportImport'>): ReactElement => {
  const { services } = useRuntime();
  const [file, setFile] = useState<PickedFile | null>(null);

  const pickFile = useAction(async () => {
    const pickedFile = await services.documentPicker.pickCsvFile();
    if (pickedFile) {
      setFile(pickedFile);
    }
  }, 'Couldn’t open your files. Please try again.');

  if (file) {
    return (
      <ImportFlow
        file={file}
        onPickFile={pickFile.run}
        onClose={() => setFile(null)}
      />
    );
  }
  return (
    <Screen
      title="Export and import"
      onBack={navigation.goBack}
      footer={
        <Button
          icon={FileInput}
          label="Import a spreadsheet"
          isBusy={pickFile.isRunning}
          onPress={pickFile.run}
        />
      }
    >
      <ExportSection />
      <ImportSection />
    </Screen>
  );
};
