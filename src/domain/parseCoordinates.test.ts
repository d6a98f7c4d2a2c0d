import * as fc from 'fast-check';
import { createCoordinates, serializeCoordinates } from './coordinates';
import { LANGUAGES } from './model';
import { parseCoordinates } from './parseCoordinates';

const PADDINGTON = { coordinates: { lat: 51.5174, lon: -0.1736 } };

test.each([
  '51.5174, -0.1736',
  '51.5174,-0.1736',
  ' (51.5174  −0.1736) ',
  '[51.5174/-0.1736]',
  '\u200e+51.5174°, -0.1736°\n',
  '51,5174, -0,1736',
  '51,5174,-0,1736',
  '51,5174; -0,1736',
  '51,5174 -0,1736',
  '51,51740° N, 0,17360° W',
  '51.5174n 0.1736w',
  '51°31\'02.64"N 0°10\'24.96"W',
  '51°31′02,64″N, 0°10′24,96″W',
  '51°31’02.64”N 0°10’24.96”W',
  'geo:51.5174,-0.1736',
  'geo:51.5174,-0.1736;u=35?z=17',
  'geo:0,0?q=51.5174,-0.1736(St%20Mary%27s)',
  'https://www.google.com/maps/place/St+Mary/@51.5170,-0.1762,17z/data=!4m6!3d51.5174!4d-0.1736!16s',
  'https://www.google.com/maps/place/X/data=!3d48.1!4d11.5!3m5!3d51.5174!4d-0.1736',
  'https://www.google.com/maps/place/St+Mary/@51.5174,-0.1736,17z',
  'google.com/maps/@51.5174,-0.1736,11z',
  'https://maps.google.com/?ll=50,1&q=loc:51.5174,-0.1736',
  'https://www.google.com/maps/search/51.5174,+-0.1736',
  'https://maps.google.com/?saddr=50,1&daddr=51.5174,-0.1736',
  'https://maps.apple.com/?ll=51.5174,-0.1736&q=St%20Mary%E2%8',
  'St Mary’s https://maps.apple.com/place?coordinate=51.5174%2C-0.1736&name=St',
  'https://www.openstreetmap.org/?mlat=51.5174&mlon=-0.1736#map=17/51.5/-0.2',
  'https://www.openstreetmap.org/#map=17/51.5174/-0.1736',
])('reads %j', (text) => {
  expect(parseCoordinates(text, 'en')).toEqual(PADDINGTON);
});

test.each([
  ['51, 7', 51, 7],
  ['51.51, -0.17', 51.51, -0.17],
  ['23.5577 S 46.6697 W', -23.5577, -46.6697],
  ['geo:0,0.5', 0, 0.5],
])('reads %j as %d and %d', (text, lat, lon) => {
  expect(parseCoordinates(text, 'en')).toEqual({ coordinates: { lat, lon } });
});

test.each([
  ['de', 'O', 3.5],
  ['es', 'O', -3.5],
  ['fr', 'O', -3.5],
  ['pt', 'O', -3.5],
  ['pt', 'L', 3.5],
] as const)('in %s, 3,5° %s is longitude %d', (language, letter, lon) => {
  expect(parseCoordinates(`40,5° N, 3,5° ${letter}`, language)).toEqual({
    coordinates: { lat: 40.5, lon },
  });
});

test.each([
  ['51.5174', 'incomplete'],
  ['48,13', 'incomplete'],
  ['51.5174° N,', 'incomplete'],
  ['91.5, 10.2', 'outOfRange'],
  ['geo:10,181', 'outOfRange'],
  ['https://maps.app.goo.gl/Xy12', 'linkWithoutPosition'],
  ['maps.apple/p/Ab3', 'linkWithoutPosition'],
  ['geo:0,0?q=St+Mary', 'linkWithoutPosition'],
  ['https://www.google.com/maps/dir/Home/St+Mary/@51.4,-0.3,12z', 'linkWithoutPosition'],
  ['51,5,7', 'unreadable'],
  ['40.5 N, 3.5 O', 'unreadable'],
  ['51°31\'02" -0°10\'25"', 'unreadable'],
  ['Praed Street', 'unreadable'],
])('refuses %j as %s', (text, error) => {
  expect(parseCoordinates(text, 'en')).toEqual({ error });
});

test('every position survives formatting and parsing, with points or commas', () => {
  const createDegrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
      const coordinates = createCoordinates(lat, lon)!;
      const text = serializeCoordinates(coordinates, ', ');
      const texts = [text, text.replaceAll('.', ','), `geo:0,0?q=${text}`];
      for (const form of texts) expect(parseCoordinates(form, 'de')).toEqual({ coordinates });
    }),
    { numRuns: 1000 },
  );
});

test('any text gives an error or a position within range', () => {
  const tokens = ['geo:', 'https://', '?q=', '!3d', '!4d', '%', '51', '999', ...'0.,;-°\'" NSEWO'];
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...tokens), maxLength: 30 }),
  );
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...LANGUAGES), (text, language) => {
      const result = parseCoordinates(text, language);
      if ('error' in result) return;
      expect(Math.abs(result.coordinates.lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(result.coordinates.lon)).toBeLessThanOrEqual(180);
    }),
    { numRuns: 5000 },
  );
});
