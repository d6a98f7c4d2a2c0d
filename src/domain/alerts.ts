import { hasLabourSlowed } from './alertConditions';
import type { AppData } from './appData';
import { getActiveLabour, putLabour } from './labours';
import type { AlertType, Labour } from './model';
import type { LabourSummary } from './summary';

/** The waters are recorded by the user, so they need no notification. */
export type NotifiedAlertType = Exclude<AlertType, 'membranesRuptured'>;

interface AlertEvaluation {
  labour: Labour;
  /** The alerts to send, highest priority first. */
  alertTypes: NotifiedAlertType[];
}

/** Resets the alert types that may repeat, then records those that `summary` newly raises. */
export function evaluateAlertsAtStop(
  labour: Labour,
  summary: LabourSummary,
  stoppedAt: number,
): AlertEvaluation {
  const conditions = summary.alertConditions;
  const isNewEpisode =
    labour.alertsEvaluatedAt !== null &&
    summary.episodeStartAt !== null &&
    summary.episodeStartAt > labour.alertsEvaluatedAt;
  const isReset = (type: AlertType) =>
    isNewEpisode ||
    type === 'longContraction' ||
    (type === 'fiveOneOne' && !conditions.includes(type)) ||
    (type === 'departureDue' && hasLabourSlowed(summary));

  const retainedTypes = labour.notifiedAlertTypes.filter((type) => !isReset(type));
  const raisedTypes = conditions
    .filter((type) => type !== 'membranesRuptured')
    .filter((type) => !retainedTypes.includes(type));
  return {
    labour: {
      ...labour,
      notifiedAlertTypes: [...retainedTypes, ...raisedTypes],
      dismissedAlertTypes: labour.dismissedAlertTypes.filter(
        (type) => !isNewEpisode && type !== 'longContraction',
      ),
      alertsEvaluatedAt: Math.max(stoppedAt, labour.alertsEvaluatedAt ?? stoppedAt),
    },
    alertTypes: raisedTypes.filter(
      (type) => type !== 'regularPattern' || !conditions.includes('fiveOneOne'),
    ),
  };
}

export function dismissAlert(data: AppData, type: AlertType): AppData {
  const labour = getActiveLabour(data);
  if (!labour) return data;
  // 5-1-1 is a stricter form of the regular pattern, so dismissing it must not reveal that alert.
  const types: AlertType[] = type === 'fiveOneOne' ? [type, 'regularPattern'] : [type];
  const dismissedAlertTypes = [...new Set([...labour.dismissedAlertTypes, ...types])];
  return putLabour(data, { ...labour, dismissedAlertTypes });
}
