import {
  buildRotationQueue,
  countDaysSinceLastSession,
  selectCurrentRotation,
  selectNextDueReed,
  selectNextReed,
} from '@domain/rotation';

import {
  buildBreakInSession,
  buildHydratedReed,
  buildRatedSessions,
  buildRoutine,
  buildSession,
} from '../support/records';

const TODAY = '2027-01-08';
const routine = buildRoutine();

const buildDueReed = (label: string, overrides = {}) =>
  buildHydratedReed({ label, ...overrides }, { routine });

const buildDoneReed = (label: string) =>
  buildHydratedReed(
    { label },
    { routine, sessions: [buildBreakInSession(routine, { localDate: TODAY })] },
  );

const buildPlayedReed = (localDate: string, overrides = {}) =>
  buildHydratedReed(overrides, {
    sessions: [buildSession({ startedAt: Date.parse(localDate), localDate })],
  });

describe('buildRotationQueue', () => {
  it('puts a due break-in step before an active reed', () => {
    const active = buildPlayedReed('2026-12-01');
    const due = buildDueReed('Box B #1');

    expect(buildRotationQueue([active, due], TODAY)).toEqual([due, active]);
  });

  it('leaves out a breaking-in reed whose step is done today', () => {
    expect(buildRotationQueue([buildDoneReed('Box B #1')], TODAY)).toEqual([]);
  });

  it('orders active reeds from never played to most recently played', () => {
    const recent = buildPlayedReed('2027-01-07');
    const older = buildPlayedReed('2027-01-02');
    const unplayed = buildHydratedReed();

    expect(buildRotationQueue([recent, older, unplayed], TODAY)).toEqual([
      unplayed,
      older,
      recent,
    ]);
  });

  it('puts a reed with a retire hint last', () => {
    const flagged = buildHydratedReed(
      {},
      { sessions: buildRatedSessions([2, 2, 3, 2, 2]) },
    );
    const recent = buildPlayedReed(TODAY);

    expect(buildRotationQueue([flagged, recent], TODAY)).toEqual([
      recent,
      flagged,
    ]);
  });
});

describe('selectCurrentRotation', () => {
  it('keeps to the instrument that was played last', () => {
    const clarinet = buildPlayedReed('2027-01-07');
    const oboe = buildPlayedReed('2027-01-02', { instrument: 'oboe' });

    expect(selectCurrentRotation([clarinet, oboe], oboe)).toEqual([oboe]);
  });

  it('uses the most recently played reed when the last instrument has none', () => {
    const oboe = buildPlayedReed('2027-01-02', { instrument: 'oboe' });
    const clarinet = buildPlayedReed('2027-01-07');
    const bassoon = buildHydratedReed({ instrument: 'bassoon' });

    expect(selectCurrentRotation([oboe, clarinet], bassoon)).toEqual([
      clarinet,
    ]);
  });

  it('separates a reed assigned to one instrument from others of its type', () => {
    const soprano = buildPlayedReed('2027-01-07');
    const bass = buildPlayedReed('2027-01-02', { instrumentId: 'bass' });

    expect(selectCurrentRotation([soprano, bass], soprano)).toEqual([soprano]);
  });
});

describe('selectNextReed', () => {
  const queue = [buildDueReed('#1'), buildDueReed('#2')];

  it.each([
    [0, '#1'],
    [1, '#2'],
    [2, '#1'],
  ])('after %i skips selects %s', (skipCount, expected) => {
    expect(selectNextReed(queue, skipCount)?.label).toBe(expected);
  });

  it('returns null for an empty queue', () => {
    expect(selectNextReed([], 0)).toBeNull();
  });
});

describe('selectNextDueReed', () => {
  const current = buildDueReed('Box B #2');

  it('selects the following label in natural order', () => {
    const reeds = ['Box B #1', 'Box B #10', 'Box B #3'].map(label =>
      buildDueReed(label),
    );

    expect(selectNextDueReed(reeds, current, TODAY)?.label).toBe('Box B #3');
  });

  it('wraps around when every later reed is done', () => {
    const reeds = [buildDueReed('Box B #1'), buildDoneReed('Box B #3')];

    expect(selectNextDueReed(reeds, current, TODAY)?.label).toBe('Box B #1');
  });

  it('never selects the current reed', () => {
    expect(selectNextDueReed([current], current, TODAY)).toBeNull();
  });

  it('ignores reeds of another instrument', () => {
    const oboe = buildDueReed('Red thread', { instrument: 'oboe' });

    expect(selectNextDueReed([oboe], current, TODAY)).toBeNull();
  });
});

describe('countDaysSinceLastSession', () => {
  it('counts calendar days', () => {
    expect(
      countDaysSinceLastSession(buildPlayedReed('2027-01-05'), TODAY),
    ).toBe(3);
  });

  it('is not negative after a flight west', () => {
    expect(
      countDaysSinceLastSession(buildPlayedReed('2027-01-09'), TODAY),
    ).toBe(0);
  });
});
