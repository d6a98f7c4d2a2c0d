import * as fc from 'fast-check';
import { sortAndLinkContractions } from '@/domain/contractions';
import type { Contraction } from '@/domain/model';
import { MINUTE_MS } from '@/domain/time';
import { createLocalizer } from '@/i18n/localizer';
import { NOW } from '../../test/constants';
import { CHART_HEIGHT, getChartGeometry } from './chartGeometry';
import { describeChart, getTimeTicks } from './chartText';

const WIDTH = 276;
const TICK_DISTANCE = 66;
const localizer = createLocalizer('en', true);

function createLog(offsetsMin: number[], changes: Partial<Contraction> = {}, originAt = NOW) {
  return sortAndLinkContractions(
    offsetsMin.map((offsetMin) => ({
      id: String(offsetMin),
      labourId: 'labour',
      startAt: originAt + offsetMin * MINUTE_MS,
      endAt: originAt + (offsetMin + 1) * MINUTE_MS,
      durationSec: 60,
      intervalSec: null,
      intensity: null,
      source: 'phone',
      isDurationUnreliable: false,
      ...changes,
    })),
  );
}

function getPoints(path: string) {
  return [...path.matchAll(/([ML])(\S+) ([^A-Za-z]+)/g)].map(([, command, x, y]) => ({
    command,
    x: Number(x),
    y: Number(y),
  }));
}

function getTickLabels(contractions: Contraction[]) {
  const { timeScale } = getChartGeometry(contractions, WIDTH);
  return getTimeTicks(localizer, timeScale, TICK_DISTANCE).map(({ label }) => label);
}

describe('getChartGeometry', () => {
  test('positions are proportional to time', () => {
    const { durationBars } = getChartGeometry(createLog([0, 10, 40]), WIDTH);
    expect(getPoints(durationBars).map(({ x }) => x)).toEqual([8, 73, 268]);
  });

  test('a single contraction is centred', () => {
    const { durationBars, intervalLine } = getChartGeometry(createLog([0]), WIDTH);
    expect(getPoints(durationBars)).toMatchObject([{ x: WIDTH / 2 }]);
    expect(intervalLine).toBe('');
  });

  test('a break in timing interrupts the line and does not stretch the axis', () => {
    const geometry = getChartGeometry(createLog([0, 5, 10, 130, 135, 140]), WIDTH);
    const commands = getPoints(geometry.intervalLine).map(({ command }) => command);
    expect(commands).toEqual(['M', 'L', 'M', 'L']);
    expect(geometry.maxIntervalSec).toBe(600);
  });

  test('a flagged contraction is a dot instead of a bar', () => {
    const geometry = getChartGeometry(createLog([0], { isDurationUnreliable: true }), WIDTH);
    expect(geometry.durationBars).toBe('');
    expect(getPoints(geometry.flaggedDots)).toHaveLength(1);
  });

  test('5,000 contractions give under 100 points a path', () => {
    const log = createLog(Array.from({ length: 5000 }, (_, index) => index * 4));
    const { durationBars, intervalLine } = getChartGeometry(log, WIDTH);
    expect(getPoints(durationBars).length).toBeLessThan(100);
    expect(getPoints(intervalLine).length).toBeLessThan(100);
  });

  test('every point of any log lies inside the plot', () => {
    const offsetsArbitrary = fc.uniqueArray(fc.oneof(fc.nat(200), fc.nat(100_000)), {
      minLength: 1,
    });
    fc.assert(
      fc.property(offsetsArbitrary, (offsetsMin) => {
        const { durationBars, intervalLine } = getChartGeometry(createLog(offsetsMin), WIDTH);
        const isInside = ({ x, y }: { x: number; y: number }) =>
          x >= 0 && x <= WIDTH && y >= 0 && y <= CHART_HEIGHT;
        expect(getPoints(durationBars + intervalLine).every(isInside)).toBe(true);
      }),
    );
  });
});

describe('getTimeTicks', () => {
  test('marks round clock times', () => {
    expect(getTickLabels(createLog([-10, 140]))).toEqual(['03:00', '04:00', '05:00']);
  });

  test('marks midnight with the date on a long axis', () => {
    expect(getTickLabels(createLog([-20 * 60, 10 * 60]))).toEqual([
      '08:00',
      '16:00',
      '16 Jan',
      '08:00',
    ]);
  });

  test('marks no time twice when summer time begins', () => {
    const originAt = Date.parse('2027-03-28T01:00:00+01:00');
    const log = createLog([0, 180], {}, originAt);
    expect(getTickLabels(log)).toEqual(['01:00', '03:00', '04:00', '05:00']);
  });
});

describe('describeChart', () => {
  test('states the period and both trends', () => {
    expect(describeChart(localizer, createLog([0, 10, 20, 24, 28]), NOW)).toBe(
      'Chart of 5 contractions, from 03:00 to 03:28. Time apart: 10 minutes at first, 4 minutes at the end. Length: 1 minute at first, 1 minute at the end.',
    );
  });

  test('states no trend for one contraction', () => {
    expect(describeChart(localizer, createLog([0]), NOW)).toBe(
      'Chart of 1 contraction, from 03:00 to 03:00.',
    );
  });
});
