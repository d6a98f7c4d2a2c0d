/** Reads a GeoJSON FeatureCollection, as Photon, Nominatim and Pelias return it. */
import { createCoordinates } from '@/domain/coordinates';
import { MAX_HOSPITAL_NAME_LENGTH, type HospitalMatch } from '@/domain/hospital';
import { readArray, readObject, readText } from './jsonValues';

/** Skips each feature without a name or a valid point. Throws when `body` is no collection. */
export function parseHospitalMatches(body: unknown): HospitalMatch[] {
  const { features } = readObject(body);
  if (!Array.isArray(features)) throw new Error('The reply has no "features" array');
  return features.flatMap((feature) => readFeature(feature) ?? []);
}

function readFeature(feature: unknown): HospitalMatch | null {
  const { geometry, properties } = readObject(feature);
  const [lon, lat] = readArray(readObject(geometry).coordinates);
  const coordinates =
    typeof lat === 'number' && typeof lon === 'number' ? createCoordinates(lat, lon) : null;
  const name = readText(readObject(properties).name, MAX_HOSPITAL_NAME_LENGTH);
  if (!coordinates || !name) return null;
  return { name, ...coordinates, address: readAddress(readObject(properties), name) };
}

function readAddress(properties: Record<string, unknown>, name: string): string {
  const joinProperties = (keys: string[], separator: string) =>
    keys
      .map((key) => readText(properties[key]))
      .filter(Boolean)
      .join(separator);
  const label = readText(properties.display_name) || readText(properties.label);
  if (label) return label.startsWith(`${name}, `) ? label.slice(`${name}, `.length) : label;
  return [
    joinProperties(['street', 'housenumber'], ' '),
    joinProperties(['postcode', 'city'], ' '),
    joinProperties(['state', 'country'], ', '),
  ]
    .filter(Boolean)
    .join(', ');
}
