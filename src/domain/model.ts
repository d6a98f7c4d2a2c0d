/** The stored data model. Every instant is in epoch milliseconds. */

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PHASES = ['early', 'active', 'transition'] as const;
export type Phase = (typeof PHASES)[number];

export const SOURCES = ['phone', 'voice', 'watch'] as const;
export type Source = (typeof SOURCES)[number];

export const ALERT_TYPES = [
  'membranesRuptured',
  'preterm',
  'frequentContractions',
  'longContraction',
  'fiveOneOne',
  'regularPattern',
  'departureDue',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const WATERS_COLOURS = ['clear', 'green', 'brown', 'bloody'] as const;
export type WatersColour = (typeof WATERS_COLOURS)[number];

export const WEATHER_SEVERITIES = ['none', 'moderate', 'severe'] as const;
export type WeatherSeverity = (typeof WEATHER_SEVERITIES)[number];

export interface Profile {
  id: string;
  firstBaby: boolean;
  previousBirths: number;
  language: Language;
  /** Null until the not-medical-advice notice is accepted; the app shows onboarding until then. */
  disclaimerAcceptedAt: number | null;
  textScale: number;
  /** A calendar date as `yyyy-MM-dd`, so that it survives a change of time zone. */
  dueDate: string | null;
  /** Null selects the number of the device's region. */
  emergencyNumber: string | null;
  /** False after the short onboarding, until the remaining questions are answered. */
  isSetupComplete: boolean;
}

export interface Hospital {
  id: string;
  name: string;
  lat: number | null;
  lon: number | null;
  driveMinutes: number;
  phoneNumber: string | null;
  source: 'search' | 'manual';
}

export interface Waters {
  brokeAt: number;
  colour: WatersColour;
}

export interface Labour {
  id: string;
  startedAt: number;
  endedAt: number | null;
  birthAt: number | null;
  status: 'active' | 'completed' | 'cancelled';
  phase: Phase;
  arrivedAt: number | null;
  waters: Waters | null;
  notifiedAlertTypes: AlertType[];
  dismissedAlertTypes: AlertType[];
  /** The latest Stop at which alerts were evaluated. An episode that began later is a new one. */
  alertsEvaluatedAt: number | null;
}

export interface Contraction {
  id: string;
  labourId: string;
  startAt: number;
  endAt: number | null;
  durationSec: number;
  /** From the previous start in the same labour to this one. */
  intervalSec: number | null;
  intensity: number | null;
  source: Source;
  /** True when the app, not the user, chose `endAt`. */
  isDurationUnreliable: boolean;
}

export type CompletedContraction = Contraction & { endAt: number };

export interface Prediction {
  labourId: string;
  computedAt: number;
  etaEarliest: number;
  etaLatest: number;
  confidence: number;
}

export interface Departure {
  labourId: string;
  leaveBy: number;
  weatherBufferMin: number;
  trafficBufferMin: number;
  weatherFetchedAt: number | null;
  alertSummary: string | null;
}

export interface WeatherReport {
  severity: WeatherSeverity;
  summary: string;
  fetchedAt: number;
}

export interface WeatherCache extends WeatherReport {
  /** False once a refresh has failed or the phone has gone offline. */
  isUsable: boolean;
}

export interface PastBirth {
  /** Equal to the labour's id when the birth was timed in the app. */
  id: string;
  startAt: number | null;
  birthAt: number | null;
  hours: number;
}

export interface Command {
  id: string;
  type: 'start' | 'stop';
  source: Source;
  issuedAt: number;
}
