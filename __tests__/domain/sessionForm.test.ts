import fc from 'fast-check';

import {
  createSessionSchema,
  durationFormSchema,
  toDurationText,
  toSessionFormValues,
} from '@domain/sessionForm';

import { buildSession } from '../support/records';

const NOW = Date.parse('2027-01-08T10:00Z');
const LAST_WEEK = Date.parse('2027-01-01T10:00Z');
const schema = createSessionSchema(null, () => NOW);

const parseDuration = (
  minutes: string,
  seconds: string,
  startedAt = LAST_WEEK,
) =>
  schema.safeParse({
    ...buildSession({ startedAt }),
    durationSec: { minutes, seconds },
  });

describe('a typed duration', () => {
  it('keeps every second of a stored duration', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 86_400 }), durationSec => {
        const { minutes, seconds } = toDurationText(durationSec);
        expect(parseDuration(minutes, seconds).data?.durationSec).toBe(
          durationSec,
        );
      }),
    );
  });

  it('reads a blank field as zero', () => {
    expect(parseDuration(' 25 ', '').data?.durationSec).toBe(1500);
  });

  it.each([
    ['', '', 'Enter how long you played.'],
    ['-5', '', 'Use whole numbers, such as 25.'],
    ['2.5', '', 'Use whole numbers, such as 25.'],
    ['5', '1e2', 'Use whole numbers, such as 25.'],
    ['0', '0', 'A session has to end after it starts.'],
    ['1440', '1', 'A session can last up to 24 hours.'],
  ])('refuses "%s" minutes and "%s" seconds', (minutes, seconds, message) => {
    expect(parseDuration(minutes, seconds).error?.issues).toMatchObject([
      { path: ['durationSec'], message },
    ]);
  });

  it('accepts an end at the current time', () => {
    expect(parseDuration('10', '', NOW - 600_000).success).toBe(true);
  });

  it('refuses an end in the future', () => {
    expect(parseDuration('10', '1', NOW - 600_000).error?.issues).toMatchObject(
      [{ message: 'A session can’t end in the future.' }],
    );
  });
});

it('refuses a duration corrected to zero', () => {
  const result = durationFormSchema.safeParse({
    durationSec: toDurationText(0),
  });

  expect(result.error?.issues).toMatchObject([{ path: ['durationSec'] }]);
});

describe.each([
  ['of 0 s', buildSession({ startedAt: LAST_WEEK, durationSec: 0 })],
  ['that ends in the future', buildSession({ startedAt: NOW })],
])('a stored session %s', (_description, session) => {
  const editSchema = createSessionSchema(session, () => NOW);
  const values = toSessionFormValues(session);

  it('can be rated', () => {
    expect(editSchema.safeParse({ ...values, rating: 4 }).success).toBe(true);
  });

  it('is refused once its start changes', () => {
    const startedAt = session.startedAt + 60_000;

    expect(editSchema.safeParse({ ...values, startedAt }).success).toBe(false);
  });
});
