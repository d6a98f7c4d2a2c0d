import { getTranslator } from '@/i18n/translator';
import { createBagItemFormSchema } from './bagItemFormSchema';

function validateLabel(label: string) {
  return createBagItemFormSchema(getTranslator('en')).validate({ label, group: 'baby' });
}

test.each([
  ['  Her \n own   pillow ', 'Her own pillow'],
  ['x', 'x'],
  [` ${'x'.repeat(60)} `, 'x'.repeat(60)],
  ['e\u0301'.repeat(60), 'é'.repeat(60)],
])('accepts %j', (label, expected) => {
  expect(validateLabel(label)).toEqual({ value: { label: expected, group: 'baby' } });
});

test.each([
  ['', 'Give the item a name.'],
  [' \t ', 'Give the item a name.'],
  ['x'.repeat(61), 'Shorten it to 60 characters or fewer.'],
])('refuses %j with the cause', (label, message) => {
  expect(validateLabel(label).error?.message).toBe(message);
});
