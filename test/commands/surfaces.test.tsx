import { act, screen } from 'expo-router/testing-library';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createFakes } from '../../dev/createFakes';
import { addContraction, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { getRowLabels, triggerRowAction } from '../history/historyQueries';
import { readStoredData } from '../readStoredData';
import { advanceTime, relaunchApp, renderApp, settle } from '../renderApp';
import { press } from '../userActions';
import { getDeliveredAlertIds, sendContraction } from './appProcess';

test('acceptance 12: two watch presses 40 s apart show in History as a 40 s watch entry', async () => {
  const { nativeBridge } = await renderApp({ url: '/history' });
  await act(() => nativeBridge.sendCommand({ type: 'start', source: 'watch' }));
  await advanceTime(40 * SECOND_MS);
  await act(() => nativeBridge.sendCommand({ type: 'stop', source: 'watch' }));
  await settle();
  expect(getRowLabels()).toEqual([expect.stringMatching(/lasted 40 seconds.*timed on the watch/)]);
});

test('a labour timed by voice with the app closed alerts once and fills History', async () => {
  const fakes = await renderApp();
  screen.unmount();
  const alertingStopNumbers: number[] = [];
  for (let index = 0; index < 12; index += 1) {
    const reply = await sendContraction(fakes, index * 240, 65);
    if (reply?.includes('Pattern reached')) alertingStopNumbers.push(index + 1);
    expect(getDeliveredAlertIds(fakes)).toEqual(index < 9 ? [] : ['alert.fiveOneOne']);
  }
  expect(alertingStopNumbers).toEqual([10]);
  expect(fakes.nativeBridge.getDisplay()?.alertText).toMatch(/^Pattern reached/);

  await renderApp({ data: null, fakes, url: '/history', now: Date.now() + MINUTE_MS });
  expect(screen.getByLabelText(/^Chart of 12 contractions, from 03:00 to 03:44/)).toBeOnTheScreen();
  expect(getRowLabels()[0]).toMatch(/1 minute 5 seconds.*4 minutes after.*timed by voice/);
  expect((await readStoredData(fakes.storage)).contractions).toMatchObject(
    Array.from({ length: 12 }, (_, index) => ({
      startAt: NOW + index * 240 * SECOND_MS,
      durationSec: 65,
      source: 'voice',
    })),
  );
  await relaunchApp(fakes);
  expect(getDeliveredAlertIds(fakes)).toEqual(['alert.fiveOneOne']);
});

test('no button shows until a slow queue has been drained', async () => {
  const fakes = createFakes();
  const { readQueue } = fakes.nativeBridge;
  await fakes.nativeBridge.queueCommand({ type: 'start', source: 'voice', issuedAt: NOW });
  fakes.nativeBridge.readQueue = () =>
    new Promise((resolve) => setTimeout(() => resolve(readQueue()), SECOND_MS));
  await renderApp({ fakes });
  expect(screen.queryByRole('button')).toBeNull();
  await advanceTime(SECOND_MS);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('fault 9: Home, the lock screen, the watch and voice agree before and after a deletion', async () => {
  // Intervals of 10, 10, 4, 4, 4, 4, 4 and 4 min.
  const data = [46, 36, 26, 22, 18, 14, 10, 6, 2]
    .map((minutesAgo) => ({ startAt: NOW - minutesAgo * MINUTE_MS, durationSec: 60 }))
    .reduce(addContraction, createOnboardedData());
  const { nativeBridge } = await renderApp({ data });

  async function expectAgreement(average: string, lastStartText: string) {
    const expectedDisplay = { phaseText: 'Active', lastIntervalText: '4:00', lastStartText };
    expect(screen.getByLabelText('Phase: Active')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Average time apart: ${average}`)).toBeOnTheScreen();
    // The watch receives the same display as the lock screen: first the app's, then the processor's.
    expect(nativeBridge.getDisplay()).toMatchObject(expectedDisplay);
    expect(await nativeBridge.sendQuery()).toBe(
      `The last two were 4 minutes apart. The average is ${average}.`,
    );
    expect(nativeBridge.getDisplay()).toMatchObject(expectedDisplay);
  }

  await expectAgreement('4 minutes', 'Last began 02:58');
  await press('History', 'tab');
  await triggerRowAction(0, 'delete');
  await press('Timer', 'tab');
  await expectAgreement('5 minutes', 'Last began 02:54');
});
