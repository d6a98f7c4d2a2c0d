import * as fc from 'fast-check';
import { addContraction, createCommand, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import type { AppData } from './appData';
import { applyCommand } from './applyCommand';
import { deleteContraction } from './editing';
import { getContractionPattern } from './pattern';
import {
  recordFiredReminders,
  REMINDER_LOG_LIMIT,
  updateReminder,
  type ReminderCategory,
} from './reminders';
import { getReminderOccurrences, toFiredReminder } from './reminderSchedule';
import { MINUTE_MS, SECOND_MS } from './time';

const getInstant = (minutes: number) => NOW + minutes * MINUTE_MS;
const getOccurrences = (data: AppData) =>
  getReminderOccurrences(data.reminders, getContractionPattern(data, NOW));

function createLabourData(...startMinutes: number[]): AppData {
  return startMinutes
    .map((minutes) => ({ startAt: getInstant(minutes), durationSec: 55 }))
    .reduce(addContraction, createOnboardedData());
}

function getDeliveryMinutes(data: AppData, category: ReminderCategory = 'hydration'): number[] {
  return getOccurrences(data)
    .filter((occurrence) => occurrence.category === category)
    .map(({ deliverAt }) => (deliverAt - NOW) / MINUTE_MS);
}

function logUntil(data: AppData, now: number): AppData {
  const occurrences = getOccurrences(data).filter(({ deliverAt }) => deliverAt <= now);
  return recordFiredReminders(data, occurrences.map(toFiredReminder));
}

it('has no occurrence without a labour', () => {
  expect(getOccurrences(createOnboardedData())).toEqual([]);
});

it.each([
  ['hydration', [30, 60, 90, 120]],
  ['position', [45, 90]],
  ['selfcare', [60, 120]],
] as const)('repeats %s until 2 h after the last contraction', (category, expectedMinutes) => {
  expect(getDeliveryMinutes(createLabourData(0), category)).toEqual(expectedMinutes);
});

it('defers an occurrence until 5 s after the Stop', () => {
  expect(getDeliveryMinutes(createLabourData(0, 29.5))[0]).toBe(30.5);
});

it('defers an occurrence past the automatic end of a running contraction', () => {
  const { data } = applyCommand(createLabourData(0), createCommand('start', getInstant(29)));
  expect(getOccurrences(data)[0]?.deliverAt).toBe(getInstant(39) + 5 * SECOND_MS);
});

it('counts from the start of a new episode', () => {
  expect(getDeliveryMinutes(createLabourData(0, 200))[0]).toBe(230);
});

it('counts a changed interval from the change', () => {
  const data = updateReminder(
    createLabourData(0),
    'hydration',
    { intervalMin: 15 },
    getInstant(20),
  );
  expect(getDeliveryMinutes(data).slice(0, 2)).toEqual([35, 50]);
});

it('has no occurrence for a disabled reminder', () => {
  const data = updateReminder(createLabourData(0), 'hydration', { enabled: false }, NOW);
  expect(getDeliveryMinutes(data)).toEqual([]);
});

it('does not repeat a logged reminder when the first contraction is deleted', () => {
  const data = logUntil(createLabourData(0, 8), getInstant(31));
  expect(getDeliveryMinutes(deleteContraction(data, `phone-start-${NOW}`))[0]).toBe(60);
});

it('keeps only the newest log entries', () => {
  const hourlyStarts = Array.from({ length: 30 }, (_, index) => index * 60);
  const { reminderLog } = logUntil(createLabourData(...hourlyStarts), Infinity);
  expect(reminderLog).toHaveLength(REMINDER_LOG_LIMIT);
  expect(reminderLog.at(-1)?.firedAt).toBe(getInstant(31 * 60));
});

it('yields the same deliveries whenever the log is written', () => {
  const gapsArbitrary = fc.array(fc.integer({ min: 60, max: 900 }), { maxLength: 40 });
  fc.assert(
    fc.property(gapsArbitrary, fc.nat(600), (gapsSec, loggedMinutes) => {
      let startSec = 0;
      const data = createLabourData(0, ...gapsSec.map((gapSec) => (startSec += gapSec) / 60));
      const loggedData = logUntil(data, getInstant(loggedMinutes));
      const remaining = getOccurrences(loggedData).map(toFiredReminder);
      expect([...loggedData.reminderLog, ...remaining]).toEqual(
        getOccurrences(data).map(toFiredReminder),
      );
    }),
  );
});
