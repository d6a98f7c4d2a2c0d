import type { AppData } from './appData';
import { MAX_DURATION_MS } from './contractions';
import type { Contraction } from './model';
import { EPISODE_GAP_MS, type ContractionPattern } from './pattern';
import type { FiredReminder, Reminder, ReminderCategory } from './reminders';
import { MINUTE_MS, SECOND_MS } from './time';

/** Keeps a deferred reminder in the future while its Stop is being processed. */
export const STOP_DELAY_MS = 5 * SECOND_MS;

export interface ReminderOccurrence {
  /** Unchanged when a contraction defers the occurrence. */
  id: string;
  labourId: string;
  category: ReminderCategory;
  dueAt: number;
  /** `dueAt`, or just after the contraction in which that falls. */
  deliverAt: number;
}

/**
 * Every occurrence that is not in the log yet, past or future, soonest first. Each follows from the
 * delivery before it, so logging the past ones moves none of the others: the app and the background
 * processor, which stores nothing, compute the same times.
 */
export function getReminderOccurrences(
  reminders: readonly Reminder[],
  pattern: ContractionPattern,
): ReminderOccurrence[] {
  return reminders
    .flatMap((reminder) => getOccurrences(reminder, pattern))
    .sort((a, b) => a.deliverAt - b.deliverAt);
}

export function toFiredReminder(occurrence: ReminderOccurrence): FiredReminder {
  const { id, labourId, category, deliverAt } = occurrence;
  return { id, labourId, category, firedAt: deliverAt };
}

/** Makes the next occurrence of each category due just after `now`. */
export function releaseReminders(
  data: AppData,
  categories: readonly ReminderCategory[],
  now: number,
): AppData {
  const reminders = data.reminders.map((reminder) =>
    categories.includes(reminder.category)
      ? { ...reminder, restartedAt: now + STOP_DELAY_MS - reminder.intervalMin * MINUTE_MS }
      : reminder,
  );
  return { ...data, reminders };
}

function getOccurrences(reminder: Reminder, pattern: ContractionPattern): ReminderOccurrence[] {
  const { category, enabled, intervalMin, lastFiredAt, restartedAt } = reminder;
  const { labour, contractions, episodeStartAt, lastStartAt } = pattern;
  if (!enabled || !labour || episodeStartAt === null) return [];

  const intervalMs = intervalMin * MINUTE_MS;
  const cutoffAt = (lastStartAt ?? episodeStartAt) + EPISODE_GAP_MS;
  const occurrences: ReminderOccurrence[] = [];
  let dueAt = Math.max(episodeStartAt, lastFiredAt ?? 0, restartedAt ?? 0) + intervalMs;
  let deliverAt = dueAt;
  // Occurrences and contractions are both in time order, so one pass over the log serves them all.
  let index = 0;
  while (dueAt <= cutoffAt) {
    const contraction = contractions[index];
    if (contraction && contraction.startAt < deliverAt) {
      deliverAt = Math.max(deliverAt, getReleaseAt(contraction));
      index += 1;
      continue;
    }
    const id = `${category}.${dueAt}`;
    occurrences.push({ id, labourId: labour.id, category, dueAt, deliverAt });
    dueAt = deliverAt + intervalMs;
    deliverAt = dueAt;
  }
  return occurrences;
}

/** A running contraction counts until its automatic end, in case no Stop ever comes. */
function getReleaseAt({ startAt, endAt }: Contraction): number {
  return (endAt ?? startAt + MAX_DURATION_MS) + STOP_DELAY_MS;
}
