import type { QueuedCommand } from '@/background/contract';
import { encodeSnapshot } from '@/background/snapshot';
import type { AppData } from '@/domain/appData';
import { getPendingCommands } from '@/domain/queuedCommands';
import { summarizeLabour } from '@/domain/summary';
import { createLocalizer } from '@/i18n/localizer';
import { getDisplayState } from '@/presenters/displayState';
import { logError } from '@/services/logError';
import type { Unsubscribe } from '@/services/types';
import { createSerialTask } from '../createSerialTask';
import type { Runtime } from '../runtime';
import { deferCommands, drainCommands } from './drainCommands';

/**
 * Drains the native command queue into the store, and commits each persisted state back as the
 * snapshot. It uses no timer, since Android suspends timers in the background.
 */
export function startBridgeSync(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  const { nativeBridge } = services;
  /** Read while storage loads, so that the first render already includes these commands. */
  let launchCommands: QueuedCommand[] = [];
  /** Null forces the next commit, which also renews a live display that the system has ended. */
  let committedSnapshot: string | null = null;
  let isStopped = false;

  async function synchronize() {
    const commands = await readCommands(runtime);
    if (isStopped) return;
    const { storageStatus, hasReadCommandQueue } = store.getState();
    if (storageStatus === 'loading') launchCommands = commands;
    if (storageStatus === 'unreadable') deferCommands(runtime, commands);
    if (storageStatus === 'ready') drainCommands(runtime, commands);
    if (!hasReadCommandQueue) store.setState({ hasReadCommandQueue: true });
    if (storageStatus !== 'ready') return;

    const { data, savedData } = store.getState();
    if (data.profile.disclaimerAcceptedAt === null) {
      if (commands.length > 0) await nativeBridge.clearAll();
      return;
    }
    if (savedData === null || savedData.profile.disclaimerAcceptedAt === null) return;
    // A command that is not yet written stays queued; the write triggers another run.
    if (getPendingCommands(savedData, commands).length === 0) await commit(savedData, commands);
  }

  async function commit(data: AppData, acknowledgedCommands: QueuedCommand[]) {
    const { uses24HourClock } = store.getState().deviceSettings;
    const snapshot = encodeSnapshot({ data, uses24HourClock });
    if (snapshot === committedSnapshot && acknowledgedCommands.length === 0) return;
    const display = getDisplayState(
      createLocalizer(data.profile.language, uses24HourClock),
      summarizeLabour(data, services.clock.getNow()),
    );
    const commandIds = acknowledgedCommands.map(({ id }) => id);
    committedSnapshot = snapshot;
    try {
      await nativeBridge.commitSnapshot(snapshot, commandIds, display);
    } catch (error) {
      committedSnapshot = null;
      throw error;
    }
  }

  const task = createSerialTask('Native bridge synchronisation', synchronize);
  const unsubscribe = store.subscribe((state, previous) => {
    if (state.storageStatus === 'ready' && previous.storageStatus === 'loading') {
      drainCommands(runtime, launchCommands.splice(0));
    }
    const mustCommit =
      state.storageStatus !== previous.storageStatus ||
      (state.isForeground && !previous.isForeground) ||
      state.notificationPermission !== previous.notificationPermission;
    if (mustCommit) committedSnapshot = null;
    if (mustCommit || state.savedData !== previous.savedData) task.runNow();
  });
  const removeCommandListener = nativeBridge.addCommandListener(task.runNow);
  task.runNow();
  return () => {
    isStopped = true;
    unsubscribe();
    removeCommandListener();
    task.stop();
  };
}

/** An unreadable queue acknowledges nothing, and must not keep the snapshot from advancing. */
async function readCommands({ services }: Runtime): Promise<QueuedCommand[]> {
  try {
    return await services.nativeBridge.readQueue();
  } catch (error) {
    logError('Command queue read', error);
    return [];
  }
}
