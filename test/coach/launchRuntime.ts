import type { AppData } from '@/domain/appData';
import { createRuntime } from '@/store/runtime';
import { startRuntime } from '@/store/startRuntime';
import { createFakes } from '../../dev/createFakes';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';

/** Starts the store and its subscribers without a screen. Without `data` it loads what is stored. */
export async function launchRuntime(data: AppData | null, fakes = createFakes()) {
  if (data) await replaceStoredData(fakes.storage, data);
  const runtime = createRuntime({ ...fakes, DateTimePicker: () => null });
  const stop = startRuntime(runtime);
  await jest.advanceTimersByTimeAsync(10);
  return { runtime, fakes, stop };
}
