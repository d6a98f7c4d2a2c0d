import type { AppData } from '@/domain/appData';
import { updateReminder } from '@/domain/reminders';
import { MINUTE_MS } from '@/domain/time';
import { addSeries } from './builders';
import { createActiveLabour, createReadyData } from './labourScenarios';
import type { Scenario } from './scenario';

/** The first hydration reminder fell due two minutes ago. */
function createDueReminder(now: number): AppData {
  return addSeries(createReadyData(), {
    count: 4,
    intervalSec: 600,
    durationSec: 40,
    lastStartAt: now - 2 * MINUTE_MS,
  });
}

export const COACH_SCENARIOS: Record<string, Scenario> = {
  'reminder-off': (now) =>
    updateReminder(createActiveLabour(now), 'selfcare', { enabled: false }, now),
  'notifications-denied': (now, { notifier }) => {
    notifier.permissionStatus = 'denied';
    return createDueReminder(now);
  },
  'notifications-undetermined': (_now, { notifier }) => {
    notifier.permissionStatus = 'undetermined';
    return createReadyData();
  },
  'inexact-alarms': (now, { nativeBridge }) => {
    nativeBridge.surfaceStatus.canScheduleExactAlarms = false;
    return createActiveLabour(now);
  },
};
