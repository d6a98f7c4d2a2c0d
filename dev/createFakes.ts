import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/storage/repository';
import { createFakeNotifier } from '../test/fakeNotifier';
import { createFakeClock } from './fakeClock';
import { createFakeDevice } from './fakeDevice';
import { createFakeHospitalSearch } from './fakeHospitals';
import { createFakeLocationSource } from './fakeLocation';
import { createFakeNativeBridge } from './fakeNativeBridge';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeHaptics, createFakeLinks, createFakeSpeechSynthesizer } from './fakeOutputs';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeStorage, createMemoryStorage } from './fakeStorage';
import { createFakeWeatherSource } from './fakeWeather';

export type Fakes = ReturnType<typeof createFakes>;

/** A controllable stand-in for every service but the date picker. Runs in plain Node too. */
export function createFakes(backingStorage: KeyValueStorage = createMemoryStorage()) {
  const clock = createFakeClock();
  const notifier = createFakeNotifier(clock);
  return {
    clock,
    notifier,
    storage: createFakeStorage(backingStorage),
    device: createFakeDevice(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    nativeBridge: createFakeNativeBridge(clock, notifier),
    speechRecognizer: createFakeSpeechRecognizer(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    network: createFakeNetwork(),
    locationSource: createFakeLocationSource(),
    weatherSource: createFakeWeatherSource(clock),
    hospitalSearch: createFakeHospitalSearch(),
  } satisfies Omit<Services, 'DateTimePicker'>;
}
