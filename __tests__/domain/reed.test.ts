import {
  buildHydratedReed,
  buildRatedSessions,
  buildRoutine,
  buildSession,
} from '../support/records';

const routine = buildRoutine();

describe('buildReed', () => {
  it('starts a reed with a routine as breaking in', () => {
    expect(buildHydratedReed({}, { routine })).toMatchObject({
      status: 'breaking_in',
      breakInDay: 1,
      breakInStep: 1,
    });
  });

  it('starts a reed without a routine as active', () => {
    expect(buildHydratedReed().status).toBe('active');
  });

  it('treats a skipped break-in as active', () => {
    const reed = buildHydratedReed({ isBreakInSkipped: true }, { routine });

    expect(reed.status).toBe('active');
  });

  it('treats a reed retired during break-in as retired', () => {
    const reed = buildHydratedReed({ retiredOn: '2027-01-04' }, { routine });

    expect(reed).toMatchObject({ status: 'retired', breakIn: null });
  });

  it('gives a retired reed no retire hint', () => {
    const sessions = buildRatedSessions([1, 1, 1, 1, 1]);

    const reed = buildHydratedReed({ retiredOn: '2027-01-04' }, { sessions });

    expect(reed.retireHint).toBeNull();
  });

  it('averages only rated sessions', () => {
    const sessions = buildRatedSessions([5, null, 4]);

    expect(buildHydratedReed({}, { sessions }).averageRating).toBe(4.5);
  });

  it('counts unrated sessions and their time', () => {
    const sessions = buildRatedSessions([5, null], { durationSec: 60 });

    expect(buildHydratedReed({}, { sessions })).toMatchObject({
      sessionCount: 2,
      totalDurationSec: 120,
    });
  });

  it('leaves out the running session', () => {
    const sessions = [buildSession({ endedAt: null })];

    expect(buildHydratedReed({}, { sessions }).sessionCount).toBe(0);
  });
});
