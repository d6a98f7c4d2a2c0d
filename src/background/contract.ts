/**
 * The JSON exchanged between TypeScript and the Swift and Kotlin code.
 * Times are epoch milliseconds. Every property is always present; an absent value is `null`.
 */
import type { Command, Phase } from '@/domain/model';
import type { NotificationContent, ScheduledNotification } from '@/presenters/notificationTypes';

/** One file of the native queue. */
export interface QueuedCommand extends Command {
  /** True once native code has posted the alerts that this command raised. */
  isProcessed: boolean;
}

/** The argument of `processCommandQueue`. */
export interface ProcessorInput {
  /** The string last passed to `commitSnapshot`, opaque to native code; null before onboarding. */
  snapshot: string | null;
  commands: QueuedCommand[];
  now: number;
  /** The id of the queued command whose outcome `spokenReply` describes. */
  replyCommandId: string | null;
  /** True when `spokenReply` answers "How far apart are they?". */
  isQuery: boolean;
  /** BCP 47 tag that selects the reply's language while `snapshot` is null. */
  deviceLanguageTag: string;
}

/** The result of `processCommandQueue`. */
export interface ProcessorOutput {
  spokenReply: string | null;
  /** BCP 47 tag of `spokenReply`, for speech synthesis. */
  languageTag: string;
  /** Null when no labour is active, which ends the Live Activity and the ongoing notification. */
  display: DisplayState | null;
  /** Notifications to post at once. */
  alerts: NotificationContent[];
  /** Every pending notification whose id starts with `schedule.`; others with that prefix are cancelled. */
  schedule: ScheduledNotification[];
}

/** What the lock screen, the Dynamic Island and the watch show, as text in the app's language. */
export interface DisplayState {
  labourId: string;
  phase: Phase;
  phaseText: string;
  runningStartAt: number | null;
  lastStartAt: number | null;
  /** The last interval as `m:ss`; null with fewer than two contractions. */
  lastIntervalText: string | null;
  /** For screen readers: "4 minutes 5 seconds apart". */
  lastIntervalSpokenText: string | null;
  /** "Last began 03:09"; null before the first contraction. */
  lastStartText: string | null;
  /** The headline of the alert that Home shows. */
  alertText: string | null;
  /** When to switch to the stale layout: 10 min after a running start, else 30 min after the last. */
  staleAt: number;
  labels: DisplayLabels;
}

export interface DisplayLabels {
  /** Caption of the running timer: "Contraction". */
  running: string;
  /** Caption of `lastIntervalText`: "apart". */
  interval: string;
  /** Shown in place of a null `lastIntervalText`. */
  noInterval: string;
  /** Shown from `staleAt` on. */
  stale: string;
  start: string;
  stop: string;
}

export interface SurfaceStatus {
  /** iOS: Live Activities are allowed. Android: the ongoing notification is allowed. */
  isLiveDisplayAllowed: boolean;
  /** Null on Android, where pairing is not visible to the app. */
  watch: 'unpaired' | 'appNotInstalled' | 'ready' | null;
  /** Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

/**
 * The functions of the Expo module `LabourBridge`. All but `completeHeadlessTask` run on the native
 * serial queue that also appends and processes commands. The module emits `onCommandQueued`, with
 * no payload, after it has processed a command.
 */
export interface LabourBridgeFunctions {
  /** Resolves to the JSON of `QueuedCommand[]`. Rejects when the queue is unreadable. */
  readQueue(): Promise<string>;
  /** Writes `snapshot`, then deletes the acknowledged commands, then shows `displayJson`. */
  commitSnapshot(
    snapshot: string,
    acknowledgedCommandIds: string[],
    displayJson: string | null,
  ): Promise<void>;
  /** Deletes the queue and the snapshot, and clears the live display and the watch. */
  clearAll(): Promise<void>;
  /** Resolves to the JSON of `SurfaceStatus`. */
  getSurfaceStatus(): Promise<string>;
  /** Android only. */
  openExactAlarmSettings(): Promise<void>;
  /** Android only: returns the JSON of `ProcessorOutput` to the waiting native caller. */
  completeHeadlessTask(requestId: string, outputJson: string): void;
}
