import { startOfMinute } from 'date-fns/startOfMinute';
import type { AppData } from './appData';
import { closeContraction, getLatestEndAt, isRunning } from './contractions';
import { getActiveLabour, getLabourContractions, putLabour } from './labours';
import type { Labour } from './model';
import { MAX_PREVIOUS_BIRTHS, PREVIOUS_LABOUR_HOURS_RANGE, updateProfile } from './profile';
import { upsertById } from './records';
import { clamp } from './statistics';
import { HOUR_MS } from './time';

export interface BirthTimes {
  startAt: number;
  birthAt: number;
}

type BirthTimesError = 'birthBeforeStart' | 'birthInFuture' | 'tooLong';

export function validateBirthTimes(times: BirthTimes, now: number): BirthTimesError | null {
  if (times.birthAt > now) return 'birthInFuture';
  if (times.birthAt <= times.startAt) return 'birthBeforeStart';
  return getLabourHours(times) > PREVIOUS_LABOUR_HOURS_RANGE.max ? 'tooLong' : null;
}

/** From the episode's start until `now`, in whole minutes, since the form shows no seconds. */
export function getDefaultBirthTimes(episodeStartAt: number, now: number): BirthTimes {
  const startAt = startOfMinute(episodeStartAt).getTime();
  const birthAt = startOfMinute(now).getTime();
  return { startAt, birthAt: birthAt > startAt ? birthAt : now };
}

export function getLabourHours({ startAt, birthAt }: BirthTimes): number {
  return (birthAt - startAt) / HOUR_MS;
}

/** Archives the active labour as a past birth and moves the profile on to the next baby. */
export function completeLabour(data: AppData, times: BirthTimes, now: number): AppData {
  const labour = getActiveLabour(data);
  if (!labour) return data;
  const { startAt, birthAt } = times;
  const endedData = endLabour(data, { ...labour, status: 'completed', birthAt }, now);
  const pastBirth = { id: labour.id, startAt, birthAt, hours: getLabourHours(times) };
  return updateProfile(
    { ...endedData, pastBirths: upsertById(data.pastBirths, pastBirth) },
    {
      firstBaby: false,
      previousBirths: Math.min(MAX_PREVIOUS_BIRTHS, data.profile.previousBirths + 1),
      dueDate: null,
    },
  );
}

/** Ends the active labour without a birth. */
export function cancelLabour(data: AppData, now: number): AppData {
  const labour = getActiveLabour(data);
  return labour ? endLabour(data, { ...labour, status: 'cancelled' }, now) : data;
}

/** Undoes `cancelLabour`, unless another labour has begun since. */
export function resumeLabour(data: AppData, labourId: string): AppData {
  const labour = data.labours.find(({ id }) => id === labourId);
  if (labour?.status !== 'cancelled' || getActiveLabour(data)) return data;
  return putLabour(data, { ...labour, status: 'active', endedAt: null });
}

function endLabour(data: AppData, labour: Labour, now: number): AppData {
  const log = getLabourContractions(data, labour.id);
  const contractions = data.contractions.map((contraction) => {
    if (!isRunning(contraction)) return contraction;
    const endAt = clamp(now, contraction.startAt, getLatestEndAt(log, contraction));
    return closeContraction(contraction, endAt, true);
  });
  // Queued commands issued before `endedAt` are dropped, so their ids are no longer needed.
  return putLabour({ ...data, contractions, appliedCommandIds: [] }, { ...labour, endedAt: now });
}
