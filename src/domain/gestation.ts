import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const DUE_DATE_DAY_COUNT = 40 * 7;
const PLAUSIBLE_WEEK_RANGE = { min: 1, max: 44 } as const;

/** Completed weeks of pregnancy. Null without a due date, or with one from an earlier pregnancy. */
export function getGestationWeeks(dueDate: string | null, now: number): number | null {
  if (dueDate === null) return null;
  const dayCount = DUE_DATE_DAY_COUNT - differenceInCalendarDays(parseISO(dueDate), now);
  const weekCount = Math.floor(dayCount / 7);
  const isPlausible =
    weekCount >= PLAUSIBLE_WEEK_RANGE.min && weekCount <= PLAUSIBLE_WEEK_RANGE.max;
  return isPlausible ? weekCount : null;
}
