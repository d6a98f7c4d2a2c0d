import { cancelLabour } from '@/domain/labourEnd';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createFakes } from '../../dev/createFakes';
import { addContraction, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import {
  createPhone,
  getDeliveredAlertIds,
  launchApp,
  sendContraction,
  setElapsedSec,
} from './appProcess';

afterEach(() => jest.useRealTimers());

describe('replies', () => {
  test.each([
    [['start'], 0, 'Timing.'],
    [['start', 'stop'], 65, 'That one lasted 1 minute 5 seconds.'],
    [['start', 'start'], 30, 'I’m already timing one.'],
    [['stop'], 0, 'Nothing is being timed right now.'],
    [['start', 'stop'], 4, 'That was under five seconds, so I didn’t count it.'],
  ] as const)('%j, %d s apart: %s', async (types, gapSec, expectedReply) => {
    const { nativeBridge } = await createPhone();
    let reply = null;
    for (const [index, type] of types.entries()) {
      setElapsedSec(index * gapSec);
      reply = await nativeBridge.sendCommand({ type, source: 'voice' });
    }
    expect(reply).toBe(expectedReply);
  });

  test('a query answers for none, one, two and more contractions', async () => {
    const fakes = await createPhone();
    const replies = [await fakes.nativeBridge.sendQuery()];
    for (const startSec of [0, 300, 540]) {
      await sendContraction(fakes, startSec, 50);
      replies.push(await fakes.nativeBridge.sendQuery());
    }
    expect(replies).toEqual([
      'No contractions have been timed yet.',
      'Only one so far. It began 50 seconds ago.',
      'The last two were 5 minutes apart.',
      'The last two were 4 minutes apart. The average is 4 minutes 30 seconds.',
    ]);
  });

  test('replies use the app’s language, not the device’s', async () => {
    const fakes = await createPhone(createOnboardedData({ language: 'de' }));
    expect(await sendContraction(fakes, 0, 50)).toContain('50 Sekunden');
  });

  test('before onboarding the reply asks the user to open the app', async () => {
    const { nativeBridge } = createFakes();
    const reply = await nativeBridge.sendCommand({ type: 'start', source: 'voice' });
    expect(reply).toBe('Open Albora once to set it up first.');
  });
});

describe('notifications', () => {
  const getStillGoing = ({ notifier }: ReturnType<typeof createFakes>) =>
    notifier.getDelivered().filter(({ title }) => title === 'Still going?');

  test('"Still going?" reaches a user who forgot to say stop', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'voice' });
    setElapsedSec(300);
    expect(getStillGoing(fakes)).toMatchObject([{ at: NOW + 5 * MINUTE_MS }]);
  });

  test('a stop cancels "Still going?"', async () => {
    const fakes = await createPhone();
    await sendContraction(fakes, 0, 50);
    setElapsedSec(300);
    expect(getStillGoing(fakes)).toEqual([]);
  });

  test('each long contraction raises its own alert', async () => {
    const fakes = await createPhone();
    await sendContraction(fakes, 0, 130);
    await sendContraction(fakes, 400, 130);
    expect(getDeliveredAlertIds(fakes)).toEqual(['alert.longContraction', 'alert.longContraction']);
  });

  test('the app sends the alert of a command that native code could not process', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.queueCommand({ type: 'start', source: 'voice' });
    setElapsedSec(130);
    await fakes.nativeBridge.queueCommand({ type: 'stop', source: 'voice' });
    (await launchApp(fakes)).kill();
    (await launchApp(fakes)).kill();
    expect(getDeliveredAlertIds(fakes)).toEqual(['alert.longContraction']);
  });

  test.each([
    ['completes the pattern', [0, 1, 2, 3, 5, 6, 7, 8, 9], 4],
    ['joins a pattern that was already notified', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], 0],
  ])('one 5-1-1 alert is sent when a late contraction %s', async (_, indexes, lateIndex) => {
    const fakes = await createPhone();
    for (const index of indexes) await sendContraction(fakes, index * 240, 65);
    const startAt = NOW + lateIndex * 240 * SECOND_MS;
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'watch', issuedAt: startAt });
    const issuedAt = startAt + 65 * SECOND_MS;
    await fakes.nativeBridge.sendCommand({ type: 'stop', source: 'watch', issuedAt });
    (await launchApp(fakes)).kill();
    expect(getDeliveredAlertIds(fakes)).toEqual(['alert.fiveOneOne']);
  });
});

