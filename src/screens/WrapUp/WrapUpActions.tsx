import type { ReactElement } from 'react';

import Timer from 'lucide-react-native/icons/timer';

import { Button } from '@components/Button';
import type { ReedRecord } from '@domain/records';
import { selectNextDueReed } from '@domain/rotation';
import { useAppSelector } from '@hooks/useAppSelector';
import { useReedsInRotation } from '@hooks/useReedsInRotation';
import { useToday } from '@hooks/useToday';

type WrapUpActionsProps = {
  reed: ReedRecord;
  onSave: (nextReedId: string | null) => void;
};

/** Offers the next due reed of the same instrument, unless a session runs. */
export const WrapUpActions = ({
  reed,
  onSave,
}: WrapUpActionsProps): ReactElement => {
  const today = useToday();
  const reedsQuery = useReedsInRotation();
  const isRunning = useAppSelector(state => state.runningSession !== null);
  const nextReed =
    reedsQuery.status === 'ready' && !isRunning
      ? selectNextDueReed(reedsQuery.data, reed, today)
      : null;

  return (
    <>
      {nextReed && (
        <Button
          icon={Timer}
          label={`Save and start ${nextReed.label}`}
          onPress={() => onSave(nextReed.id)}
        />
      )}
      <Button
        variant={nextReed ? 'secondary' : 'primary'}
        label="Save session"
        onPress={() => onSave(null)}
      />
    </>
  );
};
