import { cancelLabour } from '@/domain/labourEnd';
import { updateProfile } from '@/domain/profile';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { PermissionStatus } from '@/services/types';
import { deleteAllData } from '@/store/deleteAllData';
import { changeReminder, selectReminderBanner } from '@/store/reminders/reminderActions';
import type { Runtime } from '@/store/runtime';
import { submitCommand } from '@/store/timerActions';
import { updateData } from '@/store/updateData';
import { createFakes, type Fakes } from '../../dev/createFakes';
import { addContraction, createOnboardedData } from '../../dev/scenarios/builders';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';
import { NOW } from '../constants';
import { launchRuntime } from '../launchRuntime';

const HYDRATION = 'Offer a sip';

const getInstant = (minutes: number, seconds = 0) =>
  NOW + minutes * MINUTE_MS + seconds * SECOND_MS;
const advanceTo = (minutes: number, seconds = 0) =>
  jest.advanceTimersByTimeAsync(getInstant(minutes, seconds) - Date.now());
const getBannerCategory = ({ store }: Runtime) => selectReminderBanner(store.getState())?.category;
const getLoggedTimes = ({ store }: Runtime) =>
  store.getState().data.reminderLog.map(({ firedAt }) => firedAt);

function getHydrationTimes({ notifier }: Fakes): number[] {
  return notifier
    .getDelivered()
    .filter(({ title }) => title === HYDRATION)
    .map(({ at }) => at);
}

