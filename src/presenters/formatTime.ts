import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from '@/domain/time';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import type { Localizer } from '@/i18n/localizer';
import { padTwoDigits } from './formatDuration';

const ESTIMATE_STEP_MS = 5 * MINUTE_MS;

/** `03:09` or `3:09 am`. The leading zero or the suffix tells it from a duration. */
export function formatClockTime({ t, uses24HourClock }: Localizer, at: number): string {
  const date = new Date(at);
  const hours = date.getHours();
  const minutes = padTwoDigits(date.getMinutes());
  if (uses24HourClock) return t('format.clock24', { hours: padTwoDigits(hours), minutes });
  const time = `${hours % 12 || 12}:${minutes}`;
  return t(hours < 12 ? 'format.clockAm' : 'format.clockPm', { time });
}

/** `08:00–14:25`, `8:00 am–2:25 pm`, or `6:10–10:10 am` within one half of a day. */
export function formatClockRange(localizer: Localizer, startAt: number, endAt: number): string {
  const [start = '', end = ''] = [startAt, endAt].map((at) => formatClockTime(localizer, at));
  const dayPeriod = end.match(/\D*$/)?.[0] ?? '';
  const isSamePeriod = isSameDay(startAt, endAt) && start.endsWith(dayPeriod);
  return `${isSamePeriod ? start.replace(dayPeriod, '') : start}–${end}`;
}

/** `Today`, `Tomorrow`, `Yesterday` or `Sat 4 Aug`. */
export function formatDay({ t, language }: Localizer, at: number, now: number): string {
  const dayOffset = differenceInCalendarDays(at, now);
  if (dayOffset === 0) return t('format.today');
  if (dayOffset === 1) return t('format.tomorrow');
  if (dayOffset === -1) return t('format.yesterday');
  const options = { weekday: 'short', day: 'numeric', month: 'short' } as const;
  return new Date(at).toLocaleDateString(LANGUAGE_TAGS[language], options);
}

/** The clock time, preceded by the day when that is not today. */
export function formatDayAndTime(localizer: Localizer, at: number, now: number): string {
  const time = formatClockTime(localizer, at);
  if (differenceInCalendarDays(at, now) === 0) return time;
  return `${formatDay(localizer, at, now)} ${time}`;
}

/** `4 August 2024`. */
export function formatDate({ language }: Localizer, at: number): string {
  const options = { day: 'numeric', month: 'long', year: 'numeric' } as const;
  return new Date(at).toLocaleDateString(LANGUAGE_TAGS[language], options);
}

/** Rounds to 5 min, the precision at which every estimate is shown. */
export function roundEstimate(at: number): number {
  return Math.round(at / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
}

/** `4 Aug`. */
export function formatShortDate({ language }: Localizer, at: number): string {
  const options = { day: 'numeric', month: 'short' } as const;
  return new Date(at).toLocaleDateString(LANGUAGE_TAGS[language], options);
}
