import { createBuiltInBagItems, type BagItem } from './bag';
import { DEFAULT_BREATHING_SETTINGS, type BreathingSettings } from './breathing';
import type {
  Contraction,
  Departure,
  Hospital,
  Labour,
  Language,
  PastBirth,
  Prediction,
  Profile,
  WeatherCache,
} from './model';
import { DEFAULT_REMINDERS, type FiredReminder, type Reminder } from './reminders';

/** Everything that the app stores. Updates replace a collection and never mutate it. */
export interface AppData {
  profile: Profile;
  hospital: Hospital | null;
  weather: WeatherCache | null;
  labours: Labour[];
  /** Sorted by `startAt` within each labour. */
  contractions: Contraction[];
  appliedCommandIds: string[];
  predictions: Prediction[];
  departures: Departure[];
  pastBirths: PastBirth[];
  reminders: Reminder[];
  reminderLog: FiredReminder[];
  bagItems: BagItem[];
  breathingSettings: BreathingSettings;
}

export function createInitialData(language: Language): AppData {
  return {
    profile: {
      id: 'profile',
      firstBaby: true,
      previousBirths: 0,
      language,
      disclaimerAcceptedAt: null,
      textScale: 1,
      dueDate: null,
      emergencyNumber: null,
      isSetupComplete: false,
    },
    hospital: null,
    weather: null,
    labours: [],
    contractions: [],
    appliedCommandIds: [],
    predictions: [],
    departures: [],
    pastBirths: [],
    reminders: DEFAULT_REMINDERS,
    reminderLog: [],
    bagItems: createBuiltInBagItems(),
    breathingSettings: DEFAULT_BREATHING_SETTINGS,
  };
}
