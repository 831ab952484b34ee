import type { ReactElement } from 'react';

import ListChecks from 'lucide-react-native/icons/list-checks';

import { ListGroup } from '@components/ListGroup';
import { SwitchRow } from '@components/SwitchRow';
import type { SessionWithReed } from '@database/sessionContext';
import { toSessionStep, type BreakInProgress } from '@domain/breakIn';
import type { SessionStep } from '@domain/records';
import { describeNextStep, isDayAlreadyCounted } from '@domain/sessionStep';
import { useToday } from '@hooks/useToday';
import { formatCount } from '@utils/formatNumber';

import { CardText } from './CardText';

type CurrentStepCardProps = SessionWithReed & {
  progress: BreakInProgress;
  onChange: (step: SessionStep) => void;
};

export const CurrentStepCard = ({
  session,
  reed,
  progress,
  onChange,
}: CurrentStepCardProps): ReactElement => {
  const today = useToday();
  const { instruction, minutes } = progress.step;
  // False too if the reed's routine was replaced after the session started.
  const isOnRoutine = session.routineId === progress.routine.id;
  const stepText = isDayAlreadyCounted(session, reed)
    ? {
        title: 'Today’s step is done',
        text: `Only one step counts each day.\n${describeNextStep(progress, today)}.`,
      }
    : {
        title: 'Today’s step',
        text: instruction || `Play for ${formatCount(minutes, 'minute')}.`,
      };

  return (
    <ListGroup>
      {isOnRoutine && <CardText {...stepText} />}
      <SwitchRow
        icon={ListChecks}
        title="Break-in session"
        value={isOnRoutine}
        onChange={isOn => onChange(toSessionStep(isOn ? progress : null))}
      />
    </ListGroup>
  );
};
