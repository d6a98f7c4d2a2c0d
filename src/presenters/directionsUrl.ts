import { serializeCoordinates } from '@/domain/coordinates';
import { getHospitalCoordinates } from '@/domain/hospital';
import type { Hospital } from '@/domain/model';

/** Apple Maps on iOS, and a `geo:` URI for the user's own maps app elsewhere. */
export function getDirectionsUrl(hospital: Hospital, platform: string): string {
  const coordinates = getHospitalCoordinates(hospital);
  // In a `geo:` URI brackets delimit the label, and encodeURIComponent leaves them as they are.
  const name = encodeURIComponent(hospital.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  const position = coordinates && serializeCoordinates(coordinates);
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${position ?? name}&dirflg=d`;
  return `geo:0,0?q=${position ? `${position}(${name})` : name}`;
}
