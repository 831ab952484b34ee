import { BehaviorSubject, merge } from 'rxjs';

import { planStepAlert } from '@domain/stepAlert';
import { keepScreenAwake, vibrateAtTarget } from '@services/alerts/stepAlerts';

import {
  buildBreakInSession,
  buildHydratedReed,
  buildRoutine,
} from '../support/records';
import { createTestServices } from '../support/services';
import { getRunningFields } from '../support/sessions';

const MINUTE_MS = 60_000;
const routine = buildRoutine();

/** Follows a five-minute step that has run for `elapsedSec`. */
const followStep = (elapsedSec = 0) => {
  const { haptics, system } = createTestServices();
  const session = buildBreakInSession(routine, getRunningFields(elapsedSec));
  const alerts = new BehaviorSubject(
    planStepAlert(session, buildHydratedReed({}, { routine })),
  );
  merge(
    vibrateAtTarget(haptics, alerts),
    keepScreenAwake(system, alerts),
  ).subscribe();
  return { haptics, system, stopStep: () => alerts.next(null) };
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00Z') }));
afterEach(() => jest.useRealTimers());

it('plans no alert once a step has counted that day', () => {
  const sessions = [
    buildBreakInSession(routine, {
      startedAt: Date.parse('2027-01-08T09:00Z'),
    }),
  ];
  const session = buildBreakInSession(routine, getRunningFields(0));

  expect(
    planStepAlert(session, buildHydratedReed({}, { routine, sessions })),
  ).toBeNull();
});

describe('vibrateAtTarget', () => {
  it('vibrates when the step reaches its target', () => {
    const { haptics } = followStep();

    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(haptics.triggerFeedback.mock.calls).toEqual([['targetReached']]);
  });

  it('does not vibrate for a target that passed while the app was closed', () => {
    const { haptics } = followStep(301);

    jest.runAllTimers();

    expect(haptics.triggerFeedback).not.toHaveBeenCalled();
  });

  it('does not vibrate late after the app was suspended', () => {
    const { haptics } = followStep();

    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
    jest.runAllTimers();

    expect(haptics.triggerFeedback).not.toHaveBeenCalled();
  });
});

describe('keepScreenAwake', () => {
  it('keeps the screen awake until the step stops', () => {
    const { system, stopStep } = followStep();

    stopStep();

    expect(system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('lets the screen sleep five minutes after the target', () => {
    const { system } = followStep();

    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(system.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});
