import { useKeepAwake } from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createFakes, type Fakes } from '../../dev/createFakes';
import { readStoredData } from '../readStoredData';
import { advanceTime, renderApp, settle, suspendApp } from '../renderApp';
import { press } from '../userActions';

const isAndroid = Platform.OS === 'android';

function openRoute(url: string, status: Fakes['speechRecognizer']['status'] = 'ready') {
  const fakes = createFakes();
  fakes.speechRecognizer.status = status;
  return renderApp({ url, fakes });
}

async function sayPhrase(fakes: Fakes, text: string) {
  await act(async () => fakes.speechRecognizer.say(text));
  await settle();
}

describe('Hands-free', () => {
  it('explains the microphone, then listens and shows each reply', async () => {
    const fakes = await openRoute('/hands-free', 'permissionNeeded');
    expect(screen.getByText(/Your speech stays on this phone/)).toBeTruthy();
    await press('Continue');
    expect(screen.getByText('Listening on this phone only')).toBeTruthy();
    await sayPhrase(fakes, 'start contraction');
    await advanceTime(50_000);
    await sayPhrase(fakes, 'stop contraction');
    expect(screen.getByText('That one lasted 50 seconds.')).toBeTruthy();
  });

  it('keeps listening on Home, behind an indicator that leads to the off switch', async () => {
    jest.mocked(useKeepAwake).mockClear();
    const fakes = await openRoute('/hands-free');
    expect(useKeepAwake).toHaveBeenCalled();
    expect(screen.queryByText('Hands-free is listening')).toBeNull();
    await press('Back');
    await sayPhrase(fakes, 'start contraction');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeTruthy();
    await press('Hands-free is listening');
    await press('Microphone', 'switch');
    await press('Back');
    expect(screen.queryByText(/^Hands-free is/)).toBeNull();
    expect(fakes.speechRecognizer.session).toBeNull();
  });

  it('says on other screens that a call has paused it', async () => {
    const fakes = await openRoute('/hands-free');
    await press('Back');
    await act(async () => fakes.speechRecognizer.setCallActive(true));
    await press('Hands-free is paused');
    expect(screen.getByText('Paused for a call')).toBeTruthy();
  });

  it('listens on returning from the settings that allow the microphone', async () => {
    const fakes = await openRoute('/hands-free', 'denied');
    await press('Open phone settings');
    expect(fakes.links.settingsOpenCount).toBe(1);
    fakes.speechRecognizer.status = 'ready';
    await suspendApp(fakes, 5000);
    expect(screen.getByText('Listening on this phone only')).toBeTruthy();
  });

  it('leads to the speech model in this platform’s way', async () => {
    const fakes = await openRoute('/hands-free', 'modelMissing');
    expect(screen.getByText(isAndroid ? /speech pack/ : /turn on Dictation/)).toBeTruthy();
    if (!isAndroid) fakes.speechRecognizer.status = 'ready';
    await press(isAndroid ? 'Download' : 'Try again');
    expect(screen.getByText('Listening on this phone only')).toBeTruthy();
  });

  it('is not stacked twice by the link from Voice shortcuts', async () => {
    await openRoute('/hands-free');
    await press('Voice shortcuts');
    await press(/^Hands-free, /);
    expect(
      screen.getAllByText('Listening on this phone only', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

describe('Voice shortcuts', () => {
  it('shows the steps of this platform only', async () => {
    await openRoute('/settings/voice');
    expect(screen.queryByText('“Start a contraction in Albora”') === null).toBe(isAndroid);
    expect(screen.queryByText(/Touch and hold Albora’s icon/) !== null).toBe(isAndroid);
  });

  it('has a dry run that stores nothing and closes the microphone on leaving', async () => {
    const fakes = await openRoute('/settings/voice');
    await press(/^Practise/);
    await sayPhrase(fakes, 'start contraction');
    await advanceTime(20_000);
    for (const text of ['stop contraction', 'how far apart are they', 'intensity six']) {
      await sayPhrase(fakes, text);
    }
    expect(screen.getByText('Albora heard every phrase')).toBeTruthy();
    await press('Back');
    expect(fakes.speechRecognizer.session).toBeNull();
    expect(await readStoredData(fakes.storage)).toMatchObject({ labours: [], contractions: [] });
  });
});

describe('Lock screen and watch', () => {
  const url = '/settings/lock-screen';

  it('leads to the system settings and reads the status again on returning', async () => {
    const fakes = createFakes();
    fakes.notifier.permissionStatus = 'denied';
    fakes.nativeBridge.surfaceStatus.isLiveDisplayAllowed = false;
    await renderApp({ url, fakes });
    await press(/Turned off/);
    expect(fakes.links.settingsOpenCount).toBe(1);
    fakes.nativeBridge.surfaceStatus.isLiveDisplayAllowed = true;
    await suspendApp(fakes, 5000);
    expect(screen.queryByText(/Turned off/)).toBeNull();
  });

  it('shows the watch on iOS and offers exact alarms on Android', async () => {
    const fakes = createFakes();
    Object.assign(
      fakes.nativeBridge.surfaceStatus,
      isAndroid ? { watch: null, canScheduleExactAlarms: false } : { watch: 'unpaired' },
    );
    await renderApp({ url, fakes });
    if (isAndroid) await press(/Reminders may come late/);
    expect(fakes.nativeBridge.exactAlarmSettingsOpenCount).toBe(isAndroid ? 1 : 0);
    expect(screen.queryByText(/No watch is paired/) === null).toBe(isAndroid);
  });

  it('offers another attempt when the status is unreadable', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const fakes = createFakes();
    jest
      .spyOn(fakes.nativeBridge, 'getSurfaceStatus')
      .mockRejectedValueOnce(new Error('Unreadable'));
    await renderApp({ url, fakes });
    await press('Try again');
    expect(screen.getByText('On this phone')).toBeTruthy();
    warn.mockRestore();
  });
});
