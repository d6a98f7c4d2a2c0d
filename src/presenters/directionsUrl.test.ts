import { SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { getDirectionsUrl } from './directionsUrl';

const HOSPITAL = { ...SAMPLE_HOSPITAL, name: 'A&E (Süd)' };
const UNLOCATED_HOSPITAL = { ...HOSPITAL, lat: null, lon: null };

test.each([
  ['ios', HOSPITAL, 'https://maps.apple.com/?daddr=51.5174,-0.1736&dirflg=d'],
  ['ios', UNLOCATED_HOSPITAL, 'https://maps.apple.com/?daddr=A%26E%20%28S%C3%BCd%29&dirflg=d'],
  ['android', HOSPITAL, 'geo:0,0?q=51.5174,-0.1736(A%26E%20%28S%C3%BCd%29)'],
  ['android', UNLOCATED_HOSPITAL, 'geo:0,0?q=A%26E%20%28S%C3%BCd%29'],
])('builds the %s URL of case %#', (platform, hospital, expectedUrl) => {
  expect(getDirectionsUrl(hospital, platform)).toBe(expectedUrl);
});
