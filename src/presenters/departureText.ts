import { isSameDay } from 'date-fns/isSameDay';
import type { DeparturePlan } from '@/domain/departure';
import { isTooEarlyToTell, type DepartureAdvice } from '@/domain/departureAdvice';
import type { LabourSummary } from '@/domain/summary';
import { MINUTE_MS } from '@/domain/time';
import type { Localizer } from '@/i18n/localizer';
import { formatHoursAndMinutes } from './formatDuration';
import { formatClockTime, formatDay, roundEstimate } from './formatTime';

interface DepartureContext {
  advice: DepartureAdvice;
  plan: DeparturePlan;
  summary: LabourSummary;
  /** The formatted time since the last contraction, when the log is stale. */
  staleDuration: string | null;
  now: number;
}

interface DepartureText {
  overline: string;
  headline: string;
  /** The card's one line of advice; null leaves the line to the hospital's name. */
  remark: string | null;
  /** The card's last line: how long the journey takes, or when it ended. */
  timing: string | null;
  /** The sentence under the headline of the detail screen. */
  explanation: string;
}

export function getDepartureText(localizer: Localizer, context: DepartureContext): DepartureText {
  const { t } = localizer;
  const { advice, plan, summary, now } = context;
  const total = formatHoursAndMinutes(t, plan.totalMin);
  const defaults = {
    overline: t('departure.overline'),
    timing: t('departure.allow', { duration: total }),
  };
  switch (advice.type) {
    case 'noLabour':
      return {
        overline: t('departure.parts.drive'),
        headline: formatHoursAndMinutes(t, plan.driveMinutes),
        remark: null,
        timing: t('departure.noLabour.buffers', {
          duration: formatHoursAndMinutes(t, plan.totalMin - plan.driveMinutes),
        }),
        explanation: t('departure.noLabour.explanation', { duration: total }),
      };
    case 'leaveBy':
      return { ...defaults, ...getLeaveByText(localizer, context, advice.leaveBy) };
    case 'leaveNow': {
      const caveat = getCaveat(localizer, context);
      return {
        ...defaults,
        headline: t('departure.leaveNow.headline'),
        remark: [t('departure.leaveNow.remark'), caveat?.remark].filter(Boolean).join('\n'),
        explanation: [t('departure.leaveNow.explanation'), caveat?.explanation]
          .filter(Boolean)
          .join(' '),
      };
    }
    case 'callNow':
    case 'birthOnTheWay':
      return {
        ...defaults,
        headline: t(`departure.${advice.type}.headline`),
        remark: t(`departure.${advice.type}.remark`),
        timing: null,
        explanation: t(`departure.${advice.type}.explanation`),
      };
    case 'arrived':
      return {
        ...defaults,
        headline: t('departure.arrived.headline'),
        remark: null,
        timing: t('departure.arrived.since', {
          time: formatClockTime(localizer, summary.labour?.arrivedAt ?? now),
        }),
        explanation: t('departure.arrived.explanation'),
      };
  }
}

function getLeaveByText(localizer: Localizer, context: DepartureContext, leaveBy: number) {
  const { t } = localizer;
  const { now } = context;
  const roundedAt = roundEstimate(leaveBy);
  // Rounding down must not name a time that has passed while the card still says to wait.
  const shownAt = roundedAt > now ? roundedAt : leaveBy;
  const caveat = getCaveat(localizer, context);
  const remainingMs = roundEstimate(shownAt - now) || Math.max(MINUTE_MS, shownAt - now);
  const duration = formatHoursAndMinutes(t, remainingMs / MINUTE_MS);
  const time = formatClockTime(localizer, shownAt);
  return {
    overline: isSameDay(shownAt, now)
      ? t('departure.leaveBy.overline')
      : t('departure.leaveBy.overlineWithDay', { day: formatDay(localizer, shownAt, now) }),
    headline: time,
    remark: caveat?.remark ?? null,
    explanation: caveat?.explanation ?? t('departure.leaveBy.explanation', { duration }),
  };
}

/** Why the time deserves less trust than usual, if it does. */
function getCaveat({ t }: Localizer, { summary, staleDuration: duration }: DepartureContext) {
  if (duration) {
    return {
      remark: t('eta.lastAgo', { duration }),
      explanation: t('departure.staleExplanation', { duration }),
    };
  }
  if (!isTooEarlyToTell(summary)) return null;
  return {
    remark: t('departure.tooEarly.remark'),
    explanation: t('departure.tooEarly.explanation'),
  };
}
