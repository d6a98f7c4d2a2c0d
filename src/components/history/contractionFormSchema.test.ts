import { getTranslator } from '@/i18n/translator';
import { createContractionFormSchema, getErrorField, parseSeconds } from './contractionFormSchema';

test.each([
  ['65', 65],
  [' 065 ', 65],
  ['65 S', 65],
  ['65,0', 65],
  ['1:05', 65],
  ['', null],
  ['-5', null],
  ['6,5', null],
  ['1:65', null],
  ['a minute', null],
])('parseSeconds(%j) returns %s', (text, expectedSeconds) => {
  expect(parseSeconds(text)).toBe(expectedSeconds);
});

test('the schema refuses a start second above 59', () => {
  const schema = createContractionFormSchema(getTranslator('en'));
  expect(schema.validate({ startSeconds: '60' }).error?.message).toBe(
    'Enter a whole number from 0 to 59.',
  );
});

test.each([
  [{ type: 'overlap', otherStartAt: 90 }, 300, 'startAt'],
  [{ type: 'overlap', otherStartAt: 150 }, 300, 'durationSec'],
  [{ type: 'future' }, 50, 'startAt'],
  [{ type: 'future' }, 150, 'durationSec'],
] as const)('%j at %i belongs to the field %s', (error, now, expectedField) => {
  const entry = { id: 'entry', startAt: 100, endAt: 200, intensity: null };
  expect(getErrorField(error, entry, now)).toBe(expectedField);
});
