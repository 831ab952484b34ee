import fc from 'fast-check';

import {
  countRoutineReeds,
  formatRoutineLength,
  setStep,
  suggestNextStep,
  swapSteps,
} from '@domain/routine';
import { ROUTINE_TEMPLATES } from '@domain/routineTemplates';

import { buildHydratedReed, buildRoutine } from '../support/records';

const steps = [
  { day: 1, minutes: 5, instruction: 'Low' },
  { day: 3, minutes: 10, instruction: 'High' },
];

it('suggests the next day at the last duration', () => {
  expect(suggestNextStep(steps)).toEqual({
    day: 4,
    minutes: 10,
    instruction: '',
  });
});

it('keeps day numbers in order whichever step is set', () => {
  fc.assert(
    fc.property(
      fc.nat(steps.length),
      fc.integer({ min: 1, max: 9 }),
      (index, day) => {
        const days = setStep(steps, index, { ...steps[0], day }).map(
          step => step.day,
        );

        expect(days).toEqual([...days].sort());
      },
    ),
  );
});

it('swaps two steps without moving their day numbers', () => {
  expect(swapSteps(steps, 0, 1)).toEqual([
    { day: 1, minutes: 10, instruction: 'High' },
    { day: 3, minutes: 5, instruction: 'Low' },
  ]);
});

it('counts only the reeds that are now breaking in on a routine', () => {
  const routine = buildRoutine();
  const reeds = [
    buildHydratedReed({}, { routine }),
    buildHydratedReed({ isBreakInSkipped: true }, { routine }),
    buildHydratedReed({}, { routine: buildRoutine() }),
  ];

  expect(countRoutineReeds(routine.id, reeds)).toBe(1);
});

it('includes rest days in the length of a routine', () => {
  expect(formatRoutineLength(steps)).toBe('15 min over 3 days');
});

it('offers three templates', () => {
  const minutes = ROUTINE_TEMPLATES.map(template =>
    template.steps.map(step => step.minutes),
  );

  expect(minutes).toEqual([[5, 7, 10, 15, 20], [1, 2, 4, 5], Array(7).fill(5)]);
});
