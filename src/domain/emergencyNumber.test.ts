import { getEmergencyNumber } from './emergencyNumber';

test.each([
  ['GB', '999'],
  ['US', '911'],
  ['AU', '000'],
  ['NZ', '111'],
  ['ES', '112'],
  ['MX', '911'],
  ['AR', '107'],
  ['FR', '15'],
  ['DE', '112'],
  ['CH', '144'],
  ['PT', '112'],
  ['br', '192'],
])('region %s calls %s', (regionCode, phoneNumber) => {
  expect(getEmergencyNumber(null, regionCode)).toEqual({ phoneNumber, origin: 'region' });
});

test.each(['MZ', '419', '', null])('region %j falls back to 112 and says so', (regionCode) => {
  expect(getEmergencyNumber(null, regionCode)).toEqual({ phoneNumber: '112', origin: 'fallback' });
});

test('a custom number overrides the region', () => {
  expect(getEmergencyNumber('108', 'IN')).toEqual({ phoneNumber: '108', origin: 'custom' });
});
