import { getBreathingSpan, getBreathLevel } from './breathing';
import { HOUR_MS } from './time';

describe('getBreathingSpan', () => {
  it.each([
    ['fourTwoSix', 0, 'inhale', 0, 4000],
    ['fourTwoSix', 3999, 'inhale', 0, 4000],
    ['fourTwoSix', 4000, 'hold', 4000, 6000],
    ['fourTwoSix', 6000, 'exhale', 6000, 12_000],
    ['fourTwoSix', 12_000, 'inhale', 12_000, 16_000],
    ['fourTwoSix', HOUR_MS + 5000, 'hold', HOUR_MS + 4000, HOUR_MS + 6000],
    ['fourFour', 4000, 'exhale', 4000, 8000],
    ['fourFour', 8000, 'inhale', 8000, 12_000],
  ] as const)('%s at %i ms is %s', (pattern, now, phase, startAt, endAt) => {
    expect(getBreathingSpan(pattern, 0, now)).toEqual({ phase, startAt, endAt });
  });

  it('returns a span that contains now when the clock was set back', () => {
    expect(getBreathingSpan('fourFour', 0, -1000)).toMatchObject({ startAt: -4000, endAt: 0 });
  });
});

describe('getBreathLevel', () => {
  it.each([
    [0, 0],
    [1000, 0.25],
    [5000, 1],
    [9000, 0.5],
  ])('at %i ms of 4-2-6 is %d', (now, expectedLevel) => {
    expect(getBreathLevel(getBreathingSpan('fourTwoSix', 0, now), now)).toBe(expectedLevel);
  });
});
