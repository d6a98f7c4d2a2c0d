/** Reads a reply in the Dark Sky format. */
import type { WeatherReport, WeatherSeverity } from '@/domain/model';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { readArray, readObject, readText } from './jsonValues';

type JsonObject = Record<string, unknown>;

/** The unit systems that give precipitation in mm/h. */
const METRIC_UNITS = ['si', 'ca', 'uk', 'uk2'];
const SEVERE_ALERT_LEVELS = ['extreme', 'severe', 'warning'];

/** The lowest intensity of each severity, in mm/h of liquid equivalent. */
const RAIN_THRESHOLDS = { moderate: 2.5, severe: Infinity };
const THRESHOLDS_BY_TYPE = new Map([
  ['snow', { moderate: 1, severe: 2.5 }],
  ['sleet', { moderate: 0.1, severe: 1 }],
  ['mixed', { moderate: 0.1, severe: 1 }],
  ['ice', { moderate: 0.1, severe: 0.1 }],
]);

/** The worst of now and the next hour. Throws when the reply says nothing about either. */
export function parseForecast(body: unknown, now: number): WeatherReport {
  const forecast = readObject(body);
  const alert = readArray(forecast.alerts)
    .map(readObject)
    .find((candidate) => isSevereAlert(candidate, now));
  if (alert) return { severity: 'severe', summary: readText(alert.title), fetchedAt: now };

  const units = readText(readObject(forecast.flags).units);
  if (!METRIC_UNITS.includes(units)) throw new Error(`flags.units is "${units}"; expected "si"`);
  const severities = getDataPoints(forecast, now).map(getPointSeverity);
  const severity = (['severe', 'moderate', 'none'] as const).find((candidate) =>
    severities.includes(candidate),
  );
  if (!severity) throw new Error('The forecast has no usable precipIntensity');
  return { severity, summary: '', fetchedAt: now };
}

/** Null for a missing value, which the format writes as -999. */
function readMeasurement(value: unknown): number | null {
  return typeof value === 'number' && value >= 0 ? value : null;
}

function readInstant(value: unknown): number | null {
  const seconds = readMeasurement(value);
  return seconds === null ? null : seconds * SECOND_MS;
}

function isSevereAlert({ severity, time, expires }: JsonObject, now: number): boolean {
  return (
    SEVERE_ALERT_LEVELS.includes(readText(severity).toLowerCase()) &&
    (readInstant(time) ?? now) <= now + HOUR_MS &&
    (readInstant(expires) ?? Infinity) > now
  );
}

function getDataPoints({ currently, minutely, hourly }: JsonObject, now: number): JsonObject[] {
  const upcomingPoints = [minutely, hourly]
    .flatMap((block) => readArray(readObject(block).data))
    .map(readObject)
    // An hourly point is stamped with the start of its hour, so the current one lies in the past.
    .filter(({ time }) => Math.abs((readInstant(time) ?? Infinity) - now) < HOUR_MS);
  return [readObject(currently), ...upcomingPoints];
}

function getPointSeverity({ precipIntensity, precipType }: JsonObject): WeatherSeverity | null {
  const intensity = readMeasurement(precipIntensity);
  if (intensity === null) return null;
  const thresholds = THRESHOLDS_BY_TYPE.get(readText(precipType).toLowerCase()) ?? RAIN_THRESHOLDS;
  if (intensity >= thresholds.severe) return 'severe';
  return intensity >= thresholds.moderate ? 'moderate' : 'none';
}
