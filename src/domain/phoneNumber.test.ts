import * as fc from 'fast-check';
import { createCallUrl, parsePhoneNumber } from './phoneNumber';

describe('parsePhoneNumber', () => {
  test.each([
    ['020 7946 0000', '020 7946 0000'],
    ['  15 ', '15'],
    ['000', '000'],
    ['(202) 555-0100', '202 555 0100'],
    ['01.99.00.12.34', '01 99 00 12 34'],
    ['030/23125–000', '030 23125 000'],
    ['+44 (0)20 7946 0000', '+44 20 7946 0000'],
    ['0044 (0) 20 7946 0000', '0044 20 7946 0000'],
    ['(+34) 912 345 678', '+34 912 345 678'],
    ['\u202a+44\u00a020\u00a07946\u20110000\u202c', '+44 20 7946 0000'],
    ['１１２', '112'],
    ['tel:+442079460000', '+442079460000'],
    ['Tél. : 01 99 00 12 34', '01 99 00 12 34'],
    ['020 7946 0000 ext. 123', '020 7946 0000, 123'],
    ['020 7946 0000 (x123)', '020 7946 0000, 123'],
    ['tel:+1-202-555-0100;ext=7', '+1 202 555 0100, 7'],
    ['020 7946 0000, 123', '020 7946 0000, 123'],
  ])('reads %j as %j', (text, expected) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });

  test.each([
    '',
    '7',
    '+',
    'labour ward',
    '999 or 112',
    '020 7946 0000 / 020 7946 0001',
    '020 7946 0000, 020 7946 0001',
    '44+20',
    '*#06#',
    '112?body=text',
    'https://example.com/112',
  ])('refuses %j', (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });

  test('reads its own result unchanged', () => {
    const unit = fc.constantFrom(...'0123456789 +-().,x');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 16 }), (text) => {
        const phoneNumber = parsePhoneNumber(text);
        expect(phoneNumber && parsePhoneNumber(phoneNumber)).toBe(phoneNumber);
      }),
    );
  });
});

describe('createCallUrl', () => {
  test('keeps the country code and the pause before an extension', () => {
    expect(createCallUrl('+44 20 7946 0000, 123')).toBe('tel:+442079460000,123');
  });

  test('writes only dialling characters, whatever text was stored', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(createCallUrl(text)).toMatch(/^tel:[\d+,]*$/);
      }),
    );
  });
});
