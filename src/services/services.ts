import type { KeyValueStorage } from '@/storage/repository';
import type { Clock } from './clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './device';
import type { Haptics } from './haptics';
import type { HospitalSearch } from './hospitalSearch';
import type { Links } from './links';
import type { LocationSource } from './locationSource';
import type { NativeBridge } from './nativeBridge';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { WeatherSource } from './weatherSource';

/** Everything that the app needs from outside itself. An entry point creates them. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  device: Device;
  haptics: Haptics;
  links: Links;
  notifier: Notifier;
  nativeBridge: NativeBridge;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  network: Network;
  locationSource: LocationSource;
  weatherSource: WeatherSource;
  hospitalSearch: HospitalSearch;
  DateTimePicker: DateTimePicker;
}
