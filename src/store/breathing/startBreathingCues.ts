import { getBreathingSpan, type BreathingPhase } from '@/domain/breathing';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import type { AppState } from '../state';
import { stopBreathing } from './breathingActions';

/** A cue later than this, as after a suspension, would set the wrong pace. */
const MAX_CUE_DELAY_MS = 750;

/** Plays the haptic and the spoken cue at the start of each step, on whichever screen is open. */
export function startBreathingCues(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** `cuedStartAt` is the step that has had its cue, in case the timer fires early. */
  function scheduleCues(cuedStartAt?: number) {
    clearTimeout(timer);
    const { breathing, data, isForeground } = store.getState();
    if (breathing.startedAt === null || !isForeground) return;
    const now = services.clock.getNow();
    const span = getBreathingSpan(data.breathingSettings.pattern, breathing.startedAt, now);
    if (span.startAt !== cuedStartAt && now - span.startAt <= MAX_CUE_DELAY_MS) {
      playCue(runtime, span.phase);
    }
    timer = setTimeout(() => scheduleCues(span.startAt), span.endAt - now);
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.breathing !== previous.breathing || state.isForeground !== previous.isForeground) {
      scheduleCues();
    }
    if (state.breathing.startedAt !== null && hasRecordedBirth(state, previous)) {
      stopBreathing(runtime);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function playCue({ store, services }: Runtime, phase: BreathingPhase): void {
  const state = store.getState();
  const { breathingSettings, profile } = state.data;
  if (breathingSettings.hasHaptics) services.haptics.play('soft');
  if (breathingSettings.hasSpokenCues) {
    const text = selectTranslator(state)(`breathing.cue.${phase}`);
    void services.speechSynthesizer.speak(text, LANGUAGE_TAGS[profile.language]);
  }
}

function hasRecordedBirth({ data }: AppState, previous: AppState): boolean {
  const labourId = previous.summary.labour?.id;
  return data.labours.some(({ id, status }) => id === labourId && status === 'completed');
}
