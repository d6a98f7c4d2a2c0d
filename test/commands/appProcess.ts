/** Launches and kills the app's runtime, without its screens, on fake services and fake timers. */
import type { AppData } from '@/domain/appData';
import type { Source } from '@/domain/model';
import { SECOND_MS } from '@/domain/time';
import { ALERT_ID_PREFIX } from '@/presenters/notificationTypes';
import { createFakes, type Fakes } from '../../dev/createFakes';
import { createOnboardedData } from '../../dev/scenarios/builders';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';
import { NOW } from '../constants';
import { startApp, type RunningApp } from '../launchRuntime';

/** A phone at `NOW` on which the app has run once with `data` and is now closed. */
export async function createPhone(data: AppData = createOnboardedData()): Promise<Fakes> {
  jest.useFakeTimers({ now: NOW });
  const fakes = createFakes();
  await replaceStoredData(fakes.storage, data);
  (await launchApp(fakes)).kill();
  return fakes;
}

export async function launchApp(fakes: Fakes): Promise<RunningApp> {
  const app = startApp(fakes);
  await runPendingTasks();
  return app;
}

/** Runs pending promises and zero-delay timers without advancing the clock. */
export async function runPendingTasks(): Promise<void> {
  const now = Date.now();
  await jest.advanceTimersByTimeAsync(5);
  jest.setSystemTime(now);
}

/** Sets the clock to `seconds` after `NOW` without running a timer. */
export function setElapsedSec(seconds: number): void {
  jest.setSystemTime(NOW + seconds * SECOND_MS);
}

/** Sends a start and a stop at their own times, and resolves to the reply to the stop. */
export async function sendContraction(
  { nativeBridge }: Fakes,
  startSec: number,
  durationSec: number,
  source: Source = 'voice',
): Promise<string | null> {
  setElapsedSec(startSec);
  await nativeBridge.sendCommand({ type: 'start', source });
  setElapsedSec(startSec + durationSec);
  return nativeBridge.sendCommand({ type: 'stop', source });
}

export function getDeliveredAlertIds({ notifier }: Fakes): string[] {
  return notifier
    .getDelivered()
    .map(({ id }) => id)
    .filter((id) => id.startsWith(ALERT_ID_PREFIX));
}
