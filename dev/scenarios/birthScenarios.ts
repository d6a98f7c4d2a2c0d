import type { AppData } from '@/domain/appData';
import { STORED_CONTRACTION_LIMIT } from '@/domain/contractions';
import { cancelLabour, completeLabour } from '@/domain/labourEnd';
import { createLabour, getActiveLabour, putLabourContractions } from '@/domain/labours';
import type { Contraction } from '@/domain/model';
import { putPastBirth } from '@/domain/pastBirths';
import { PROFILE_PAST_BIRTH_ID } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { recordWaters } from '@/domain/waters';
import { addContraction, addProgression } from './builders';
import { createEarlyLabour, createReadyData, createTransitionLabour } from './labourScenarios';
import type { Scenario } from './scenario';

const DAY_MS = 24 * HOUR_MS;

/** A first labour of about 5.5 h, timed in the app, that ended at `birthAt`. */
export function createTimedBirth(birthAt: number): AppData {
  const waters = { brokeAt: birthAt - 130 * MINUTE_MS, colour: 'clear' } as const;
  const data = recordWaters(createTransitionLabour(birthAt - 25 * MINUTE_MS), waters, 'labour');
  const startAt = getActiveLabour(data)?.startedAt ?? birthAt;
  return completeLabour(data, { startAt, birthAt }, birthAt);
}

function addActiveLabour(data: AppData, now: number): AppData {
  return addProgression(data, {
    count: 18,
    intervalSec: [540, 230],
    durationSec: [40, 58],
    intensity: [3, 6],
    lastStartAt: now - 2 * MINUTE_MS,
  });
}

/** Built without commands, each of which would summarise the whole log again. */
function createLabourAtLimit(now: number): AppData {
  const labour = createLabour('labour', now);
  const contractions = Array.from({ length: STORED_CONTRACTION_LIMIT }, (_, index): Contraction => {
    const startAt =
      now - (index + 1) * 4 * MINUTE_MS + Math.round(20 * Math.sin(index)) * SECOND_MS;
    return {
      id: `contraction-${index}`,
      labourId: labour.id,
      startAt,
      endAt: startAt + MINUTE_MS,
      durationSec: 60,
      intervalSec: null,
      intensity: null,
      source: 'phone',
      isDurationUnreliable: false,
    };
  });
  return putLabourContractions(createReadyData(), labour, contractions);
}

export const BIRTH_SCENARIOS: Record<string, Scenario> = {
  'one-contraction': (now) =>
    addContraction(createReadyData(), { startAt: now - 3 * MINUTE_MS, durationSec: 48 }),
  'after-false-alarm': (now) => addActiveLabour(createEarlyLabour(now - 2 * DAY_MS), now),
  'contraction-limit': createLabourAtLimit,
  'stopped-labour': (now) => cancelLabour(createEarlyLabour(now - 3 * HOUR_MS), now),
  'baby-born': createTimedBirth,
  'later-baby': (now) => {
    const undatedBirth = { id: PROFILE_PAST_BIRTH_ID, startAt: null, birthAt: null, hours: 9.5 };
    const data = putPastBirth(createTimedBirth(now - 895 * DAY_MS), undatedBirth);
    const falseAlarmAt = now - 6 * DAY_MS;
    return addActiveLabour(cancelLabour(addActiveLabour(data, falseAlarmAt), falseAlarmAt), now);
  },
};
