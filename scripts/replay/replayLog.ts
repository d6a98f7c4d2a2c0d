import { createInitialData, type AppData } from '@/domain/appData';
import { applyCommand } from '@/domain/applyCommand';
import { setIntensity } from '@/domain/editing';
import type { AlertType, Command, Phase } from '@/domain/model';
import { updateProfile } from '@/domain/profile';
import { summarizeLabour } from '@/domain/summary';
import { SECOND_MS } from '@/domain/time';
import { SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import type { LabourLog } from './parseLog';

/** One Stop. Times are seconds from the first start; they are null while nothing is predicted. */
export interface ReplayRow {
  stopOffsetSec: number;
  phase: Phase;
  etaEarliestSec: number | null;
  etaLatestSec: number | null;
  confidence: number | null;
  leaveBySec: number | null;
  alertTypes: AlertType[];
}

/** A Saturday at 00:00 local time, in a month without daylight saving changes. */
const FIRST_START_AT = new Date(2027, 0, 16).getTime();

function createLogData({ firstBaby, pastBirthHours }: LabourLog): AppData {
  return {
    ...updateProfile(createInitialData('en'), { firstBaby }),
    hospital: { ...SAMPLE_HOSPITAL, driveMinutes: 30 },
    pastBirths: pastBirthHours.map((hours, index) => ({
      id: `past-${index}`,
      startAt: null,
      birthAt: null,
      hours,
    })),
  };
}

function getOffsetSec(at: number | null | undefined): number | null {
  return at === null || at === undefined ? null : Math.round(at - FIRST_START_AT) / SECOND_MS;
}

/** Sends a Start and a Stop per contraction through `applyCommand`; its rating follows the Stop. */
export function replayLog(log: LabourLog): ReplayRow[] {
  const contractions = [...log.contractions].sort((a, b) => a.startOffsetSec - b.startOffsetSec);
  const firstOffsetSec = contractions[0]?.startOffsetSec ?? 0;
  let data = createLogData(log);
  return contractions.map(({ startOffsetSec, durationSec, intensity }, index) => {
    const startAt = FIRST_START_AT + (startOffsetSec - firstOffsetSec) * SECOND_MS;
    const stopAt = startAt + durationSec * SECOND_MS;
    const start: Command = {
      id: `start-${index}`,
      type: 'start',
      source: 'watch',
      issuedAt: startAt,
    };
    const stop: Command = { id: `stop-${index}`, type: 'stop', source: 'watch', issuedAt: stopAt };
    const result = applyCommand(applyCommand(data, start).data, stop);
    data = intensity === null ? result.data : setIntensity(result.data, start.id, intensity);
    const { phase, forecast, departure } = summarizeLabour(data, stopAt);
    return {
      stopOffsetSec: startOffsetSec - firstOffsetSec + durationSec,
      phase,
      etaEarliestSec: getOffsetSec(forecast?.etaEarliest),
      etaLatestSec: getOffsetSec(forecast?.etaLatest),
      confidence: forecast?.confidence ?? null,
      leaveBySec: getOffsetSec(departure?.leaveBy),
      alertTypes: result.alertTypes,
    };
  });
}
