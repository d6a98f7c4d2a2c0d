import type { AppData } from './appData';
import { getDistanceKm, type Coordinates } from './coordinates';
import type { Hospital } from './model';

export const MAX_HOSPITAL_NAME_LENGTH = 80;
export const DRIVE_MINUTES_RANGE = { min: 1, max: 240 } as const;
export const MAX_SEARCH_RESULT_COUNT = 20;
const SAME_SITE_RADIUS_KM = 1;

export interface HospitalMatch extends Coordinates {
  name: string;
  address?: string;
}

interface RankedHospitalMatch extends HospitalMatch {
  /** Null when the device's position is unknown. */
  distanceKm: number | null;
}

export type HospitalDetails = Omit<Hospital, 'id'>;

export function getHospitalCoordinates({ lat, lon }: Hospital): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** False when `hospital` has no position, since nothing then shows that it is another one. */
export function isDifferentSite(hospital: Hospital, match: HospitalMatch): boolean {
  const coordinates = getHospitalCoordinates(hospital);
  return coordinates !== null && getDistanceKm(coordinates, match) > SAME_SITE_RADIUS_KM;
}

/** A change of position drops the cached weather, which describes the old one. */
export function putHospital(data: AppData, details: HospitalDetails): AppData {
  const hasMoved = details.lat !== data.hospital?.lat || details.lon !== data.hospital.lon;
  return {
    ...data,
    hospital: { id: 'hospital', ...details },
    weather: hasMoved ? null : data.weather,
  };
}

/** The matches to show: nearest first when `position` is known, else in the service's order. */
export function rankHospitalMatches(
  matches: HospitalMatch[],
  position: Coordinates | null,
): RankedHospitalMatch[] {
  return matches
    .map((match) => ({ ...match, distanceKm: position && getDistanceKm(position, match) }))
    .sort((a, b) => (a.distanceKm ?? 0) - (b.distanceKm ?? 0))
    .slice(0, MAX_SEARCH_RESULT_COUNT);
}
