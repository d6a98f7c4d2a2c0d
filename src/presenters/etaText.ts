import { isSameDay } from 'date-fns/isSameDay';
import type { Prediction } from '@/domain/model';
import type { Localizer } from '@/i18n/localizer';
import { formatClockRange, formatDay, formatDayAndTime, roundEstimate } from './formatTime';

export interface EtaText {
  /** `08:00–14:25`. */
  range: string;
  /** `Tomorrow` or `Today – Tomorrow`; null when the whole range lies in today. */
  days: string | null;
  /** The range as a sentence, for screen readers. */
  label: string;
}

export function getEtaText(localizer: Localizer, prediction: Prediction, now: number): EtaText {
  const earliest = roundEstimate(prediction.etaEarliest);
  const latest = roundEstimate(prediction.etaLatest);
  const bounds = [earliest, latest];
  const dayNames = new Set(bounds.map((at) => formatDay(localizer, at, now)));
  return {
    range: formatClockRange(localizer, earliest, latest),
    days: bounds.every((at) => isSameDay(at, now)) ? null : [...dayNames].join(' – '),
    label: localizer.t('eta.rangeLabel', {
      earliest: formatDayAndTime(localizer, earliest, now),
      latest: formatDayAndTime(localizer, latest, now),
    }),
  };
}