describe('contractions after the next launch', () => {
  async function readAfterLaunch(fakes: ReturnType<typeof createFakes>) {
    (await launchApp(fakes)).kill();
    return (await readStoredData(fakes.storage)).contractions;
  }

  test('fault 10: a start and a stop without JavaScript give one entry at their own times', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.queueCommand({ type: 'start', source: 'voice' });
    setElapsedSec(55);
    await fakes.nativeBridge.queueCommand({ type: 'stop', source: 'voice' });
    setElapsedSec(300);
    expect(await readAfterLaunch(fakes)).toMatchObject([{ startAt: NOW, durationSec: 55 }]);
    expect(await fakes.nativeBridge.readQueue()).toEqual([]);
  });

  test('fault 11: two watch presses delivered 3 min late and twice give one entry', async () => {
    const fakes = await createPhone();
    const outbox = [
      { id: 'first', type: 'start', source: 'watch', issuedAt: NOW },
      { id: 'second', type: 'stop', source: 'watch', issuedAt: NOW + 40 * SECOND_MS },
    ] as const;
    setElapsedSec(220);
    for (const command of outbox) await fakes.nativeBridge.sendCommand(command);
    (await launchApp(fakes)).kill();
    for (const command of outbox) await fakes.nativeBridge.sendCommand(command);
    expect(await readAfterLaunch(fakes)).toMatchObject([{ durationSec: 40, source: 'watch' }]);
  });

  test('fault 4: a watch start 70 min after a forgotten start closes and flags the old one', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'phone' });
    setElapsedSec(70 * 60);
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'watch' });
    expect(fakes.nativeBridge.getDisplay()?.runningStartAt).toBe(NOW + 70 * MINUTE_MS);
    expect(await readAfterLaunch(fakes)).toMatchObject([
      { durationSec: 600, isDurationUnreliable: true },
      { endAt: null, source: 'watch' },
    ]);
  });

  test('a stored running contraction ends at its queued stop, not at the 10 min limit', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'phone' });
    (await launchApp(fakes)).kill();
    setElapsedSec(20);
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'phone' });
    setElapsedSec(55);
    await fakes.nativeBridge.sendCommand({ type: 'stop', source: 'phone' });
    setElapsedSec(3600);
    expect(await readAfterLaunch(fakes)).toMatchObject([
      { durationSec: 55, isDurationUnreliable: false },
    ]);
  });

  test('a command issued before the notice was accepted is dropped', async () => {
    const fakes = await createPhone(createOnboardedData({ disclaimerAcceptedAt: NOW }));
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'watch', issuedAt: NOW - 1 });
    expect(await readAfterLaunch(fakes)).toEqual([]);
    expect(await fakes.nativeBridge.readQueue()).toEqual([]);
  });

  test('a command issued before the last labour ended is dropped', async () => {
    const spec = { startAt: NOW - 10 * MINUTE_MS, durationSec: 50 };
    const data = cancelLabour(addContraction(createOnboardedData(), spec), NOW);
    const fakes = await createPhone(data);
    await fakes.nativeBridge.sendCommand({ type: 'start', source: 'watch', issuedAt: NOW - 1 });
    expect(fakes.nativeBridge.getDisplay()).toBeNull();
    expect(await readAfterLaunch(fakes)).toEqual(data.contractions);
  });
});
