import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { StepMeterReading } from '@domain/stepMeter';

export type MeterProps = {
  reading: StepMeterReading;
  /** The timer and its captions. */
  children: ReactNode;
};

export const getMeterAccessibilityProps = (
  label: string,
  { elapsedRatio }: StepMeterReading,
): ViewProps => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.floor(elapsedRatio * 100),
});
