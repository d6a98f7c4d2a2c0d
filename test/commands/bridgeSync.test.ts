import { deleteContraction } from '@/domain/editing';
import { updateProfile } from '@/domain/profile';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { deleteAllData } from '@/store/deleteAllData';
import { completeActiveLabour } from '@/store/labourEndActions';
import { submitCommand } from '@/store/timerActions';
import { updateData } from '@/store/updateData';
import { addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { startApp } from '../launchRuntime';
import { readStoredData } from '../readStoredData';
import {
  createPhone,
  launchApp,
  runPendingTasks,
  sendContraction,
  setElapsedSec,
} from './appProcess';

const START = { type: 'start', source: 'watch' } as const;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('draining', () => {
  test('queued commands are in the store before any render can follow the load', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.sendCommand(START);
    const { store } = startApp(fakes);
    const firstState = await new Promise<ReturnType<typeof store.getState>>((resolve) =>
      store.subscribe((state) => state.storageStatus === 'ready' && resolve(state)),
    );
    expect(firstState.summary.running?.startAt).toBe(NOW);
  });

  test('foreground entry drains a command whose event was missed', async () => {
    const fakes = await createPhone();
    const { store } = await launchApp(fakes);
    fakes.device.setForeground(false);
    await runPendingTasks();
    await fakes.nativeBridge.queueCommand(START);
    fakes.device.setForeground(true);
    await runPendingTasks();
    expect(store.getState().summary.running?.source).toBe('watch');
  });

  test('in the background a command is stored and acknowledged without any timer', async () => {
    const fakes = await createPhone();
    await launchApp(fakes);
    fakes.device.setForeground(false);
    await fakes.nativeBridge.sendCommand(START);
    await new Promise(jest.requireActual('node:timers').setImmediate);
    expect((await readStoredData(fakes.storage)).contractions).toHaveLength(1);
    expect(await fakes.nativeBridge.readQueue()).toEqual([]);
  });

  test('an outside stop opens the intensity card, and the next start closes it', async () => {
    const fakes = await createPhone();
    const { store } = await launchApp(fakes);
    await sendContraction(fakes, 0, 50);
    await runPendingTasks();
    expect(store.getState().ratingContractionId).toBe(store.getState().summary.latest?.id);
    await fakes.nativeBridge.sendCommand(START);
    await runPendingTasks();
    expect(store.getState().ratingContractionId).toBeNull();
  });

  test('a deleted entry does not return when its commands are delivered again', async () => {
    const fakes = await createPhone();
    const app = await launchApp(fakes);
    const start = { ...START, id: 'start', issuedAt: NOW };
    await fakes.nativeBridge.sendCommand(start);
    await runPendingTasks();
    updateData(app, (data) => deleteContraction(data, start.id));
    await runPendingTasks();
    await fakes.nativeBridge.sendCommand(start);
    await runPendingTasks();
    expect(app.store.getState().data.contractions).toEqual([]);
  });
});

describe('failures', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

  test('nothing is drained or committed until unreadable storage recovers', async () => {
    const fakes = await createPhone();
    await fakes.nativeBridge.sendCommand(START);
    const commitSpy = jest.spyOn(fakes.nativeBridge, 'commitSnapshot');
    fakes.storage.faults.isReadFailing = true;
    const { store } = await launchApp(fakes);
    expect(commitSpy).not.toHaveBeenCalled();
    expect(await fakes.nativeBridge.readQueue()).toHaveLength(1);

    fakes.storage.faults.isReadFailing = false;
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(store.getState().summary.running?.startAt).toBe(NOW);
  });

  test('lock-screen commands drained after a later tap keep their own times', async () => {
    const fakes = await createPhone();
    await sendContraction(fakes, 0, 50, 'phone');
    fakes.storage.faults.isReadFailing = true;
    setElapsedSec(240);
    const app = await launchApp(fakes);
    submitCommand(app, 'start', 'phone');
    fakes.storage.faults.isReadFailing = false;
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(app.store.getState().data.contractions).toMatchObject([
      { startAt: NOW, durationSec: 50 },
      { intervalSec: 240, endAt: null },
    ]);
  });

  test('a command is acknowledged only after its write succeeds', async () => {
    const fakes = await createPhone();
    await launchApp(fakes);
    fakes.storage.faults.remainingWriteCount = 0;
    await fakes.nativeBridge.sendCommand(START);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(await fakes.nativeBridge.readQueue()).toHaveLength(1);
    expect(fakes.nativeBridge.getDisplay()?.runningStartAt).toBe(NOW);

    fakes.storage.faults.remainingWriteCount = Infinity;
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
    expect(await fakes.nativeBridge.readQueue()).toEqual([]);
  });

  test('taps reach the lock screen while the queue is unreadable', async () => {
    const fakes = await createPhone();
    jest.spyOn(fakes.nativeBridge, 'readQueue').mockRejectedValue(new Error('Unreadable queue'));
    submitCommand(await launchApp(fakes), 'start', 'phone');
    await runPendingTasks();
    expect(fakes.nativeBridge.getDisplay()?.runningStartAt).toBe(NOW);
  });
});

