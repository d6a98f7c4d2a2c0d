import { MAX_DURATION_MS } from '@/domain/contractions';
import { STALE_MS } from '@/domain/pattern';
import type { LabourSummary } from '@/domain/summary';
import type { Localizer } from '@/i18n/localizer';
import { getVisibleAlertText } from './alertText';
import { formatSpokenDuration, formatStopwatch } from './formatDuration';
import { formatClockTime } from './formatTime';

/** The `DisplayState` of the native contract, or null when no labour is active. */
export function getDisplayState(localizer: Localizer, summary: LabourSummary) {
  const { t } = localizer;
  const { labour, phase, running, lastStartAt, lastIntervalSec } = summary;
  if (!labour) return null;
  return {
    labourId: labour.id,
    phase,
    phaseText: t(`timer.phase.${phase}`),
    runningStartAt: running?.startAt ?? null,
    lastStartAt,
    lastIntervalText: lastIntervalSec === null ? null : formatStopwatch(lastIntervalSec),
    lastIntervalSpokenText:
      lastIntervalSec === null
        ? null
        : t('surfaces.spokenInterval', { duration: formatSpokenDuration(t, lastIntervalSec) }),
    lastStartText:
      lastStartAt === null
        ? null
        : t('surfaces.lastStart', { time: formatClockTime(localizer, lastStartAt) }),
    alertText: getVisibleAlertText(t, summary)?.title ?? null,
    staleAt: running
      ? running.startAt + MAX_DURATION_MS
      : (lastStartAt ?? labour.startedAt) + STALE_MS,
    labels: {
      running: t('surfaces.running'),
      interval: t('surfaces.interval'),
      noInterval: t(lastStartAt === null ? 'timer.noneYet' : 'surfaces.noInterval'),
      stale: t(running ? 'surfaces.staleRunning' : 'surfaces.staleIdle'),
      start: t('timer.start'),
      stop: t('timer.stop'),
    },
  };
}
