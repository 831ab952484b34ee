import type { ReactElement } from 'react';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { StepHeading } from '@components/StepHeading';
import type {
  ImportAnswers,
  ImportQuestion,
} from '@domain/csv/import/resolveFormats';

import { describeQuestion } from './describeQuestion';

type QuestionStepProps = {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
  onBack: () => void;
};

export const QuestionStep = ({
  question,
  onAnswer,
  onBack,
}: QuestionStepProps): ReactElement => {
  const { choices, ...heading } = describeQuestion(question);
  return (
    <Screen title="Import" onBack={onBack}>
      <StepHeading {...heading} />
      <ListGroup>
        {choices.map(({ answer, ...text }) => (
          <ListRow
            key={text.title}
            {...text}
            hasChevron
            onPress={() => onAnswer(answer)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
};
