import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from './clock';
import { NativeDateTimePicker } from './DateTimePicker';
import { systemDevice } from './device';
import { systemHaptics } from './haptics';
import { createHospitalSearch } from './hospitalSearch';
import { systemLinks } from './links';
import { systemLocationSource } from './locationSource';
import { createNativeBridge } from './nativeBridge';
import { systemNetwork } from './network';
import { createNotifier } from './notifier';
import type { Services } from './services';
import { createSpeechRecognizer } from './speechRecognizer';
import { systemSpeechSynthesizer } from './speechSynthesizer';
import { createWeatherSource } from './weatherSource';

/** The real adapters. They need a build that contains the app's native modules. */
export function createServices(): Services {
  return {
    clock: systemClock,
    storage: AsyncStorage,
    device: systemDevice,
    haptics: systemHaptics,
    links: systemLinks,
    notifier: createNotifier(),
    nativeBridge: createNativeBridge(),
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer: systemSpeechSynthesizer,
    network: systemNetwork,
    locationSource: systemLocationSource,
    weatherSource: createWeatherSource(process.env.EXPO_PUBLIC_WEATHER_URL_TEMPLATE),
    hospitalSearch: createHospitalSearch(process.env.EXPO_PUBLIC_HOSPITAL_SEARCH_URL_TEMPLATE),
    DateTimePicker: NativeDateTimePicker,
  };
}
