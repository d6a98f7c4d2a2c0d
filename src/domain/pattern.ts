import type { AppData } from './appData';
import { getAverages, type Averages } from './averages';
import { isCompleted, isRunning } from './contractions';
import { getActiveLabour, getLabourContractions } from './labours';
import type { CompletedContraction, Contraction, Labour, Phase } from './model';
import { detectPhase } from './phase';
import { HOUR_MS, MINUTE_MS } from './time';

export const STALE_MS = 30 * MINUTE_MS;
export const EPISODE_GAP_MS = 2 * HOUR_MS;

/** What the active labour's log says by itself, before any forecast or advice. */
export interface ContractionPattern {
  labour: Labour | null;
  /** The active labour's log, oldest first, with the running contraction. */
  contractions: Contraction[];
  completed: CompletedContraction[];
  running: Contraction | null;
  /** The latest completed contraction. */
  latest: CompletedContraction | null;
  /** The latest start, running or completed. */
  lastStartAt: number | null;
  /** The latest interval, which a running contraction already has. */
  lastIntervalSec: number | null;
  averages: Averages;
  phase: Phase;
  /** The completed contractions that started within 60 min before the end of `latest`. */
  lastHour: CompletedContraction[];
  /** The completed contractions since the last interval over 2 h. */
  episode: CompletedContraction[];
  /** Null only when no labour is active. */
  episodeStartAt: number | null;
  /** More than 30 min since the last start. */
  isStale: boolean;
  /** More than 2 h since the last start, or since a labour without contractions began. */
  isDormant: boolean;
}

export function getContractionPattern(data: AppData, now: number): ContractionPattern {
  const labour = getActiveLabour(data);
  const contractions = labour ? getLabourContractions(data, labour.id) : [];
  const completed = contractions.filter(isCompleted);
  const latest = completed.at(-1) ?? null;
  const last = contractions.at(-1);
  const averages = getAverages(completed);
  const episodeStartAt = findEpisodeStart(contractions)?.startAt ?? labour?.startedAt ?? null;
  return {
    labour,
    contractions,
    completed,
    running: contractions.findLast(isRunning) ?? null,
    latest,
    lastStartAt: last?.startAt ?? null,
    lastIntervalSec: last?.intervalSec ?? null,
    averages,
    phase: detectPhase(averages, completed.length),
    lastHour: latest ? getStartedSince(completed, latest.endAt - HOUR_MS) : [],
    episode: episodeStartAt === null ? [] : getStartedSince(completed, episodeStartAt),
    episodeStartAt,
    isStale: last !== undefined && now - last.startAt > STALE_MS,
    isDormant: labour !== null && now - (last?.startAt ?? labour.startedAt) > EPISODE_GAP_MS,
  };
}

/** The tail of a sorted log from `since` on. */
export function getStartedSince<T extends Contraction>(contractions: T[], since: number): T[] {
  return contractions.slice(contractions.findLastIndex(({ startAt }) => startAt < since) + 1);
}

function findEpisodeStart(contractions: Contraction[]): Contraction | undefined {
  return contractions.findLast(({ startAt }, index) => {
    const previous = contractions[index - 1];
    return !previous || startAt - previous.startAt > EPISODE_GAP_MS;
  });
}
