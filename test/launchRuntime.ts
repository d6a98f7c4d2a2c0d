import { createRuntime, type Runtime } from '@/store/runtime';
import { startRuntime } from '@/store/startRuntime';
import type { Fakes } from '../dev/createFakes';

export interface RunningApp extends Runtime {
  kill(): void;
}

/** Starts the store and its subscribers without any screen. Needs Jest's fake timers. */
export async function launchRuntime(fakes: Fakes): Promise<RunningApp> {
  const runtime = createRuntime({ ...fakes, DateTimePicker: () => null });
  const kill = startRuntime(runtime);
  await jest.advanceTimersByTimeAsync(1);
  return { ...runtime, kill };
}
