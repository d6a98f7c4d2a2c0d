import type { SpeechAvailability } from '@/services/speechRecognizer';
import { createActiveLabour, createReadyData, LABOUR_SCENARIOS } from './labourScenarios';
import type { Scenario } from './scenario';

function withRecognizer(status: SpeechAvailability['status'], scenario: Scenario): Scenario {
  return (now, fakes) => {
    fakes.speechRecognizer.status = status;
    return scenario(now, fakes);
  };
}

export const VOICE_SCENARIOS: Record<string, Scenario> = {
  'voice-ready': withRecognizer('ready', createReadyData),
  'voice-active': withRecognizer('ready', createActiveLabour),
  'voice-five-one-one': withRecognizer('ready', LABOUR_SCENARIOS['five-one-one']!),
  'voice-denied': withRecognizer('denied', createActiveLabour),
  'voice-model-missing': withRecognizer('modelMissing', createReadyData),
  'voice-unsupported': withRecognizer('unsupported', createReadyData),
  'surfaces-off': (_now, { nativeBridge }) => {
    nativeBridge.surfaceStatus.isLiveDisplayAllowed = false;
    nativeBridge.surfaceStatus.watch = 'appNotInstalled';
    return createReadyData();
  },
};
