import type { AppData } from '@/domain/appData';
import type { Unsubscribe } from '@/services/types';
import { setHandsFreeEnabled } from '@/store/handsFree/actions';
import { createFakes } from '../../dev/createFakes';
import { createOnboardedData } from '../../dev/scenarios/builders';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';
import { NOW } from '../constants';
import { startApp } from '../launchRuntime';

let stopRuntime: Unsubscribe | undefined;
afterEach(() => stopRuntime?.());

export async function advanceTimers(ms = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(ms);
}

/** Starts the whole runtime on fakes, without a UI, and turns hands-free mode on. */
export async function startHandsFree(
  status: ReturnType<typeof createFakes>['speechRecognizer']['status'] = 'ready',
  data: AppData = createOnboardedData(),
) {
  jest.useFakeTimers({ now: NOW });
  const fakes = createFakes();
  const recognizer = fakes.speechRecognizer;
  recognizer.status = status;
  await replaceStoredData(fakes.storage, data);
  const runtime = startApp(fakes);
  stopRuntime = runtime.kill;
  await advanceTimers();
  setHandsFreeEnabled(runtime, true);
  await advanceTimers();
  return {
    fakes,
    runtime,
    recognizer,
    spokenTexts: fakes.speechSynthesizer.spokenTexts,
    getStatus: () => runtime.store.getState().handsFree.status,
    getContractions: () => runtime.store.getState().data.contractions,
    /** Says `text`, then lets `pauseSec` pass. */
    async sayPhrase(text: string, pauseSec = 0) {
      recognizer.say(text);
      await advanceTimers(pauseSec * 1000);
    },
  };
}
