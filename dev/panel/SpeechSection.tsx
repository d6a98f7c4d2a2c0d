import { VOICE_COMMAND_TYPES } from '@/domain/speech/phraseMatcher';
import { LANGUAGES } from '@/domain/model';
import { getTranslator } from '@/i18n/translator';
import { PanelSection, type PanelProps } from './PanelSection';

const STATUSES = ['ready', 'permissionNeeded', 'denied', 'modelMissing', 'unsupported'] as const;

export function SpeechSection({ fakes: { speechRecognizer, device } }: PanelProps) {
  const sayActions = VOICE_COMMAND_TYPES.map((type) => {
    function sayPhrase() {
      const language = LANGUAGES.find((code) => speechRecognizer.session?.locale.startsWith(code));
      if (language) speechRecognizer.say(getTranslator(language)(`handsFree.phrases.${type}`));
    }
    return [`Say ${type}`, sayPhrase];
  });
  const statusActions = STATUSES.map((status) => {
    function setStatus() {
      speechRecognizer.status = status;
      device.setForeground(false);
      device.setForeground(true);
    }
    return [status, setStatus];
  });
  return (
    <>
      <PanelSection
        title="Hands-free speech"
        actions={{
          ...Object.fromEntries(sayActions),
          'Begin a call': () => speechRecognizer.setCallActive(true),
          'End the call': () => speechRecognizer.setCallActive(false),
        }}
      />
      <PanelSection title="Speech recogniser" actions={Object.fromEntries(statusActions)} />
    </>
  );
}
