import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { formatDuration } from '@utils/formatDuration';
import { formatCount } from '@utils/formatNumber';

import {
  MAX_INSTRUCTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_STEP_COUNT,
  MAX_STEP_DAY,
  MAX_STEP_MINUTES,
} from './limits';
import type { RoutineStep } from './records';
import type { Reed } from './reed';
import { createIntegerSchema, createTextSchema } from './text';

export const stepFormSchema = z.object({
  day: createIntegerSchema(1, MAX_STEP_DAY),
  minutes: createIntegerSchema(1, MAX_STEP_MINUTES),
  instruction: createTextSchema(MAX_INSTRUCTION_LENGTH),
});

export const routineFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Give the routine a name.'),
  steps: z
    .array(z.custom<RoutineStep>())
    .min(1, 'Add at least one step.')
    .max(MAX_STEP_COUNT, `A routine can have up to ${MAX_STEP_COUNT} steps.`),
});

/** Suggests the step after `steps`: the next day, for as long as the last. */
export const suggestNextStep = (steps: RoutineStep[]): RoutineStep => {
  const lastStep = steps.at(-1);
  return {
    day: Math.min((lastStep?.day ?? 0) + 1, MAX_STEP_DAY),
    minutes: lastStep?.minutes ?? 5,
    instruction: '',
  };
};

/**
 * Replaces the step at `index`, or appends when `index` is `steps.length`.
 * The result is sorted by day, so day numbers never decrease.
 */
export const setStep = (
  steps: RoutineStep[],
  index: number,
  step: RoutineStep,
): RoutineStep[] =>
  [...steps.slice(0, index), step, ...steps.slice(index + 1)].sort(
    (first, second) => first.day - second.day,
  );

/** Swaps two steps. Day numbers keep their positions, so they stay in order. */
export const swapSteps = (
  steps: RoutineStep[],
  firstIndex: number,
  secondIndex: number,
): RoutineStep[] => {
  const swappedSteps = [...steps];
  swappedSteps[firstIndex] = {
    ...steps[secondIndex],
    day: steps[firstIndex].day,
  };
  swappedSteps[secondIndex] = {
    ...steps[firstIndex],
    day: steps[secondIndex].day,
  };
  return swappedSteps;
};

/** Counts the reeds that are now breaking in on the routine. */
export const countRoutineReeds = (routineId: string, reeds: Reed[]): number =>
  reeds.filter(reed => reed.breakIn?.routine.id === routineId).length;

export const formatRoutineUsage = (reedCount: number): string =>
  `In use by ${formatCount(reedCount, 'reed')}.`;

/** `57 min over 5 days`. `steps` must not be empty. */
export const formatRoutineLength = (steps: RoutineStep[]): string => {
  const duration = formatDuration(sumBy(steps, 'minutes') * 60);
  return `${duration} over ${formatCount(steps[steps.length - 1].day, 'day')}`;
};
