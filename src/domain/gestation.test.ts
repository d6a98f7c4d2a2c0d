import { NOW } from '../../test/constants';
import { getGestationWeeks } from './gestation';

test.each([
  ['2027-01-16', 40],
  ['2027-01-17', 39],
  ['2027-02-06', 37],
  ['2027-02-07', 36],
  ['2027-01-02', 42],
  ['2025-03-01', null],
  ['2028-01-16', null],
  [null, null],
])('on 2027-01-16 the due date %j gives %j completed weeks', (dueDate, expected) => {
  expect(getGestationWeeks(dueDate, NOW)).toBe(expected);
});
