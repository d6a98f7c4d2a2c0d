import { createRuntime, type Runtime } from '@/store/runtime';
import { startRuntime } from '@/store/startRuntime';
import type { Fakes } from '../dev/createFakes';

export interface RunningApp extends Runtime {
  kill(): void;
}

/** Starts the store and its subscribers without any screen. Storage has not loaded on return. */
export function startApp(fakes: Fakes): RunningApp {
  const runtime = createRuntime({ ...fakes, DateTimePicker: () => null });
  return { ...runtime, kill: startRuntime(runtime) };
}

/** Like `startApp`, and waits for storage to load. Needs Jest's fake timers. */
export async function launchRuntime(fakes: Fakes): Promise<RunningApp> {
  const app = startApp(fakes);
  await jest.advanceTimersByTimeAsync(1);
  return app;
}
