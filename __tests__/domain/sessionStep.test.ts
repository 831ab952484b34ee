import { calculateBreakInProgress } from '@domain/breakIn';
import type { Session } from '@domain/records';
import {
  describeNextStep,
  getStepOutcome,
  getStepTargetSec,
  resolveSessionStep,
} from '@domain/sessionStep';

import {
  buildBreakInSession,
  buildHydratedReed,
  buildRoutine,
  buildSession,
} from '../support/records';

const REED_ID = 'reed';
const routine = buildRoutine({
  steps: [
    { day: 1, minutes: 5, instruction: '' },
    { day: 4, minutes: 10, instruction: '' },
  ],
});

const buildStep = (start: string, overrides: Partial<Session> = {}) =>
  buildBreakInSession(routine, {
    reedId: REED_ID,
    startedAt: Date.parse(start),
    ...overrides,
  });
const buildReed = (...sessions: Session[]) =>
  buildHydratedReed({ id: REED_ID }, { routine, sessions });

const firstStep = buildStep('2027-01-04T09:00');

describe('getStepTargetSec', () => {
  const buildRunningStep = (start: string) =>
    buildStep(start, { stepIndex: 1, endedAt: null });

  it('returns the target of a step that can count', () => {
    const session = buildRunningStep('2027-01-05T09:00');

    expect(getStepTargetSec(session, buildReed(firstStep))).toBe(600);
  });

  it('returns null once a step has counted that day', () => {
    const session = buildRunningStep('2027-01-04T19:00');

    expect(getStepTargetSec(session, buildReed(firstStep))).toBeNull();
  });

  it('returns null for an ordinary session', () => {
    expect(getStepTargetSec(buildSession(), buildReed())).toBeNull();
  });
});

describe('getStepOutcome', () => {
  it('numbers a counted step', () => {
    const session = buildStep('2027-01-05T09:00', { stepIndex: 1 });

    expect(getStepOutcome(session, buildReed(firstStep, session))).toEqual({
      type: 'counted',
      stepNumber: 2,
    });
  });

  it('gives the required duration of a short step', () => {
    const session = buildStep('2027-01-04T09:00', { durationSec: 239 });

    expect(getStepOutcome(session, buildReed(session))).toEqual({
      type: 'tooShort',
      requiredDurationSec: 240,
    });
  });

  it('reports the daily limit before a short duration', () => {
    const session = buildStep('2027-01-04T19:00', { durationSec: 10 });

    expect(getStepOutcome(session, buildReed(firstStep, session))).toEqual({
      type: 'dayAlreadyCounted',
    });
  });

  it('returns null after the break-in was ended early', () => {
    const reed = { ...buildReed(firstStep), isBreakInSkipped: true };

    expect(getStepOutcome(firstStep, reed)).toBeNull();
  });
});

describe('resolveSessionStep', () => {
  const context = { reed: buildReed(firstStep), routine, storedSession: null };
  const nextDay = Date.parse('2027-01-05T09:00');

  it('follows the steps that counted before the start', () => {
    expect(
      resolveSessionStep({ ...context, startedAt: nextDay }),
    ).toMatchObject({
      stepIndex: 1,
      targetDurationSec: 600,
    });
  });

  it('ignores later steps', () => {
    const startedAt = Date.parse('2027-01-03T09:00');

    expect(resolveSessionStep({ ...context, startedAt }).stepIndex).toBe(0);
  });

  it('does not count a moved session as its own predecessor', () => {
    const step = resolveSessionStep({
      ...context,
      storedSession: firstStep,
      startedAt: nextDay,
    });

    expect(step.stepIndex).toBe(0);
  });

  it('keeps the stored target after the routine was edited', () => {
    const step = resolveSessionStep({
      ...context,
      routine: {
        ...routine,
        steps: [{ day: 1, minutes: 30, instruction: '' }],
      },
      storedSession: firstStep,
      startedAt: firstStep.startedAt,
    });

    expect(step.targetDurationSec).toBe(300);
  });

  it('offers no new step after the break-in was ended early', () => {
    const reed = { ...context.reed, isBreakInSkipped: true };

    expect(
      resolveSessionStep({ ...context, reed, startedAt: nextDay }).isBreakIn,
    ).toBe(false);
  });
});

describe('describeNextStep', () => {
  it.each([
    ['2027-01-04', 'Next: 10 minutes, in 3 days'],
    ['2027-01-06', 'Next: 10 minutes, tomorrow'],
    ['2027-01-09', 'Next: 10 minutes, today'],
  ])('on %s reads "%s"', (today, expected) => {
    const progress = calculateBreakInProgress(routine, [firstStep])!;

    expect(describeNextStep(progress, today)).toBe(expected);
  });
});
