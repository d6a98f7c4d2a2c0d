import { getAlertConditions } from './alertConditions';
import type { AppData } from './appData';
import {
  getArrivalStatus,
  getDeparturePlan,
  type ArrivalStatus,
  type DeparturePlan,
} from './departure';
import type { AlertType, Labour } from './model';
import { getContractionPattern, type ContractionPattern } from './pattern';
import { getForecast, type Forecast } from './prediction';
import { hasUrgentWaters } from './waters';

/** `departureDue` is shown on the departure card, never as the alert on Home. */
export type HomeAlertType = Exclude<AlertType, 'departureDue'>;

export interface LabourSummary extends ContractionPattern {
  forecast: Forecast | null;
  departure: DeparturePlan | null;
  arrivalStatus: ArrivalStatus;
  /** Every alert type whose condition holds, dismissed or not. */
  alertConditions: AlertType[];
  /** The highest-priority condition that is not dismissed. */
  visibleAlert: HomeAlertType | null;
}

const URGENT_WATERS_PRIORITY: HomeAlertType[] = [
  'membranesRuptured',
  'preterm',
  'frequentContractions',
  'longContraction',
  'fiveOneOne',
  'regularPattern',
];
const CLEAR_WATERS_PRIORITY: HomeAlertType[] = [
  'preterm',
  'frequentContractions',
  'longContraction',
  'membranesRuptured',
  'fiveOneOne',
  'regularPattern',
];

/** The one derivation behind every screen, notification, spoken reply and outside surface. */
export function summarizeLabour(data: AppData, now: number): LabourSummary {
  const pattern = getContractionPattern(data, now);
  const forecast = getForecast(data, pattern, now);
  const departure = getDeparturePlan(data, pattern, forecast, now);
  const arrivalStatus = getArrivalStatus(pattern);
  const { profile } = data;
  const alertConditions = getAlertConditions({ profile, pattern, departure, arrivalStatus, now });
  const visibleAlert = getVisibleAlert(pattern.labour, alertConditions);
  return { ...pattern, forecast, departure, arrivalStatus, alertConditions, visibleAlert };
}

function getVisibleAlert(labour: Labour | null, conditions: AlertType[]): HomeAlertType | null {
  if (!labour) return null;
  const priority = hasUrgentWaters(labour) ? URGENT_WATERS_PRIORITY : CLEAR_WATERS_PRIORITY;
  const isVisible = (type: AlertType) =>
    conditions.includes(type) && !labour.dismissedAlertTypes.includes(type);
  return priority.find(isVisible) ?? null;
}
