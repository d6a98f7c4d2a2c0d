import { logError } from '@/services/logError';

export interface SerialTask {
  /** Runs the task after the current render. Requests made before that run share it. */
  request(): void;
  /** Like `request`, without the timer, which Android suspends in the background. */
  runNow(): void;
  stop(): void;
}

/** Runs `task` outside the tap that caused it, and never concurrently with itself. */
export function createSerialTask(name: string, task: () => Promise<void>): SerialTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isStopped = false;

  function cancelTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function runNow() {
    cancelTimer();
    lastRun = lastRun
      .then(() => (isStopped ? undefined : task()))
      .catch((error) => logError(name, error));
  }

  return {
    request() {
      timer ??= setTimeout(runNow, 0);
    },
    runNow,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
