import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getIntervals, getReliableDurations } from './contractions';
import type { ArrivalStatus, DeparturePlan } from './departure';
import { ALERT_TYPES, type AlertType, type CompletedContraction, type Profile } from './model';
import type { ContractionPattern } from './pattern';
import { getMedian } from './statistics';
import { MINUTE_MS } from './time';

const PRETERM_DAY_COUNT = 21;
const FREQUENT = { count: 6, spanMs: 10 * MINUTE_MS };
const LONG_DURATION_SEC = 120;
const FIVE_ONE_ONE = { count: 10, intervalSec: 300, durationSec: 60 };
const REGULAR = {
  durationSec: 45,
  firstBaby: { count: 10, intervalSec: 300 },
  laterBaby: { count: 7, intervalSec: 420 },
  anyDuration: { count: 10, intervalSec: 240 },
};
const DEPARTURE = { intervalCount: 3, intervalSec: 600, count: 6, laterBabyCount: 3 };

interface AlertContext {
  profile: Profile;
  pattern: ContractionPattern;
  departure: DeparturePlan | null;
  arrivalStatus: ArrivalStatus;
  now: number;
}

const CONDITIONS: Record<AlertType, (context: AlertContext) => boolean> = {
  membranesRuptured: ({ pattern }) => Boolean(pattern.labour?.waters),
  preterm: isPreterm,
  frequentContractions: isFrequent,
  longContraction: ({ pattern: { latest } }) =>
    latest !== null && !latest.isDurationUnreliable && latest.durationSec > LONG_DURATION_SEC,
  fiveOneOne: isFiveOneOne,
  regularPattern: isRegularPattern,
  departureDue: isDepartureDue,
};

/** The types whose condition holds, in the order of `ALERT_TYPES`. */
export function getAlertConditions(context: AlertContext): AlertType[] {
  return ALERT_TYPES.filter((type) => CONDITIONS[type](context));
}

/** True when the last 3 intervals are all over 10 min, which withdraws `departureDue`. */
export function hasLabourSlowed({ episode }: ContractionPattern): boolean {
  const intervals = getDepartureIntervals(episode);
  return (
    intervals.length === DEPARTURE.intervalCount &&
    intervals.every((seconds) => seconds > DEPARTURE.intervalSec)
  );
}

function isPreterm({ profile: { dueDate }, pattern: { episodeStartAt } }: AlertContext): boolean {
  if (dueDate === null || episodeStartAt === null) return false;
  return differenceInCalendarDays(parseISO(dueDate), episodeStartAt) > PRETERM_DAY_COUNT;
}

function isFrequent({ pattern: { completed, latest } }: AlertContext): boolean {
  const first = completed.at(-FREQUENT.count);
  return first !== undefined && latest !== null && latest.startAt - first.startAt < FREQUENT.spanMs;
}

function isFiveOneOne({ pattern: { lastHour } }: AlertContext): boolean {
  const durations = getReliableDurations(lastHour);
  return (
    lastHour.length >= FIVE_ONE_ONE.count &&
    durations.length > 0 &&
    durations.every((seconds) => seconds >= FIVE_ONE_ONE.durationSec) &&
    getInnerIntervals(lastHour).every((seconds) => seconds <= FIVE_ONE_ONE.intervalSec)
  );
}

function isRegularPattern({ profile, pattern: { lastHour } }: AlertContext): boolean {
  const medianIntervalSec = getMedian(getInnerIntervals(lastHour)) ?? Infinity;
  const medianDurationSec = getMedian(getReliableDurations(lastHour)) ?? 0;
  const meetsThreshold = (threshold: { count: number; intervalSec: number }) =>
    lastHour.length >= threshold.count && medianIntervalSec <= threshold.intervalSec;
  const parityThreshold = profile.firstBaby ? REGULAR.firstBaby : REGULAR.laterBaby;
  return (
    (medianDurationSec >= REGULAR.durationSec && meetsThreshold(parityThreshold)) ||
    meetsThreshold(REGULAR.anyDuration)
  );
}

function isDepartureDue({ profile, pattern, departure, arrivalStatus, now }: AlertContext) {
  const leaveBy = departure?.leaveBy ?? Infinity;
  const medianIntervalSec = getMedian(getDepartureIntervals(pattern.episode)) ?? Infinity;
  const requiredCount =
    !profile.firstBaby && pattern.phase !== 'early' ? DEPARTURE.laterBabyCount : DEPARTURE.count;
  return (
    arrivalStatus !== 'arrived' &&
    leaveBy <= now &&
    medianIntervalSec <= DEPARTURE.intervalSec &&
    pattern.episode.length >= requiredCount
  );
}

/** The intervals between two members of `contractions`. */
function getInnerIntervals(contractions: CompletedContraction[]): number[] {
  return getIntervals(contractions.slice(1));
}

function getDepartureIntervals(episode: CompletedContraction[]): number[] {
  return getInnerIntervals(episode.slice(-(DEPARTURE.intervalCount + 1)));
}
