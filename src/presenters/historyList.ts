import { startOfDay } from 'date-fns/startOfDay';
import { isRunning } from '@/domain/contractions';
import type { Contraction } from '@/domain/model';
import type { Localizer } from '@/i18n/localizer';
import { formatSpokenDuration } from './formatDuration';
import { formatDayAndTime } from './formatTime';

interface DaySection {
  key: string;
  dayStartAt: number;
  data: Contraction[];
}

/** Splits a sorted log by local calendar day, with days and contractions newest first. */
export function groupByDay(contractions: readonly Contraction[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const contraction of [...contractions].reverse()) {
    const section = sections.at(-1);
    if (section && contraction.startAt >= section.dayStartAt) {
      section.data.push(contraction);
    } else {
      const dayStartAt = startOfDay(contraction.startAt).getTime();
      sections.push({ key: String(dayStartAt), dayStartAt, data: [contraction] });
    }
  }
  return sections;
}

/** Everything that a row of History shows, in words for a screen reader. */
export function describeContraction(
  localizer: Localizer,
  contraction: Contraction,
  now: number,
): string {
  const { t } = localizer;
  const { startAt, durationSec, intervalSec, intensity, source } = contraction;
  return [
    t('history.row.began', { time: formatDayAndTime(localizer, startAt, now) }),
    isRunning(contraction)
      ? t('history.row.running')
      : t('history.row.lasted', { duration: formatSpokenDuration(t, durationSec) }),
    contraction.isDurationUnreliable && t('history.row.flagged'),
    intervalSec !== null &&
      t('history.row.apart', { duration: formatSpokenDuration(t, intervalSec) }),
    intensity !== null && t('history.row.strength', { value: intensity }),
    source !== 'phone' && t(`history.source.${source}`),
  ]
    .filter(Boolean)
    .join(', ');
}
