import { getStartedSince } from './pattern';
import type { LabourSummary } from './summary';
import { MINUTE_MS } from './time';
import { TIPS, type Tip, type TipCondition, type TipMoment } from './tips';
import { hasUrgentWaters } from './waters';

const NIGHT_HOURS = { start: 22, end: 7 } as const;
const IDLE_ROTATION_MS = 10 * MINUTE_MS;

/** Every tip that suits the phase and the situation, for between and during contractions. */
export function getFittingTips(summary: LabourSummary, now: number): Tip[] {
  const conditions = getConditions(summary, now);
  return TIPS.filter(
    (tip) =>
      (tip.moment === 'before') === (summary.labour === null) &&
      (tip.phase === 'any' || tip.phase === summary.phase) &&
      tip.conditions.every((condition) => conditions[condition]),
  );
}

/**
 * The tip for the pause after the latest Stop. Each contraction moves on to the next fitting tip;
 * without a labour the clock does.
 */
export function getRestingTip(summary: LabourSummary, now: number): Tip {
  if (!summary.labour) {
    return getRotatedTip(getMomentTips(summary, now, 'before'), Math.floor(now / IDLE_ROTATION_MS));
  }
  const tips = getMomentTips(summary, now, 'between');
  const routineTips = tips.filter((tip) => !isEventTip(tip, 'watersBroken', 'arrived'));
  return (
    tips.find(({ conditions }) => conditions.includes('mustCall')) ??
    findEventTip(summary, tips) ??
    getRotatedTip(routineTips, summary.completed.length)
  );
}

/** The tip for the running contraction. Nothing that it depends on changes before the Stop. */
export function getRunningTip(summary: LabourSummary): Tip {
  const tips = TIPS.filter(
    ({ moment, phase }) => moment === 'during' && (phase === 'any' || phase === summary.phase),
  );
  return getRotatedTip(tips, summary.completed.length);
}

function getMomentTips(summary: LabourSummary, now: number, moment: TipMoment): Tip[] {
  return getFittingTips(summary, now).filter((tip) => tip.moment === moment);
}

/** After the waters break or they arrive, the tips for the later event come first, once each. */
function findEventTip({ labour, completed }: LabourSummary, tips: Tip[]): Tip | undefined {
  const brokeAt = labour?.waters?.brokeAt ?? -Infinity;
  const arrivedAt = labour?.arrivedAt ?? -Infinity;
  const condition = brokeAt > arrivedAt ? 'watersBroken' : 'arrived';
  const index = getStartedSince(completed, Math.max(brokeAt, arrivedAt)).length;
  return tips.filter((tip) => isEventTip(tip, condition))[index];
}

function isEventTip({ phase, conditions }: Tip, ...events: TipCondition[]): boolean {
  return phase === 'any' && events.some((event) => conditions.includes(event));
}

function getRotatedTip(tips: Tip[], index: number): Tip {
  const tip = tips[index % tips.length];
  if (!tip) throw new Error(`No tip at index ${index} of ${tips.length}`);
  return tip;
}

function getConditions(summary: LabourSummary, now: number): Record<TipCondition, boolean> {
  const { labour, latest, isStale, arrivalStatus, alertConditions } = summary;
  // Judged at the latest Stop, so that the tip does not change while it is being read.
  const hour = new Date(latest && !isStale ? latest.endAt : now).getHours();
  const isNight = hour >= NIGHT_HOURS.start || hour < NIGHT_HOURS.end;
  const hasArrived = arrivalStatus === 'arrived';
  const hasWatersBroken = Boolean(labour?.waters);
  return {
    night: isNight,
    day: !isNight,
    watersIntact: !hasWatersBroken,
    watersBroken: hasWatersBroken,
    notArrived: !hasArrived,
    arrived: hasArrived,
    mustCall: !hasArrived && (hasUrgentWaters(labour) || alertConditions.includes('preterm')),
  };
}
