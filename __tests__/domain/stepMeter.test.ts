import { calculateStepMeter } from '@domain/stepMeter';

describe('calculateStepMeter', () => {
  it.each([
    [239, 'belowRequired', 'of 5 min · counts at 4:00'],
    [240, 'counted', 'of 5 min · step counts'],
    [299, 'counted', 'of 5 min · step counts'],
    [342, 'overtime', 'of 5 min · 0:42 over'],
  ])('reads %i s of a five-minute step as %s', (elapsedSec, phase, caption) => {
    expect(calculateStepMeter(elapsedSec, 300)).toMatchObject({
      phase,
      caption,
    });
  });

  it('marks 80% of the target', () => {
    expect(calculateStepMeter(0, 600).requiredRatio).toBe(0.8);
  });

  it('stays full however long the overtime is', () => {
    expect(calculateStepMeter(7200, 300)).toMatchObject({
      elapsedRatio: 1,
      overtimeRatio: 1,
    });
  });
});
