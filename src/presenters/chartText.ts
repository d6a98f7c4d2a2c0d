import { setMinutes } from 'date-fns/setMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { getReliableDurations, isCompleted } from '@/domain/contractions';
import type { Contraction } from '@/domain/model';
import { getMean } from '@/domain/statistics';
import { MINUTE_MS } from '@/domain/time';
import type { Localizer } from '@/i18n/localizer';
import { getChartIntervals, type TimeScale } from './chartGeometry';
import { formatSpokenDuration } from './formatDuration';
import { formatClockTime, formatDayAndTime, formatShortDate } from './formatTime';

const DAY_MIN = 24 * 60;
const TICK_STEPS_MIN = [5, 10, 15, 20, 30, 60, 90, 120, 180, 240, 360, 480, 720];
/** From this step on, the tick at midnight shows the date. */
const DATED_STEP_MIN = 240;
const TREND_SAMPLE_COUNT = 3;

export interface TimeTick {
  x: number;
  label: string;
}

/** Ticks at round local times, at least `minDistance` points apart. */
export function getTimeTicks(
  localizer: Localizer,
  { startAt, endAt, getX }: TimeScale,
  minDistance: number,
): TimeTick[] {
  const minStepMin =
    (((endAt - startAt) / MINUTE_MS) * minDistance) / (getX(endAt) - getX(startAt));
  const stepMin =
    TICK_STEPS_MIN.find((candidate) => candidate >= minStepMin) ??
    Math.ceil(minStepMin / DAY_MIN) * DAY_MIN;
  const origin = startOfDay(startAt);
  const ticks: TimeTick[] = [];
  for (let offsetMin = 0; ; offsetMin += stepMin) {
    const at = setMinutes(origin, offsetMin).getTime();
    if (at > endAt) return ticks;
    const x = getX(at);
    // A change to summer time brings two local times closer than `stepMin`.
    if (at < startAt || x - (ticks.at(-1)?.x ?? -Infinity) < minDistance - 1) continue;
    const isDated = stepMin >= DATED_STEP_MIN && offsetMin % DAY_MIN === 0;
    ticks.push({ x, label: (isDated ? formatShortDate : formatClockTime)(localizer, at) });
  }
}

/** What a screen reader says in place of the chart. */
export function describeChart(localizer: Localizer, contractions: Contraction[], now: number) {
  const { t } = localizer;
  const formatStart = (index: number) =>
    formatDayAndTime(localizer, contractions.at(index)?.startAt ?? now, now);
  const describeTrend = (series: 'interval' | 'duration', values: number[]) => {
    const sampleCount = Math.min(TREND_SAMPLE_COUNT, Math.floor(values.length / 2));
    const firstSec = getMean(values.slice(0, sampleCount));
    const lastSec = getMean(values.slice(-sampleCount));
    if (firstSec === null || lastSec === null) return [];
    return t(`history.chart.${series}Trend`, {
      first: formatSpokenDuration(t, firstSec),
      last: formatSpokenDuration(t, lastSec),
    });
  };
  return [
    t('history.chart.summary', {
      contractions: t('history.count', { count: contractions.length }),
      from: formatStart(0),
      to: formatStart(-1),
    }),
    describeTrend('interval', getChartIntervals(contractions)),
    describeTrend('duration', getReliableDurations(contractions.filter(isCompleted))),
  ]
    .flat()
    .join(' ');
}
