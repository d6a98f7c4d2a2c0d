import type { DisplayState, QueuedCommand, SurfaceStatus } from '@/background/contract';
import type { Command } from '@/domain/model';
import type { Clock } from '@/services/clock';
import type { NativeBridge } from '@/services/nativeBridge';
import type { Notifier } from '@/services/notifier';
import { runCommandProcessor } from '@/services/runCommandProcessor';
import { createId } from '@/store/createId';
import { createEmitter } from './createEmitter';

/** `issuedAt` defaults to the clock and `id` to a new one. */
export type CommandRequest = Pick<Command, 'type' | 'source'> & Partial<Command>;

/** Does in memory what the Swift and Kotlin code does, through the real `processCommandQueue`. */
export function createFakeNativeBridge(clock: Clock, notifier: Notifier) {
  const queue = new Map<string, QueuedCommand>();
  const commandEmitter = createEmitter();
  let snapshot: string | null = null;
  let display: DisplayState | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** The native serial queue. */
  function enqueue<T>(operation: () => T | Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function stampCommand(request: CommandRequest): QueuedCommand {
    const { type, source, issuedAt = clock.getNow(), id = createId(issuedAt) } = request;
    return { id, type, source, issuedAt, isProcessed: false };
  }

  function appendCommand(command: QueuedCommand) {
    if (!queue.has(command.id)) queue.set(command.id, command);
  }

  async function processQueue(replyCommandId: string | null): Promise<string | null> {
    const commands = [...queue.values()];
    const output = await runCommandProcessor(notifier, {
      snapshot,
      commands,
      now: clock.getNow(),
      replyCommandId,
      isQuery: replyCommandId === null,
      deviceLanguageTag: 'en-GB',
    });
    display = output.display;
    commands.forEach((command) => queue.set(command.id, { ...command, isProcessed: true }));
    return output.spokenReply;
  }

  const surfaceStatus: SurfaceStatus = {
    isLiveDisplayAllowed: true,
    watch: 'ready',
    canScheduleExactAlarms: true,
  };

  const bridge = {
    surfaceStatus,
    exactAlarmSettingsOpenCount: 0,
    getDisplay: () => display,
    getSnapshot: () => snapshot,
    /** Removes the live display, as iOS does after 8 h and an Android user can. */
    dismissDisplay() {
      display = null;
    },
    /** Queues and processes a command, and resolves to the spoken reply. */
    sendCommand(request: CommandRequest): Promise<string | null> {
      const command = stampCommand(request);
      return enqueue(() => {
        appendCommand(command);
        return processQueue(command.id).finally(commandEmitter.emit);
      });
    },
    /** Asks "How far apart are they?" and resolves to the spoken reply. */
    sendQuery: () => enqueue(() => processQueue(null)),
    /** Queues a command without processing it, as when the process is killed after the write. */
    queueCommand(request: CommandRequest): Promise<void> {
      const command = stampCommand(request);
      return enqueue(() => appendCommand(command));
    },

    readQueue: () => enqueue(() => [...queue.values()]),
    commitSnapshot: (newSnapshot: string, commandIds: string[], newDisplay: DisplayState | null) =>
      enqueue(() => {
        snapshot = newSnapshot;
        commandIds.forEach((id) => queue.delete(id));
        display = newDisplay;
      }),
    clearAll: () =>
      enqueue(() => {
        queue.clear();
        snapshot = null;
        display = null;
      }),
    getSurfaceStatus: async (): Promise<SurfaceStatus> => ({ ...bridge.surfaceStatus }),
    async openExactAlarmSettings() {
      bridge.exactAlarmSettingsOpenCount += 1;
    },
    addCommandListener: commandEmitter.addListener,
  };
  return bridge satisfies NativeBridge;
}
