import * as fc from 'fast-check';
import { hospitalSchema } from '@/storage/schemas/travel';
import { SAMPLE_HOSPITAL } from '../../../dev/scenarios/builders';
import { parseHospitalMatches } from './parseHospitalMatches';

function createFeature(name: unknown, coordinates: unknown = [-0.17, 51.5]) {
  return { geometry: { coordinates }, properties: { name } };
}

test('skips features without a name or a valid point', () => {
  const features = [
    null,
    createFeature(' '),
    createFeature(undefined),
    createFeature('Polygon', [[0, 1]]),
    createFeature('Out of range', [10, 95]),
    createFeature('Valid'),
  ];
  expect(parseHospitalMatches({ features }).map(({ name }) => name)).toEqual(['Valid']);
});

test('cuts a name to 80 characters without splitting a surrogate pair', () => {
  const features = [createFeature(`${'a'.repeat(79)}𠮷b`)];
  expect(parseHospitalMatches({ features })[0]?.name).toBe('a'.repeat(79));
});

test('every match from any feature can be stored', () => {
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', size: 'large' }));
  const point = fc.array(fc.oneof(fc.double({ min: -200, max: 200 }), value), { maxLength: 3 });
  const feature = fc.oneof(
    value,
    fc.tuple(value, point).map(([name, coordinates]) => createFeature(name, coordinates)),
  );
  fc.assert(
    fc.property(fc.array(feature), (features) => {
      for (const { name, lat, lon } of parseHospitalMatches({ features })) {
        expect(
          hospitalSchema.validate({ ...SAMPLE_HOSPITAL, name, lat, lon }).error,
        ).toBeUndefined();
      }
    }),
    { numRuns: 1000 },
  );
});
