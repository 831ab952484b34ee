import clamp from 'lodash/clamp';

import { formatClock, formatDuration } from '@utils/formatDuration';
import { joinDetails } from '@utils/joinDetails';

import { getRequiredDurationSec } from './breakIn';

export type StepPhase = 'belowRequired' | 'counted' | 'overtime';

/** Each ratio is a share of the step's target, from 0 to 1. */
export type StepMeterReading = {
  phase: StepPhase;
  caption: string;
  elapsedRatio: number;
  requiredRatio: number;
  overtimeRatio: number;
};

export const calculateStepMeter = (
  elapsedSec: number,
  targetSec: number,
): StepMeterReading => {
  const requiredSec = getRequiredDurationSec(targetSec);
  const overtimeSec = elapsedSec - targetSec;
  const buildReading = (
    phase: StepPhase,
    status: string,
  ): StepMeterReading => ({
    phase,
    caption: joinDetails(`of ${formatDuration(targetSec)}`, status),
    elapsedRatio: clamp(elapsedSec / targetSec, 0, 1),
    requiredRatio: requiredSec / targetSec,
    overtimeRatio: clamp(overtimeSec / targetSec, 0, 1),
  });

  if (overtimeSec >= 0) {
    return buildReading('overtime', `${formatClock(overtimeSec)} over`);
  }
  return elapsedSec >= requiredSec
    ? buildReading('counted', 'step counts')
    : buildReading('belowRequired', `counts at ${formatClock(requiredSec)}`);
};
