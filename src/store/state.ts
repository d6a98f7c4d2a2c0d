import { createInitialData, type AppData } from '@/domain/appData';
import { resolveLanguage } from '@/domain/profile';
import { summarizeLabour, type LabourSummary } from '@/domain/summary';
import type { DeviceSettings } from '@/services/device';
import type { PermissionStatus } from '@/services/types';
import { INITIAL_BREATHING_STATE, type BreathingState } from './breathing/state';
import { INITIAL_HANDS_FREE_STATE, type HandsFreeState } from './handsFree/state';
import { INITIAL_REMINDERS_STATE, type RemindersState } from './reminders/state';
import { INITIAL_TRAVEL_STATE, type TravelState } from './travel/state';

export type DataUpdate = (data: AppData) => AppData;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** What the screens hold in memory about the user's session. "Delete all data" resets it. */
export interface SessionState {
  toast: Toast | null;
  /** The contraction that the intensity card asks about. */
  ratingContractionId: string | null;
  /** The last accepted press of a Start or Stop button. */
  lastPressAt: number | null;
  /** True from accepting the notice until the last onboarding step. */
  isOnboardingInProgress: boolean;
  hasRequestedNotifications: boolean;
  hasCorruptionNotice: boolean;
  hasWriteFailed: boolean;
  /** Updates made before storage could be read, to replay on the loaded data. */
  pendingUpdates: DataUpdate[];
  handsFree: HandsFreeState;
  breathing: BreathingState;
  reminders: RemindersState;
}

export interface AppState extends SessionState {
  data: AppData;
  /** `summarizeLabour(data, now)`. */
  summary: LabourSummary;
  /** Advances with each change and every 15 s. Ticking digits read the clock instead. */
  now: number;
  /** Nothing is written unless this is `ready`. */
  storageStatus: 'loading' | 'unreadable' | 'ready' | 'deleting';
  /** The last data known to be whole in storage. */
  savedData: AppData | null;
  /** False until the first read of the native command queue has succeeded or failed. */
  hasReadCommandQueue: boolean;
  deviceSettings: DeviceSettings;
  isForeground: boolean;
  notificationPermission: PermissionStatus;
  travel: TravelState;
}

export const INITIAL_SESSION_STATE: SessionState = {
  toast: null,
  ratingContractionId: null,
  lastPressAt: null,
  isOnboardingInProgress: false,
  hasRequestedNotifications: false,
  hasCorruptionNotice: false,
  hasWriteFailed: false,
  pendingUpdates: [],
  handsFree: INITIAL_HANDS_FREE_STATE,
  breathing: INITIAL_BREATHING_STATE,
  reminders: INITIAL_REMINDERS_STATE,
};

export function createDefaultData(deviceSettings: DeviceSettings): AppData {
  return createInitialData(resolveLanguage(deviceSettings.languageTags));
}

export function createInitialState(deviceSettings: DeviceSettings, now: number): AppState {
  const data = createDefaultData(deviceSettings);
  return {
    ...INITIAL_SESSION_STATE,
    data,
    summary: summarizeLabour(data, now),
    now,
    storageStatus: 'loading',
    savedData: null,
    hasReadCommandQueue: false,
    deviceSettings,
    isForeground: true,
    notificationPermission: 'undetermined',
    travel: INITIAL_TRAVEL_STATE,
  };
}
