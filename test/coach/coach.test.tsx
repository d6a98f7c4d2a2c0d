import { screen } from 'expo-router/testing-library';
import { MINUTE_MS } from '@/domain/time';
import type { PermissionStatus } from '@/services/types';
import { createFakes } from '../../dev/createFakes';
import { addContraction, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../constants';
import { renderApp, suspendApp } from '../renderApp';
import { press, timeContraction } from '../userActions';

const SETTINGS_URL = '/settings/reminders';

/** The labour began at 02:50. */
function renderLabour(url: string, permission: PermissionStatus = 'granted') {
  const fakes = createFakes();
  fakes.notifier.permissionStatus = permission;
  const startAt = NOW - 10 * MINUTE_MS;
  const data = addContraction(createOnboardedData(), { startAt, durationSec: 40 });
  return renderApp({ data, url, fakes });
}

describe('tips', () => {
  it('opens Home’s tip in full on Coach', async () => {
    await renderLabour('/');
    await press('Tip: It’s night: help her doze while she can');
    expect(screen.getByText(/^Settle her on her side/)).toBeOnTheScreen();
  });

  it('moves on after a contraction', async () => {
    await renderLabour('/');
    await timeContraction(40);
    expect(screen.getByText('Put a drink where she can reach it')).toBeOnTheScreen();
  });

  it('pages through the phase’s tips and wraps around', async () => {
    await renderLabour('/coach');
    await press('Next tip');
    expect(screen.getByText('Drinks · 3 of 16')).toBeOnTheScreen();
    for (let count = 0; count < 3; count += 1) await press('Previous tip');
    expect(screen.getByText('Comfort · 16 of 16')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('cancels a category that is switched off', async () => {
    const { notifier } = await renderLabour('/coach');
    await press('Offer a sip, Every 30 min · next at 03:20', 'switch');
    expect(screen.getByRole('switch', { name: 'Offer a sip, Off' })).not.toBeChecked();
    const titles = new Set(notifier.getPending().map(({ title }) => title));
    expect(titles).toEqual(new Set(['Change position', 'Look after yourself']));
  });

  it('lists a reminder that has fired', async () => {
    await suspendApp(await renderLabour('/coach'), 25 * MINUTE_MS);
    expect(screen.getByText('03:20')).toBeOnTheScreen();
  });

  it('shortens an interval down to 15 min', async () => {
    const { notifier } = await renderLabour(SETTINGS_URL);
    const name = 'Decrease Offer a sip: how often';
    for (let count = 0; count < 3; count += 1) await press(name);
    expect(screen.getByRole('button', { name })).toBeDisabled();
    expect(notifier.getPending().map(({ at }) => at)).toContain(NOW + 15 * MINUTE_MS);
  });

  it('shows a dismissible banner when permission is denied', async () => {
    await suspendApp(await renderLabour('/', 'denied'), 21 * MINUTE_MS);
    expect(screen.getByText('Only if she’s thirsty. A little is enough.')).toBeOnTheScreen();
    await press('Dismiss');
    expect(screen.queryByText('Only if she’s thirsty. A little is enough.')).toBeNull();
  });
});

describe('notification prompt', () => {
  it('asks for an undetermined permission and then schedules', async () => {
    const { notifier } = await renderLabour(SETTINGS_URL, 'undetermined');
    await press('Allow notifications');
    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(notifier.getPending()).not.toEqual([]);
  });

  it('opens the system settings when denied, and goes once permission is granted', async () => {
    const fakes = await renderLabour(SETTINGS_URL, 'denied');
    await press('Open phone settings');
    expect(fakes.links.settingsOpenCount).toBe(1);
    fakes.notifier.permissionStatus = 'granted';
    await suspendApp(fakes, MINUTE_MS);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('offers exact alarms only while they are not allowed', async () => {
    const fakes = await renderLabour(SETTINGS_URL);
    expect(screen.queryByText('Allow alarms')).toBeNull();
    fakes.nativeBridge.surfaceStatus.canScheduleExactAlarms = false;
    await suspendApp(fakes, MINUTE_MS);
    await press('Allow alarms');
    expect(fakes.nativeBridge.exactAlarmSettingsOpenCount).toBe(1);
  });
});
