import { createInitialData, type AppData } from '@/domain/appData';
import { getActiveLabour } from '@/domain/labours';

const SNAPSHOT_VERSION = 1;

type UnusedCollection =
  'bagItems' | 'breathingSettings' | 'predictions' | 'departures' | 'reminderLog';

interface SnapshotDocument {
  version: number;
  uses24HourClock: boolean;
  data: Omit<AppData, UnusedCollection>;
}

export interface Snapshot {
  data: AppData;
  uses24HourClock: boolean;
}

/** Serialises the part of `data` that the rules need while the app is closed. */
export function encodeSnapshot({ data, uses24HourClock }: Snapshot): string {
  const activeLabourId = getActiveLabour(data)?.id;
  const document: SnapshotDocument = {
    version: SNAPSHOT_VERSION,
    uses24HourClock,
    data: {
      profile: data.profile,
      hospital: data.hospital,
      weather: data.weather,
      labours: data.labours,
      contractions: data.contractions.filter(({ labourId }) => labourId === activeLabourId),
      appliedCommandIds: data.appliedCommandIds,
      pastBirths: data.pastBirths,
      reminders: data.reminders,
    },
  };
  return JSON.stringify(document);
}

/** Throws on corrupt text, and on the snapshot of another app version until the app replaces it. */
export function decodeSnapshot(text: string): Snapshot {
  const { version, uses24HourClock, data }: SnapshotDocument = JSON.parse(text);
  if (version !== SNAPSHOT_VERSION) {
    throw new Error(`Unsupported snapshot version ${version}; expected ${SNAPSHOT_VERSION}`);
  }
  return { data: { ...createInitialData(data.profile.language), ...data }, uses24HourClock };
}
