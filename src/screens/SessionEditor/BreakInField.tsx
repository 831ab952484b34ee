import type { ReactElement } from 'react';

import ListChecks from 'lucide-react-native/icons/list-checks';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { ListGroup } from '@components/ListGroup';
import { SwitchRow } from '@components/SwitchRow';
import { getRequiredDurationSec } from '@domain/breakIn';
import type { SessionFormValues } from '@domain/sessionForm';
import { resolveSessionStep, type StepContext } from '@domain/sessionStep';
import { formatExactDuration } from '@utils/formatDuration';
import { joinDetails } from '@utils/joinDetails';

/** Renders nothing when the reed had no break-in step at the chosen start. */
export const BreakInField = (
  context: Omit<StepContext, 'startedAt'>,
): ReactElement | null => {
  const { control } = useFormContext<SessionFormValues>();
  const { field } = useController({ control, name: 'isBreakIn' });
  const startedAt = useWatch({ control, name: 'startedAt' });
  const { stepIndex, stepCount, targetDurationSec } = resolveSessionStep({
    ...context,
    startedAt,
  });
  if (stepIndex === null || targetDurationSec === null) {
    return null;
  }
  const requiredSec = getRequiredDurationSec(targetDurationSec);

  return (
    <ListGroup>
      <SwitchRow
        icon={ListChecks}
        title="Break-in session"
        subtitle={joinDetails(
          `Step ${stepIndex + 1} of ${stepCount}`,
          `counts from ${formatExactDuration(requiredSec)}`,
        )}
        value={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
};