describe('committing', () => {
  test('a change of language reaches the lock screen', async () => {
    const fakes = await createPhone();
    const app = await launchApp(fakes);
    submitCommand(app, 'start', 'phone');
    updateData(app, (data) => updateProfile(data, { language: 'de' }));
    await runPendingTasks();
    expect(fakes.nativeBridge.getDisplay()?.labels.running).toBe('Wehe');
  });

  test('a change that the snapshot omits commits nothing', async () => {
    const fakes = await createPhone();
    const app = await launchApp(fakes);
    const commitSpy = jest.spyOn(fakes.nativeBridge, 'commitSnapshot');
    updateData(app, (data) => ({ ...data, bagItems: data.bagItems.slice(1) }));
    await runPendingTasks();
    expect(commitSpy).not.toHaveBeenCalled();
  });

  test('nothing is recreated after Delete all data, even by a command in flight', async () => {
    const fakes = await createPhone();
    const app = await launchApp(fakes);
    const start = { ...START, id: 'start', issuedAt: NOW };
    await Promise.all([fakes.nativeBridge.sendCommand(start), deleteAllData(app)]);
    await fakes.nativeBridge.sendCommand(start);
    await runPendingTasks();
    expect(await fakes.storage.getAllKeys()).toEqual([]);
    expect(await fakes.nativeBridge.readQueue()).toEqual([]);
    expect(fakes.nativeBridge.getSnapshot()).toBeNull();
    expect(fakes.notifier.getPending()).toEqual([]);
  });
});

describe('fault 13: the live display of a 13 h labour', () => {
  const series = { count: 79, intervalSec: 600, durationSec: 50, lastStartAt: NOW - MINUTE_MS };
  const data = addSeries(createOnboardedData(), series);

  test('each relaunch restores it for the same labour', async () => {
    const fakes = await createPhone(data);
    for (const launchSec of [60, 120]) {
      fakes.nativeBridge.dismissDisplay();
      setElapsedSec(launchSec);
      (await launchApp(fakes)).kill();
      expect(fakes.nativeBridge.getDisplay()?.labourId).toBe(data.labours[0]?.id);
    }
  });

  test('foreground entry restores it although no data changed', async () => {
    const fakes = await createPhone(data);
    await launchApp(fakes);
    fakes.device.setForeground(false);
    fakes.nativeBridge.dismissDisplay();
    fakes.device.setForeground(true);
    await runPendingTasks();
    expect(fakes.nativeBridge.getDisplay()).not.toBeNull();
  });

  test.each([
    ['the birth', completeActiveLabour],
    ['Delete all data', deleteAllData],
  ])('it ends with %s and no relaunch restores it', async (_, endLabour) => {
    const fakes = await createPhone(data);
    const app = await launchApp(fakes);
    await endLabour(app, { startAt: NOW - 13 * HOUR_MS, birthAt: NOW });
    await runPendingTasks();
    expect(fakes.nativeBridge.getDisplay()).toBeNull();
    app.kill();
    await launchApp(fakes);
    expect(fakes.nativeBridge.getDisplay()).toBeNull();
  });
});
