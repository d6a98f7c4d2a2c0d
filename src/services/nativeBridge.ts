import { requireNativeModule, type NativeModule } from 'expo';
import type {
  DisplayState,
  LabourBridgeFunctions,
  QueuedCommand,
  SurfaceStatus,
} from '@/background/contract';
import type { Unsubscribe } from './types';

/** The queue of commands from outside the app, and the surfaces that native code draws. */
export interface NativeBridge {
  /** Rejects when the queue is unreadable. */
  readQueue(): Promise<QueuedCommand[]>;
  /** Stores `snapshot`, deletes the acknowledged commands and shows `display`, in that order. */
  commitSnapshot(
    snapshot: string,
    acknowledgedCommandIds: string[],
    display: DisplayState | null,
  ): Promise<void>;
  /** Deletes the queue and the snapshot, and clears the live display and the watch. */
  clearAll(): Promise<void>;
  getSurfaceStatus(): Promise<SurfaceStatus>;
  /** Android only; offered while `SurfaceStatus.canScheduleExactAlarms` is false. */
  openExactAlarmSettings(): Promise<void>;
  /** `listener` runs after native code has queued and processed a command. */
  addCommandListener(listener: () => void): Unsubscribe;
}

type LabourBridgeModule = InstanceType<typeof NativeModule<{ onCommandQueued(): void }>> &
  LabourBridgeFunctions;

export function requireLabourBridgeModule(): LabourBridgeModule {
  return requireNativeModule<LabourBridgeModule>('LabourBridge');
}

export function createNativeBridge(): NativeBridge {
  const nativeModule = requireLabourBridgeModule();
  return {
    readQueue: async () => JSON.parse(await nativeModule.readQueue()),
    commitSnapshot: (snapshot, acknowledgedCommandIds, display) =>
      nativeModule.commitSnapshot(
        snapshot,
        acknowledgedCommandIds,
        display && JSON.stringify(display),
      ),
    clearAll: () => nativeModule.clearAll(),
    getSurfaceStatus: async () => JSON.parse(await nativeModule.getSurfaceStatus()),
    openExactAlarmSettings: () => nativeModule.openExactAlarmSettings(),
    addCommandListener(listener) {
      const subscription = nativeModule.addListener('onCommandQueued', listener);
      return () => subscription.remove();
    },
  };
}
