import { planReminders, toReminderTime } from '@domain/reminders';

import {
  buildBreakInSession,
  buildHydratedReed,
  buildRoutine,
} from '../support/records';

const NOW = Date.parse('2027-01-08T10:00Z');
const routine = buildRoutine({
  steps: [1, 4].map(day => ({ day, minutes: 5, instruction: '' })),
});
const dueReed = buildHydratedReed({ label: 'Box B #1' }, { routine });
const restingReed = buildHydratedReed(
  { label: 'Box B #2' },
  { routine, sessions: [buildBreakInSession(routine, { startedAt: NOW })] },
);

describe('planReminders', () => {
  it('plans nothing without a breaking-in reed', () => {
    expect(planReminders([buildHydratedReed()], '18:00', NOW)).toEqual([]);
  });

  it('starts today for a due reed', () => {
    expect(planReminders([dueReed], '18:00', NOW)[0]).toEqual({
      triggerAt: Date.parse('2027-01-08T18:00Z'),
      message: 'Box B #1 is due today.',
    });
  });

  it('starts tomorrow once the time has passed', () => {
    expect(planReminders([dueReed], '09:00', NOW)[0].triggerAt).toBe(
      Date.parse('2027-01-09T09:00Z'),
    );
  });

  it('skips rest days', () => {
    expect(planReminders([restingReed], '18:00', NOW)[0].triggerAt).toBe(
      Date.parse('2027-01-11T18:00Z'),
    );
  });

  it('covers two weeks without the app being opened', () => {
    expect(planReminders([restingReed], '18:00', NOW)).toHaveLength(14);
  });

  it('counts a reed from the day that it becomes due', () => {
    const reminders = planReminders([dueReed, restingReed], '18:00', NOW);

    expect(reminders.slice(2, 4).map(({ message }) => message)).toEqual([
      'Box B #1 is due today.',
      'Box B #1 and 1 other reed are due today.',
    ]);
  });

  it('keeps the time of day across a daylight-saving change', () => {
    setTimeZone('America/New_York');
    const now = Date.parse('2027-03-12T10:00');

    const times = planReminders([dueReed], '18:00', now).map(({ triggerAt }) =>
      toReminderTime(triggerAt),
    );

    expect(new Set(times)).toEqual(new Set(['18:00']));
  });
});
