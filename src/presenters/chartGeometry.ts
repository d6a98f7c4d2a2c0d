import { getReliableDurations, isCompleted } from '@/domain/contractions';
import type { Contraction } from '@/domain/model';
import { STALE_MS } from '@/domain/pattern';
import { clamp, getMean } from '@/domain/statistics';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export const CHART_HEIGHT = 156;
/** The guide lines mark the interval and the duration of the 5-1-1 pattern. */
export const GUIDE_INTERVAL_SEC = 300;
export const GUIDE_DURATION_SEC = 60;

const INTERVAL_BAND = { top: 10, bottom: 90 };
const DURATION_BAND = { top: 100, bottom: CHART_HEIGHT - 4 };
const DURATION_AXIS_RANGE_SEC = { min: 80, max: 150 };
const BAR_WIDTH_RANGE = { min: 1.5, max: 5 };
const MIN_SPAN_MS = 20 * MINUTE_MS;
const INSET = 8;
/** Contractions within one column are averaged, which bounds the length of every path. */
const COLUMN_WIDTH = 3;
/** With less width than this per column, only a point outside the line has a dot. */
const MIN_DOT_SPACING = 8;

export interface TimeScale {
  startAt: number;
  endAt: number;
  getX(at: number): number;
}

export interface ChartGeometry {
  timeScale: TimeScale;
  maxIntervalSec: number;
  maxIntervalY: number;
  guideIntervalY: number;
  guideDurationY: number;
  barWidth: number;
  /** SVG paths. A dot is a stroke of almost no length, drawn with a round cap. */
  intervalLine: string;
  intervalDots: string;
  durationBars: string;
  flaggedDots: string;
}

interface Column {
  x: number;
  intervalSec: number | null;
  durationSec: number | null;
  isFlagged: boolean;
  followsBreak: boolean;
}

/** The intervals that the chart draws. A longer one is a break in timing, and breaks the line. */
export function getChartIntervals(contractions: readonly Contraction[]): number[] {
  return contractions.flatMap(({ intervalSec }) =>
    intervalSec !== null && intervalSec * SECOND_MS <= STALE_MS ? intervalSec : [],
  );
}

/** Lays out a sorted log in a plot of `width` by `CHART_HEIGHT` points. */
export function getChartGeometry(contractions: Contraction[], width: number): ChartGeometry {
  const timeScale = createTimeScale(contractions, width);
  const columns = groupIntoColumns(contractions, timeScale);
  const longestIntervalSec = Math.max(0, ...columns.map(({ intervalSec }) => intervalSec ?? 0));
  const longestDurationSec = Math.max(0, ...columns.map(({ durationSec }) => durationSec ?? 0));
  const maxIntervalSec =
    Math.max(2, Math.ceil(longestIntervalSec / GUIDE_INTERVAL_SEC)) * GUIDE_INTERVAL_SEC;
  const { min, max } = DURATION_AXIS_RANGE_SEC;
  const getIntervalY = createValueScale(INTERVAL_BAND, maxIntervalSec);
  const getDurationY = createValueScale(DURATION_BAND, clamp(longestDurationSec, min, max));
  const joinSegments = (getSegment: (column: Column, index: number) => string | false) =>
    columns.map(getSegment).filter(Boolean).join('');
  const continuesLine = (index: number) =>
    columns[index]?.followsBreak === false && (columns[index - 1]?.intervalSec ?? null) !== null;
  const hasDot = (index: number) =>
    columns.length * MIN_DOT_SPACING <= width ||
    !(continuesLine(index) || continuesLine(index + 1));

  return {
    timeScale,
    maxIntervalSec,
    maxIntervalY: INTERVAL_BAND.top,
    guideIntervalY: getIntervalY(GUIDE_INTERVAL_SEC),
    guideDurationY: getDurationY(GUIDE_DURATION_SEC),
    barWidth: getBarWidth(columns),
    intervalLine: joinSegments(
      ({ x, intervalSec }, index) =>
        intervalSec !== null &&
        `${continuesLine(index) ? 'L' : 'M'}${x} ${getIntervalY(intervalSec)}`,
    ),
    intervalDots: joinSegments(
      ({ x, intervalSec }, index) =>
        intervalSec !== null && hasDot(index) && `M${x} ${getIntervalY(intervalSec)}h0.1`,
    ),
    durationBars: joinSegments(
      ({ x, durationSec }) =>
        durationSec !== null && `M${x} ${DURATION_BAND.bottom}V${getDurationY(durationSec)}`,
    ),
    flaggedDots: joinSegments(
      ({ x, isFlagged }) => isFlagged && `M${x} ${DURATION_BAND.bottom}h0.1`,
    ),
  };
}

/** A log shorter than `MIN_SPAN_MS` is centred. */
function createTimeScale(contractions: Contraction[], width: number): TimeScale {
  const firstAt = contractions[0]?.startAt ?? 0;
  const lastAt = contractions.at(-1)?.startAt ?? 0;
  const spanMs = Math.max(MIN_SPAN_MS, lastAt - firstAt);
  const startAt = (firstAt + lastAt - spanMs) / 2;
  const getX = (at: number) =>
    roundCoordinate(INSET + ((at - startAt) / spanMs) * (width - 2 * INSET));
  return { startAt, endAt: startAt + spanMs, getX };
}

function createValueScale({ top, bottom }: { top: number; bottom: number }, maxValue: number) {
  return (value: number) =>
    roundCoordinate(bottom - Math.min(1, value / maxValue) * (bottom - top));
}

function groupIntoColumns(contractions: Contraction[], { getX }: TimeScale): Column[] {
  const groups: { x: number; members: Contraction[] }[] = [];
  for (const contraction of contractions) {
    const x = getX(contraction.startAt);
    const group = groups.at(-1);
    if (group && x - group.x < COLUMN_WIDTH) group.members.push(contraction);
    else groups.push({ x, members: [contraction] });
  }
  return groups.map(({ x, members }) => ({
    x,
    intervalSec: getMean(getChartIntervals(members)),
    durationSec: getMean(getReliableDurations(members.filter(isCompleted))),
    isFlagged: members.some(({ isDurationUnreliable }) => isDurationUnreliable),
    followsBreak: getChartIntervals(members.slice(0, 1)).length === 0,
  }));
}

function getBarWidth(columns: Column[]): number {
  const distances = columns.map(({ x }, index) => x - (columns[index - 1]?.x ?? -Infinity));
  return clamp(Math.min(...distances) * 0.6, BAR_WIDTH_RANGE.min, BAR_WIDTH_RANGE.max);
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}