/** Launches one minute into a labour whose only contraction began at `NOW`. */
async function launchLabour(permission: PermissionStatus = 'granted') {
  jest.setSystemTime(getInstant(1));
  const fakes = createFakes();
  fakes.notifier.permissionStatus = permission;
  const data = addContraction(createOnboardedData(), { startAt: NOW, durationSec: 50 });
  await replaceStoredData(fakes.storage, data);
  return { runtime: await launchRuntime(fakes), fakes };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

describe('with permission', () => {
  it('delivers and logs each reminder once, for 2 h after the last contraction', async () => {
    const { runtime, fakes } = await launchLabour();
    await advanceTo(200);
    expect(getHydrationTimes(fakes)).toEqual([30, 60, 90, 120].map((min) => getInstant(min)));
    expect(getLoggedTimes(runtime)).toEqual(fakes.notifier.getDelivered().map(({ at }) => at));
  });

  it('shows no banner', async () => {
    const { runtime } = await launchLabour();
    await advanceTo(31);
    expect(getBannerCategory(runtime)).toBeUndefined();
  });

  it('keeps at most 48 pending at the shortest intervals', async () => {
    const { runtime, fakes } = await launchLabour();
    for (const { category } of runtime.store.getState().data.reminders) {
      changeReminder(runtime, category, { intervalMin: 15 });
    }
    await advanceTo(2);
    expect(fakes.notifier.getPending()).toHaveLength(21);
  });

  it('rewrites pending reminders after a language change', async () => {
    const { runtime, fakes } = await launchLabour();
    updateData(runtime, (data) => updateProfile(data, { language: 'pt' }));
    await advanceTo(31);
    expect(fakes.notifier.getDelivered()).toMatchObject([{ title: 'Ofereça um gole' }]);
  });

  it('posts a reminder that the system still holds after its time', async () => {
    const { fakes } = await launchLabour();
    const [delayed] = fakes.notifier.getPending();
    await fakes.notifier.schedule(delayed?.id ?? '', getInstant(40), HYDRATION, '');
    await advanceTo(45);
    expect(getHydrationTimes(fakes)).toEqual([getInstant(30)]);
  });
});

describe('without permission', () => {
  it.each(['denied', 'undetermined'] as const)('shows a banner when %s', async (permission) => {
    const { runtime, fakes } = await launchLabour(permission);
    await advanceTo(30, 15);
    expect(getBannerCategory(runtime)).toBe('hydration');
    expect(fakes.notifier.getPending()).toEqual([]);
  });

  it('shows one banner a category after a long absence', async () => {
    const { runtime, fakes } = await launchLabour('denied');
    runtime.kill();
    await advanceTo(100);
    const relaunched = await launchRuntime(fakes);
    expect(relaunched.store.getState().reminders.banners).toHaveLength(3);
  });

  it('shows the banner only after the Stop', async () => {
    const { runtime } = await launchLabour('denied');
    await advanceTo(29, 30);
    submitCommand(runtime, 'start', 'phone');
    await advanceTo(31);
    expect(getLoggedTimes(runtime)).toEqual([]);
    submitCommand(runtime, 'stop', 'phone');
    await advanceTo(31, 20);
    expect(getBannerCategory(runtime)).toBe('hydration');
  });

  it('hides the banner when the labour ends', async () => {
    const { runtime } = await launchLabour('denied');
    await advanceTo(31);
    updateData(runtime, (data) => cancelLabour(data, getInstant(31)));
    expect(getBannerCategory(runtime)).toBeUndefined();
  });
});

describe('across a restart', () => {
  it('leaves the pending notifications unchanged', async () => {
    const { runtime, fakes } = await launchLabour();
    const expectedPending = fakes.notifier.getPending();
    runtime.kill();
    await advanceTo(10);
    await launchRuntime(fakes);
    expect(fakes.notifier.getPending()).toEqual(expectedPending);
  });

  it('logs what was delivered meanwhile and does not repeat it', async () => {
    const { runtime, fakes } = await launchLabour();
    runtime.kill();
    await advanceTo(50);
    const relaunched = await launchRuntime(fakes);
    expect(getLoggedTimes(relaunched)).toEqual([getInstant(30), getInstant(45)]);
    await advanceTo(61);
    expect(getHydrationTimes(fakes)).toEqual([getInstant(30), getInstant(60)]);
  });
});

describe('during a contraction', () => {
  it.each([
    ['a timed contraction', -30, 40],
    ['a contraction discarded as too short', -1, 2],
  ])('waits for the Stop of %s', async (_name, startSec, stopSec) => {
    const { runtime, fakes } = await launchLabour();
    await advanceTo(30, startSec);
    submitCommand(runtime, 'start', 'phone');
    await advanceTo(30, stopSec);
    submitCommand(runtime, 'stop', 'phone');
    await advanceTo(35);
    expect(getHydrationTimes(fakes)).toEqual([getInstant(30, stopSec + 5)]);
  });

  it('is delivered after a contraction that is never stopped', async () => {
    const { runtime, fakes } = await launchLabour();
    await advanceTo(29);
    submitCommand(runtime, 'start', 'phone');
    await advanceTo(29, 1);
    runtime.kill();
    await advanceTo(40);
    expect(getHydrationTimes(fakes)).toEqual([getInstant(39, 5)]);
  });
});

describe('in a labour timed by voice with the app closed', () => {
  async function startVoiceLabour() {
    const fakes = createFakes();
    await replaceStoredData(fakes.storage, createOnboardedData());
    const runtime = await launchRuntime(fakes);
    runtime.kill();
    const sendAt = async (type: 'start' | 'stop', minutes: number, seconds = 0) => {
      await advanceTo(minutes, seconds);
      await fakes.nativeBridge.sendCommand({ type, source: 'voice' });
    };
    await sendAt('start', 1);
    await sendAt('stop', 2);
    await sendAt('start', 30, 30);
    return { fakes, sendAt };
  }

  it('delivers each reminder once, after the Stop', async () => {
    const { fakes, sendAt } = await startVoiceLabour();
    await sendAt('stop', 31, 30);
    await sendAt('start', 40);
    await sendAt('stop', 41);
    await advanceTo(65);
    expect(getHydrationTimes(fakes)).toEqual([getInstant(31, 35), getInstant(61, 35)]);
  });

  it('keeps the deferred reminder when the app opens during the contraction', async () => {
    const { fakes, sendAt } = await startVoiceLabour();
    await advanceTo(31, 10);
    await launchRuntime(fakes);
    await sendAt('stop', 31, 30);
    await advanceTo(35);
    expect(getHydrationTimes(fakes)).toEqual([getInstant(31, 35)]);
  });
});

describe('at the end', () => {
  it('cancels every reminder when the labour ends', async () => {
    const { runtime, fakes } = await launchLabour();
    updateData(runtime, (data) => cancelLabour(data, getInstant(1)));
    await advanceTo(2);
    expect(fakes.notifier.getPending()).toEqual([]);
  });

  it('cancels every reminder when all data is deleted', async () => {
    const { runtime, fakes } = await launchLabour();
    await deleteAllData(runtime);
    await advanceTo(2);
    expect(fakes.notifier.getPending()).toEqual([]);
  });
});
