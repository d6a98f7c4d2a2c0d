import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { AVERAGED_CONTRACTION_COUNT, getAverages, type Averages } from '@/domain/averages';
import { isCompleted, sortAndLinkContractions } from '@/domain/contractions';
import { getGestationWeeks } from '@/domain/gestation';
import type { CompletedContraction, Profile, Waters } from '@/domain/model';
import type { LabourSummary } from '@/domain/summary';
import type { Localizer } from '@/i18n/localizer';
import type { Translate } from '@/i18n/translator';
import { formatSpokenDuration } from './formatDuration';
import { formatClockTime, formatDay } from './formatTime';

/** What to read aloud on the phone. It states only what the user has entered or timed. */
export function formatMidwifeReport(
  localizer: Localizer,
  profile: Profile,
  summary: LabourSummary,
  now: number,
): string {
  const waters = summary.labour?.waters;
  return [
    ...describePregnancy(localizer.t, profile, now),
    ...describeContractions(localizer, summary, now),
    waters && describeWaters(localizer, waters, now),
  ]
    .filter(Boolean)
    .join(' ');
}

function describePregnancy(t: Translate, profile: Profile, now: number) {
  const weekCount = getGestationWeeks(profile.dueDate, now);
  const parity = profile.firstBaby
    ? t('help.report.firstBaby')
    : t('help.report.previousBirths', { count: profile.previousBirths });
  // Until setup is complete, a true `firstBaby` is a default and not an answer.
  const isParityKnown = profile.isSetupComplete || !profile.firstBaby;
  return [
    isParityKnown && parity,
    weekCount !== null && t('help.report.weeks', { count: weekCount }),
  ];
}

function describeContractions(localizer: Localizer, summary: LabourSummary, now: number) {
  const { t } = localizer;
  const { episode, episodeStartAt, lastStartAt, isStale } = summary;
  if (episodeStartAt === null || lastStartAt === null) return [t('help.report.noneTimed')];
  const began = t('help.report.began', { when: formatWhen(localizer, episodeStartAt, now) });
  if (episode.length === 0) return [began, t('help.report.firstRunning')];

  const averages = getEpisodeAverages(episode);
  const hasSeveral = episode.length > 1;
  return [
    began,
    describeRhythm(t, averages, isStale ? 'past' : 'present'),
    averages.intensity !== null &&
      t('help.report.intensity', { intensity: Math.round(averages.intensity) }),
    ...(hasSeveral ? describeWarnings(t, summary) : []),
    hasSeveral &&
      isStale &&
      t('help.report.lastTimed', { when: formatWhen(localizer, lastStartAt, now) }),
  ];
}

/** Relinking drops the first interval, which spans the gap since an earlier episode. */
function getEpisodeAverages(episode: CompletedContraction[]): Averages {
  const recent = episode.slice(-(AVERAGED_CONTRACTION_COUNT + 1));
  return getAverages(sortAndLinkContractions(recent).filter(isCompleted));
}

function describeRhythm(t: Translate, averages: Averages, tense: 'present' | 'past'): string {
  const { intervalSec, durationSec } = averages;
  const duration =
    durationSec === null ? null : t('format.spoken.seconds', { count: Math.round(durationSec) });
  if (intervalSec === null) {
    return duration ? t('help.report.oneWithDuration', { duration }) : t('help.report.one');
  }
  const interval = formatSpokenDuration(t, intervalSec);
  return duration
    ? t(`help.report.rhythm.${tense}`, { interval, duration })
    : t(`help.report.interval.${tense}`, { interval });
}

function describeWarnings(t: Translate, { alertConditions, latest }: LabourSummary) {
  return [
    alertConditions.includes('frequentContractions') && t('help.report.frequent'),
    alertConditions.includes('longContraction') &&
      latest &&
      t('help.report.long', { duration: formatSpokenDuration(t, latest.durationSec) }),
  ];
}

function describeWaters(localizer: Localizer, { colour, brokeAt }: Waters, now: number): string {
  return localizer.t(`help.report.waters.${colour}`, { when: formatWhen(localizer, brokeAt, now) });
}

/** `at 02:15`, `yesterday at 22:40` or `on Sat 4 Aug at 22:40`, for use inside a sentence. */
function formatWhen(localizer: Localizer, at: number, now: number): string {
  const { t } = localizer;
  const time = formatClockTime(localizer, at);
  const elapsedDayCount = differenceInCalendarDays(now, at);
  if (elapsedDayCount <= 0) return t('help.report.when.today', { time });
  if (elapsedDayCount === 1) return t('help.report.when.yesterday', { time });
  return t('help.report.when.earlier', { time, day: formatDay(localizer, at, now) });
}
