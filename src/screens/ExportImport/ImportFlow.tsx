import type { ReactElement } from 'react';

import { usePreventRemove } from '@react-navigation/native';

import type { PickedFile } from '@services/types';

import { DoneStep } from './DoneStep';
import { MatchStep } from './MatchStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { RefusalStep } from './RefusalStep';
import { useImportFlow } from './useImportFlow';

type ImportFlowProps = {
  file: PickedFile;
  onPickFile: () => void;
  onClose: () => void;
};

export const ImportFlow = ({
  file,
  onPickFile,
  onClose,
}: ImportFlowProps): ReactElement => {
  const { state, showMatch, readRows, savePlan } = useImportFlow(file);

  const goBack = (): void => {
    if (savePlan.isRunning) {
      return;
    }
    if ('source' in state && state.step !== 'matching') {
      showMatch(state.source);
    } else {
      onClose();
    }
  };

  // The system's back gesture goes back one step, as the header's button does.
  usePreventRemove(state.step !== 'done', goBack);

  switch (state.step) {
    case 'opening':
      return <ProgressStep fileName={file.fileName} onCancel={goBack} />;
    case 'refused':
      return (
        <RefusalStep
          refusal={state.refusal}
          onPickFile={onPickFile}
          onBack={goBack}
        />
      );
    case 'matching':
      return (
        <MatchStep
          {...state.source}
          fileName={file.fileName}
          onChange={match => showMatch({ ...state.source, match })}
          onContinue={() => readRows(state.source, {})}
          onBack={goBack}
        />
      );
    case 'reading':
      return (
        <ProgressStep
          fileName={file.fileName}
          rowCount={state.source.sheet.rows.length}
          progress={state.progress}
          onCancel={goBack}
        />
      );
    case 'question':
      return (
        <QuestionStep
          question={state.question}
          onAnswer={answer =>
            readRows(state.source, { ...state.answers, ...answer })
          }
          onBack={goBack}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          plan={state.plan}
          isSaving={savePlan.isRunning}
          onImport={() => savePlan.run(state.plan)}
          onPickFile={onPickFile}
          onBack={goBack}
        />
      );
    case 'done':
      return (
        <DoneStep plan={state.plan} onPickFile={onPickFile} onBack={goBack} />
      );
  }
};
