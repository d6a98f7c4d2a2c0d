import { VOICE_COMMAND_TYPES } from '@/domain/speech/phraseMatcher';
import { hasSameLanguage } from '@/domain/speech/rankLocales';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { createHandsFreeMatcher } from '@/presenters/voicePhrases';
import { logError } from '@/services/logError';
import type { SessionEndReason } from '@/services/speechSession';
import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import type { AppState } from '../state';
import { updateHandsFree } from './actions';
import { createCommandDetector } from './createCommandDetector';
import { executeVoiceCommand } from './executeVoiceCommand';

export const RESTART_DELAY_MS = 250;
export const RETRY_DELAY_MS = 3000;
/** Recognisers fail sporadically; only a run of failures is shown. */
const MAX_SILENT_FAILURE_COUNT = 2;

/** Keeps one recognition session open, in the current language, except while a reply is spoken. */
export function startListener(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  const t = selectTranslator(store.getState());
  const matchPhrase = createHandsFreeMatcher(store.getState().data.profile.language);
  const hints = VOICE_COMMAND_TYPES.map((type) => t(`handsFree.phrases.${type}`));
  let readyLocale: string | null = null;
  let failureCount = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeSession: Unsubscribe | undefined;

  async function checkAvailability() {
    const availability = await services.speechRecognizer
      .getAvailability(selectPreferredTags(store.getState()))
      .catch((error) => logError('Speech availability check', error));
    if (isStopped) return;
    if (!availability) return handleSessionEnd('failed');
    if (availability.status === 'ready') {
      readyLocale = availability.locale;
      return restartSession();
    }
    const missingLocale = availability.status === 'modelMissing' ? availability.locale : null;
    updateHandsFree(runtime, { status: availability.status, missingLocale });
    // Neither platform reports the end of a model download.
    if (missingLocale) timer = setTimeout(checkAvailability, RETRY_DELAY_MS);
  }

  function restartSession() {
    if (readyLocale === null) return;
    clearTimeout(timer);
    closeSession?.();
    closeSession = store.getState().handsFree.isSpeaking ? undefined : openSession(readyLocale);
  }

  function openSession(locale: string): Unsubscribe {
    const detector = createCommandDetector({
      matchPhrase,
      getNow: services.clock.getNow,
      onCommand: (command, issuedAt) => executeVoiceCommand(runtime, command, issuedAt),
      onOverflow: restartSession,
    });
    const stopListening = services.speechRecognizer.listen({
      locale,
      hints,
      onStart: () => updateHandsFree(runtime, { status: 'listening', download: 'none' }),
      onTranscript(transcript) {
        failureCount = 0;
        detector.addTranscript(transcript);
      },
      onEnd(reason) {
        handleSessionEnd(reason);
        detector.endUtterance();
      },
    });
    return () => {
      detector.cancel();
      stopListening();
    };
  }

  function handleSessionEnd(reason: SessionEndReason) {
    if (reason === 'finished') {
      failureCount = 0;
      timer = setTimeout(restartSession, RESTART_DELAY_MS);
      return;
    }
    readyLocale = null;
    failureCount += 1;
    // Until a call ends, each attempt to open the microphone fails.
    const isInterrupted =
      reason === 'interrupted' || store.getState().handsFree.status === 'interrupted';
    const isPaused = isInterrupted || failureCount > MAX_SILENT_FAILURE_COUNT;
    if (isPaused) updateHandsFree(runtime, { status: isInterrupted ? 'interrupted' : 'failed' });
    timer = setTimeout(checkAvailability, isPaused ? RETRY_DELAY_MS : RESTART_DELAY_MS);
  }

  const unsubscribe = store.subscribe(({ handsFree }, previous) => {
    if (handsFree.isSpeaking !== previous.handsFree.isSpeaking) restartSession();
  });
  void checkAvailability();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
    closeSession?.();
  };
}

/** The device's own variants of the app's language, such as `es-MX`, come before the default. */
function selectPreferredTags({ data, deviceSettings }: AppState): string[] {
  const defaultTag = LANGUAGE_TAGS[data.profile.language];
  const deviceTags = deviceSettings.languageTags.filter((tag) => hasSameLanguage(tag, defaultTag));
  return [...deviceTags, defaultTag];
}
