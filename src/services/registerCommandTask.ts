import { AppRegistry } from 'react-native';
import type { ProcessorOutput } from '@/background/contract';
import { logError } from './logError';
import { requireLabourBridgeModule } from './nativeBridge';
import { runCommandProcessor } from './runCommandProcessor';
import type { Services } from './services';

/** Equal to `TASK_NAME` in CommandTaskService.kt. */
const TASK_NAME = 'AlboraCommandQueue';

interface TaskData {
  requestId: string;
  inputJson: string;
}

/** Registers the Headless JS task through which Android processes its command queue. */
export function registerCommandTask({ notifier }: Pick<Services, 'notifier'>): void {
  AppRegistry.registerHeadlessTask(TASK_NAME, () => async ({ requestId, inputJson }: TaskData) => {
    let output: ProcessorOutput | null = null;
    try {
      output = await runCommandProcessor(notifier, JSON.parse(inputJson));
    } catch (error) {
      logError('Command queue processing', error);
    }
    // On `null`, native code gives its fallback reply without waiting for the timeout.
    requireLabourBridgeModule().completeHeadlessTask(requestId, JSON.stringify(output));
  });
}
