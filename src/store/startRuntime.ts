import type { Unsubscribe } from '@/services/types';
import { startBreathingCues } from './breathing/startBreathingCues';
import { startBridgeSync } from './bridge/startBridgeSync';
import { startHandsFreeSync } from './handsFree/startHandsFreeSync';
import { startReminderSync } from './reminders/startReminderSync';
import type { Runtime } from './runtime';
import { startClockSync } from './subscribers/startClockSync';
import { startNotificationSync } from './subscribers/startNotificationSync';
import { startPersistence } from './subscribers/startPersistence';
import { startToastTimeout } from './subscribers/startToastTimeout';
import { startWeatherSync } from './travel/startWeatherSync';

const SUBSCRIBERS = [
  startClockSync,
  startPersistence,
  startToastTimeout,
  startNotificationSync,
  startBridgeSync,
  startReminderSync,
  startWeatherSync,
  startHandsFreeSync,
  startBreathingCues,
];

/** Loads storage and keeps the outside world in step with the store. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const stopFunctions = SUBSCRIBERS.map((startSubscriber) => startSubscriber(runtime));
  return () => stopFunctions.forEach((stop) => stop());
}
