export interface Coordinates {
  lat: number;
  lon: number;
}

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
/** About 10 cm, and few enough that no value prints with an exponent. */
const STORED_DECIMAL_COUNT = 6;
const EARTH_RADIUS_KM = 6371;

/** Null when either value is out of range or NaN. */
export function createCoordinates(lat: number, lon: number): Coordinates | null {
  const isInRange = Math.abs(lat) <= MAX_LATITUDE && Math.abs(lon) <= MAX_LONGITUDE;
  return isInRange ? roundCoordinates({ lat, lon }, STORED_DECIMAL_COUNT) : null;
}

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  // Adding 0 turns -0 into 0.
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(decimalCount)) + 0;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** `51.5174,-0.1736`: the form that map links use, with decimal points in every language. */
export function serializeCoordinates({ lat, lon }: Coordinates, separator = ','): string {
  return `${lat}${separator}${lon}`;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const getHaversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    getHaversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * getHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
