import { useState, type ReactElement } from 'react';

import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@components/Button';
import { FieldError } from '@components/FieldError';
import { ListGroup } from '@components/ListGroup';
import { SectionHeader } from '@components/SectionHeader';
import { Typography } from '@components/Typography';
import { MAX_STEP_COUNT } from '@domain/limits';
import type { RoutineStep } from '@domain/records';
import {
  formatRoutineLength,
  setStep,
  suggestNextStep,
  swapSteps,
} from '@domain/routine';

import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

type StepListFieldProps = {
  steps: RoutineStep[];
  error: string | undefined;
  onChange: (steps: RoutineStep[]) => void;
};

export const StepListField = ({
  steps,
  error,
  onChange,
}: StepListFieldProps): ReactElement => {
  // An index of `steps.length` is a new step.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const sheetIndex = editedIndex ?? steps.length;
  const hasSteps = steps.length > 0;

  return (
    <>
      <SectionHeader
        title="Steps"
        detail={hasSteps ? formatRoutineLength(steps) : undefined}
      />
      {hasSteps ? (
        <ListGroup>
          {steps.map((step, index) => (
            <StepRow
              key={index}
              step={step}
              index={index}
              stepCount={steps.length}
              onEdit={() => setEditedIndex(index)}
              onMove={newIndex => onChange(swapSteps(steps, index, newIndex))}
              onRemove={() =>
                onChange(
                  steps.filter((_step, otherIndex) => otherIndex !== index),
                )
              }
            />
          ))}
        </ListGroup>
      ) : (
        <Typography color="textSecondary">
          Each step is one short session. Only one step counts each day.
        </Typography>
      )}
      <FieldError message={error} />
      {steps.length < MAX_STEP_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add step"
          onPress={() => setEditedIndex(steps.length)}
        />
      ) : (
        <Typography variant="caption" color="textSecondary" align="center">
          A routine can have up to {MAX_STEP_COUNT} steps.
        </Typography>
      )}
      <StepSheet
        isVisible={editedIndex !== null}
        title={`Step ${sheetIndex + 1}`}
        step={steps[sheetIndex] ?? suggestNextStep(steps)}
        onSubmit={step => onChange(setStep(steps, sheetIndex, step))}
        onClose={() => setEditedIndex(null)}
      />
    </>
  );
};
