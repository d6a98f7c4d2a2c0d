import { createInitialData } from '@/domain/appData';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { logError } from '@/services/logError';
import type { Runtime } from '../runtime';
import type { HandsFreeState, ListeningStatus, Reply } from './state';

const RUNNING_STATUSES: ListeningStatus[] = ['starting', 'listening', 'interrupted', 'failed'];

export function updateHandsFree({ store }: Runtime, changes: Partial<HandsFreeState>): void {
  store.setState(({ handsFree }) => ({ handsFree: { ...handsFree, ...changes } }));
}

export function setHandsFreeEnabled(runtime: Runtime, isEnabled: boolean): void {
  updateHandsFree(runtime, { isEnabled });
}

/** Abandons an unfinished set-up, so that the microphone cannot open later unasked. */
export function disableHandsFreeIfBlocked(runtime: Runtime): void {
  const { status } = runtime.store.getState().handsFree;
  if (!RUNNING_STATUSES.includes(status)) setHandsFreeEnabled(runtime, false);
}

export function startDryRun(runtime: Runtime): void {
  const data = createInitialData(runtime.store.getState().data.profile.language);
  updateHandsFree(runtime, { dryRun: { data, replies: {} }, lastReply: null });
}

export function endDryRun(runtime: Runtime): void {
  updateHandsFree(runtime, { dryRun: null, lastReply: null });
}

export function retryListening(runtime: Runtime): void {
  updateHandsFree(runtime, { retryCount: runtime.store.getState().handsFree.retryCount + 1 });
}

export async function requestMicrophone(runtime: Runtime): Promise<void> {
  await runtime.services.speechRecognizer
    .requestPermission()
    .catch((error) => logError('Microphone permission request', error));
  retryListening(runtime);
}

export async function downloadSpeechModel(runtime: Runtime): Promise<void> {
  const { missingLocale } = runtime.store.getState().handsFree;
  if (!missingLocale) return;
  updateHandsFree(runtime, { download: 'requested' });
  try {
    await runtime.services.speechRecognizer.downloadModel(missingLocale);
    retryListening(runtime);
  } catch (error) {
    logError(`Speech model download for ${missingLocale}`, error);
    updateHandsFree(runtime, { download: 'failed' });
  }
}

/** Shows and speaks `reply`, with the microphone closed so that the app cannot hear itself. */
export async function speakReply(runtime: Runtime, reply: Reply): Promise<void> {
  const { store, services } = runtime;
  updateHandsFree(runtime, { lastReply: reply, isSpeaking: true });
  await services.speechSynthesizer
    .speak(reply.text, LANGUAGE_TAGS[store.getState().data.profile.language])
    .catch((error) => logError('Spoken reply', error));
  const { lastReply } = store.getState().handsFree;
  const isSuperseded = lastReply !== null && lastReply !== reply;
  if (!isSuperseded) updateHandsFree(runtime, { isSpeaking: false });
}
