import type { SpeechAvailability, SpeechRecognizer } from '@/services/speechRecognizer';
import type { SessionEndReason, SessionOptions } from '@/services/speechSession';

type Status = SpeechAvailability['status'];

export function createFakeSpeechRecognizer() {
  const recognizer = {
    status: 'permissionNeeded' as Status,
    /** What `status` becomes when the user answers the microphone prompt. */
    statusAfterPrompt: 'ready' as Status,
    downloadResult: 'installed' as 'installed' | 'scheduled' | 'failed',
    /** Makes each new session fail, as during a call. */
    isMicrophoneBusy: false,
    /** The open session; null while the microphone is closed. */
    session: null as SessionOptions | null,

    async getAvailability([locale = '']: readonly string[]): Promise<SpeechAvailability> {
      return { status: recognizer.status, locale };
    },
    async requestPermission() {
      recognizer.status = recognizer.statusAfterPrompt;
    },
    async downloadModel(locale: string) {
      if (recognizer.downloadResult === 'failed') throw new Error(`No network for ${locale}`);
      if (recognizer.downloadResult === 'installed') recognizer.status = 'ready';
    },
    listen(session: SessionOptions) {
      recognizer.session = session;
      void Promise.resolve().then(() => {
        if (recognizer.session !== session) return;
        if (recognizer.isMicrophoneBusy) recognizer.endSession('failed');
        else session.onStart();
      });
      return () => {
        if (recognizer.session === session) recognizer.session = null;
      };
    },

    emitTranscript(text: string, isFinal = false) {
      recognizer.session?.onTranscript({ text, isFinal });
    },
    /** Emits an interim result for each word of `text`, then the final one. */
    say(text: string) {
      const words = text.split(' ');
      words.forEach((_, index) => recognizer.emitTranscript(words.slice(0, index + 1).join(' ')));
      recognizer.emitTranscript(text, true);
    },
    endSession(reason: SessionEndReason) {
      const { session } = recognizer;
      recognizer.session = null;
      session?.onEnd(reason);
    },
    setCallActive(isActive: boolean) {
      recognizer.isMicrophoneBusy = isActive;
      if (isActive) recognizer.endSession('interrupted');
    },
  };
  return recognizer satisfies SpeechRecognizer;
}
