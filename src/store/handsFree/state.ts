import type { AppData } from '@/domain/appData';
import type { VoiceCommandType } from '@/domain/speech/phraseMatcher';

/** The user must act before listening can begin. */
export type BlockedStatus = 'permissionNeeded' | 'denied' | 'unsupported' | 'modelMissing';

/** `interrupted` and `failed` are retried without the user. */
export type ListeningStatus =
  'off' | 'starting' | 'listening' | 'interrupted' | 'failed' | BlockedStatus;

export interface Reply {
  /** Null when the app speaks unprompted. */
  commandType: VoiceCommandType | null;
  text: string;
}

/** Scratch data that voice commands change in place of the stored data. */
export interface DryRun {
  data: AppData;
  replies: Partial<Record<VoiceCommandType, string>>;
}

export interface HandsFreeState {
  isEnabled: boolean;
  dryRun: DryRun | null;
  status: ListeningStatus;
  /** The locale to download while `status` is `modelMissing`. */
  missingLocale: string | null;
  download: 'none' | 'requested' | 'failed';
  /** Incremented to check availability again at once. */
  retryCount: number;
  lastReply: Reply | null;
  /** The microphone is closed while `lastReply` is being spoken. */
  isSpeaking: boolean;
}

export const INITIAL_HANDS_FREE_STATE: HandsFreeState = {
  isEnabled: false,
  dryRun: null,
  status: 'off',
  missingLocale: null,
  download: 'none',
  retryCount: 0,
  lastReply: null,
  isSpeaking: false,
};
