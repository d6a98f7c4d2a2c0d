import type { ProcessorInput, ProcessorOutput } from '@/background/contract';
import { processCommandQueue } from '@/background/processCommandQueue';
import { logError } from './logError';
import type { Notifier } from './notifier';
import { reconcileNotifications } from './reconcileNotifications';

/** Runs `processCommandQueue`, then posts its alerts and reconciles its schedule. */
export async function runCommandProcessor(
  notifier: Notifier,
  input: ProcessorInput,
): Promise<ProcessorOutput> {
  const output = processCommandQueue(input);
  try {
    for (const { id, title, body } of output.alerts) {
      await notifier.schedule(id, input.now, title, body);
    }
    await reconcileNotifications(notifier, output.schedule);
  } catch (error) {
    // The spoken reply and the display still carry the alert.
    logError('Notification of queued commands', error);
  }
  return output;
}
