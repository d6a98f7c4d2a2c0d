import { AVERAGED_CONTRACTION_COUNT } from './averages';
import type { DeparturePlan } from './departure';
import type { LabourSummary } from './summary';
import { MINUTE_MS } from './time';
import { hasUrgentWaters } from './waters';

export type DepartureAdvice =
  | { type: 'noLabour' | 'arrived' | 'callNow' | 'birthOnTheWay' | 'leaveNow' }
  | { type: 'leaveBy'; leaveBy: number };

/** What to do about the journey. The first state that applies wins. */
export function getDepartureAdvice(
  summary: LabourSummary,
  { leaveBy, totalMin }: DeparturePlan,
  now: number,
): DepartureAdvice {
  const { labour, forecast, phase, alertConditions, arrivalStatus } = summary;
  if (arrivalStatus === 'arrived') return { type: 'arrived' };
  if (alertConditions.includes('preterm') || hasUrgentWaters(labour)) return { type: 'callNow' };
  if (!labour || !forecast || leaveBy === null) return { type: 'noLabour' };
  if (phase === 'transition' && now + totalMin * MINUTE_MS > forecast.etaEarliest) {
    return { type: 'birthOnTheWay' };
  }
  // A notified departure stays in force, so that one missed tap does not withdraw it.
  const isDue = leaveBy <= now || labour.notifiedAlertTypes.includes('departureDue');
  return isDue ? { type: 'leaveNow' } : { type: 'leaveBy', leaveBy };
}

export function isTooEarlyToTell({ phase, completed }: LabourSummary): boolean {
  return phase === 'early' && completed.length < AVERAGED_CONTRACTION_COUNT;
}
