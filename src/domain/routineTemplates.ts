import type { RecordFields, Routine, RoutineStep } from './records';

const createDailySteps = (
  ...steps: [minutes: number, instruction: string][]
): RoutineStep[] =>
  steps.map(([minutes, instruction], index) => ({
    day: index + 1,
    minutes,
    instruction,
  }));

export const ROUTINE_TEMPLATES: RecordFields<Routine>[] = [
  {
    name: 'Five gentle days',
    steps: createDailySteps(
      [5, 'Soft long tones in the low register.'],
      [7, 'Add the middle register. Keep it slurred.'],
      [10, 'Long tones and slow scales, no louder than mezzo-forte.'],
      [15, 'Light tonguing over the full range.'],
      [20, 'Play as usual, then dry it well.'],
    ),
  },
  {
    name: 'Four short days',
    steps: createDailySteps(
      [1, 'Wet it briefly and play a few low notes.'],
      [2, 'Quiet long tones.'],
      [4, 'Slow scales up to the middle register.'],
      [5, 'A piece that you know well.'],
    ),
  },
  {
    name: 'A steady week',
    steps: createDailySteps(
      [5, 'Low long tones.'],
      [5, 'Low scales, slurred.'],
      [5, 'Add the middle register.'],
      [5, 'Add light tonguing.'],
      [5, 'Add the high register.'],
      [5, 'Try loud and soft.'],
      [5, 'Play as usual.'],
    ),
  },
];
