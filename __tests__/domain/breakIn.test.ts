import fc from 'fast-check';

import {
  calculateBreakInProgress,
  formatBreakInProgress,
  getBreakInDayStatus,
  selectCountedSessions,
} from '@domain/breakIn';
import type { Session } from '@domain/records';

import { buildBreakInSession, buildRoutine } from '../support/records';

const buildSteps = (days: number[]) =>
  days.map(day => ({ day, minutes: 5, instruction: '' }));

const routine = buildRoutine({ steps: buildSteps([1, 3, 4, 5]) });

const buildSessionOn = (date: string, overrides: Partial<Session> = {}) =>
  buildBreakInSession(routine, {
    startedAt: Date.parse(`${date}T10:00Z`),
    ...overrides,
  });

const countSteps = (sessions: Session[]) =>
  selectCountedSessions(routine.id, sessions).length;

describe('selectCountedSessions', () => {
  it.each([
    [239, 0],
    [240, 1],
  ])('counts %i s on a 5-minute step as %i steps', (durationSec, expected) => {
    expect(countSteps([buildSessionOn('2027-01-04', { durationSec })])).toBe(
      expected,
    );
  });

  it.each([
    ['is still running', { endedAt: null }],
    ['is not marked as break-in', { isBreakIn: false }],
    ['belongs to another routine', { routineId: 'other-routine' }],
  ])('ignores a session that %s', (_description, overrides) => {
    expect(countSteps([buildSessionOn('2027-01-04', overrides)])).toBe(0);
  });

  it('counts a full session after a short one on the same day', () => {
    const sessions = [
      buildSessionOn('2027-01-04', { durationSec: 30 }),
      buildSessionOn('2027-01-04'),
    ];

    expect(selectCountedSessions(routine.id, sessions)).toEqual([sessions[1]]);
  });

  it('counts one step for each day with a full session, in any order', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 10, max: 20 })), days => {
        const sessions = days.map(day => buildSessionOn(`2027-01-${day}`));

        expect(countSteps(sessions)).toBe(new Set(days).size);
      }),
    );
  });
});

describe('calculateBreakInProgress', () => {
  const fourSessions = [4, 5, 6, 7].map(day =>
    buildSessionOn(`2027-01-0${day}`),
  );

  it('describes the next step with its day', () => {
    const progress = calculateBreakInProgress(
      routine,
      fourSessions.slice(0, 1),
    );

    expect(formatBreakInProgress(progress!)).toBe('Day 3 of 5, step 2 of 4');
  });

  it('ends after the last step', () => {
    expect(calculateBreakInProgress(routine, fourSessions)).toBeNull();
  });

  it('stays finished when the routine later gains a step', () => {
    const longerRoutine = { ...routine, steps: buildSteps([1, 3, 4, 5, 6]) };

    expect(calculateBreakInProgress(longerRoutine, fourSessions)).toBeNull();
  });

  it('ends when the routine is cut to the steps already done', () => {
    const shorterRoutine = { ...routine, steps: buildSteps([1, 3]) };

    expect(
      calculateBreakInProgress(shorterRoutine, fourSessions.slice(0, 2)),
    ).toBeNull();
  });
});

describe('getBreakInDayStatus', () => {
  it('is due before the first step', () => {
    const progress = calculateBreakInProgress(routine, []);

    expect(getBreakInDayStatus(progress!, '2027-01-04')).toBe('due');
  });

  it.each([
    ['2027-01-04', 'done'],
    ['2027-01-05', 'resting'],
    ['2027-01-06', 'due'],
    ['2027-01-20', 'due'],
  ])(
    'after day 1 on 4 January, with day 3 next, %s is %s',
    (today, expected) => {
      const progress = calculateBreakInProgress(routine, [
        buildSessionOn('2027-01-04'),
      ]);

      expect(getBreakInDayStatus(progress!, today)).toBe(expected);
    },
  );
});
