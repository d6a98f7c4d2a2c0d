import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/AppProviders';
import type { AppData } from '@/domain/appData';
import { NativeDateTimePicker } from '@/services/DateTimePicker';
import { createFakes, type Fakes } from '../dev/createFakes';
import { createOnboardedData } from '../dev/scenarios/builders';
import { replaceStoredData } from '../dev/scenarios/loadScenario';
import { NOW } from './constants';

interface RenderAppOptions {
  /** Null leaves storage as it is, which in new fakes means a first launch. */
  data?: AppData | null;
  url?: string;
  now?: number;
  fakes?: Fakes;
}

/** Renders the real routes on fake services and fake timers. By default the user is onboarded. */
export async function renderApp({
  data = createOnboardedData(),
  url = '/',
  now = NOW,
  fakes = createFakes(),
}: RenderAppOptions = {}): Promise<Fakes> {
  jest.useFakeTimers({ now });
  if (data) await replaceStoredData(fakes.storage, data);
  const services = { ...fakes, DateTimePicker: NativeDateTimePicker };
  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await settle();
  return fakes;
}

/** Kills the app, lets `closedMs` pass, and launches it again on the same storage. */
export async function relaunchApp(fakes: Fakes, { closedMs = 0, url = '/' } = {}): Promise<void> {
  screen.unmount();
  await renderApp({ data: null, fakes, url, now: Date.now() + closedMs });
}

/** Lets `ms` pass with the app in the foreground, running every timer that falls due. */
export async function advanceTime(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Lets `ms` pass with the app suspended, so that no timer runs, then brings it to the foreground. */
export async function suspendApp(fakes: Fakes, ms: number): Promise<void> {
  await act(async () => fakes.device.setForeground(false));
  jest.setSystemTime(Date.now() + ms);
  await act(async () => fakes.device.setForeground(true));
  await settle();
}

/** Runs pending promises, renders and zero-delay timers without advancing the clock. */
export async function settle(): Promise<void> {
  const now = Date.now();
  for (let round = 0; round < 3; round += 1) await advanceTime(1);
  jest.setSystemTime(now);
}
