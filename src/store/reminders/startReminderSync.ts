import { MIN_DURATION_MS } from '@/domain/contractions';
import { getPendingCommands } from '@/domain/queuedCommands';
import { recordFiredReminders, type FiredReminder } from '@/domain/reminders';
import {
  getReminderOccurrences,
  releaseReminders,
  STOP_DELAY_MS,
  toFiredReminder,
  type ReminderOccurrence,
} from '@/domain/reminderSchedule';
import { SECOND_MS } from '@/domain/time';
import { getReminderNotification } from '@/presenters/reminderNotifications';
import type { Unsubscribe } from '@/services/types';
import { createSerialTask } from '../createSerialTask';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import type { AppState } from '../state';
import { updateData } from '../updateData';

/** The time that the system gets to deliver a notification before it counts as overdue. */
const DELIVERY_TIMEOUT_MS = 2 * SECOND_MS;

/** Logs each reminder whose time has passed, and raises its banner when notifications are off. */
export function startReminderSync(runtime: Runtime): Unsubscribe {
  const task = createSerialTask('Reminder logging', () => logDueReminders(runtime));
  const unsubscribe = runtime.store.subscribe((state, previous) => {
    if (state.summary === previous.summary) return;
    releaseAfterDiscard(runtime, state, previous);
    task.request();
  });
  return () => {
    unsubscribe();
    task.stop();
  };
}

async function logDueReminders(runtime: Runtime): Promise<void> {
  const { store, services } = runtime;
  if (getDueOccurrences(store.getState(), services.clock.getNow()).length === 0) return;
  const [permission, pendingIds, commands] = await Promise.all([
    services.notifier.permission(),
    services.notifier.getPendingIds(),
    // `startBridgeSync` reports an unreadable queue.
    services.nativeBridge.readQueue().catch(() => []),
  ]);
  const state = store.getState();
  // A queued Start may defer a reminder that looks due. Draining it triggers another run.
  if (getPendingCommands(state.data, commands).length > 0) return;

  const isGranted = permission === 'granted';
  const now = services.clock.getNow();
  const occurrences = getDueOccurrences(state, isGranted ? now - DELIVERY_TIMEOUT_MS : now);
  if (occurrences.length === 0) return;
  const fired = occurrences.map(toFiredReminder);
  const banners = isGranted ? [] : getLatestByCategory([...state.reminders.banners, ...fired]);
  updateData(runtime, (data) => recordFiredReminders(data, fired), { reminders: { banners } });
  if (isGranted) await postOverdueNotifications(runtime, occurrences, pendingIds);
}

function getDueOccurrences(state: AppState, now: number): ReminderOccurrence[] {
  if (state.storageStatus !== 'ready') return [];
  return getReminderOccurrences(state.data.reminders, state.summary).filter(
    ({ deliverAt }) => deliverAt <= now,
  );
}

function getLatestByCategory(fired: FiredReminder[]): FiredReminder[] {
  return fired.filter(
    (reminder) => reminder === fired.findLast(({ category }) => category === reminder.category),
  );
}

/** Android delays inexact alarms, and the next reconciliation would cancel one that is still pending. */
async function postOverdueNotifications(
  { store, services }: Runtime,
  occurrences: ReminderOccurrence[],
  pendingIds: string[],
): Promise<void> {
  const t = selectTranslator(store.getState());
  await Promise.all(
    occurrences
      .map((occurrence) => getReminderNotification(t, occurrence))
      .filter(({ id }) => pendingIds.includes(id))
      .map(({ id, at, title, body }) => services.notifier.schedule(id, at, title, body)),
  );
}

/** A discarded contraction leaves no record, so the reminders that it deferred would lie in the past. */
function releaseAfterDiscard(runtime: Runtime, state: AppState, previous: AppState): void {
  const { running } = previous.summary;
  if (!running || state.summary.lastStartAt === running.startAt || state.summary.running) return;
  if (state.now - running.startAt > MIN_DURATION_MS + STOP_DELAY_MS) return;
  const categories = getDueOccurrences(state, state.now)
    .filter(({ dueAt }) => dueAt > running.startAt)
    .map(({ category }) => category);
  if (categories.length === 0) return;
  updateData(runtime, (data) => releaseReminders(data, categories, state.now));
}
