import { updateProfile } from '@/domain/profile';
import { deleteAllData } from '@/store/deleteAllData';
import {
  disableHandsFreeIfBlocked,
  downloadSpeechModel,
  requestMicrophone,
  setHandsFreeEnabled,
} from '@/store/handsFree/actions';
import { RESTART_DELAY_MS, RETRY_DELAY_MS } from '@/store/handsFree/startListener';
import { updateData } from '@/store/updateData';
import { advanceTimers, startHandsFree } from './startHandsFree';

it.each(['permissionNeeded', 'denied', 'modelMissing', 'unsupported'] as const)(
  'keeps the microphone closed while the status is %s',
  async (status) => {
    const { recognizer, getStatus } = await startHandsFree(status);
    await advanceTimers(10 * RETRY_DELAY_MS);
    expect([getStatus(), recognizer.session]).toEqual([status, null]);
  },
);

it.each([
  ['ready', 'listening'],
  ['denied', 'denied'],
] as const)('follows a microphone prompt that leaves it %s', async (answer, expected) => {
  const { runtime, recognizer, getStatus } = await startHandsFree('permissionNeeded');
  recognizer.statusAfterPrompt = answer;
  await requestMicrophone(runtime);
  await advanceTimers();
  expect(getStatus()).toBe(expected);
});

it('listens once a scheduled model download has finished', async () => {
  const { runtime, recognizer, getStatus } = await startHandsFree('modelMissing');
  recognizer.downloadResult = 'scheduled';
  await downloadSpeechModel(runtime);
  await advanceTimers(RETRY_DELAY_MS);
  expect(getStatus()).toBe('modelMissing');
  recognizer.status = 'ready';
  await advanceTimers(RETRY_DELAY_MS);
  expect(getStatus()).toBe('listening');
});

it('reports a failed model download', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { runtime, recognizer } = await startHandsFree('modelMissing');
  recognizer.downloadResult = 'failed';
  await downloadSpeechModel(runtime);
  expect(runtime.store.getState().handsFree.download).toBe('failed');
  warn.mockRestore();
});

it('opens a new session when the recogniser ends one', async () => {
  const { recognizer, getStatus } = await startHandsFree();
  recognizer.endSession('finished');
  expect(getStatus()).toBe('listening');
  await advanceTimers(RESTART_DELAY_MS);
  expect(recognizer.session).not.toBeNull();
});

it('stays interrupted throughout a call and resumes after it', async () => {
  const { recognizer, getStatus } = await startHandsFree();
  recognizer.setCallActive(true);
  await advanceTimers(10 * RETRY_DELAY_MS);
  expect(getStatus()).toBe('interrupted');
  recognizer.setCallActive(false);
  await advanceTimers(RETRY_DELAY_MS);
  expect(getStatus()).toBe('listening');
});

it('shows repeated failures, but not a single one, and recovers', async () => {
  const { recognizer, getStatus } = await startHandsFree();
  recognizer.isMicrophoneBusy = true;
  recognizer.endSession('failed');
  expect(getStatus()).toBe('listening');
  await advanceTimers(RETRY_DELAY_MS);
  expect(getStatus()).toBe('failed');
  recognizer.isMicrophoneBusy = false;
  await advanceTimers(RETRY_DELAY_MS);
  expect(getStatus()).toBe('listening');
});

it('closes the microphone in the background and reopens it in the foreground', async () => {
  const { fakes, recognizer } = await startHandsFree();
  fakes.device.setForeground(false);
  await advanceTimers(RETRY_DELAY_MS);
  expect(recognizer.session).toBeNull();
  fakes.device.setForeground(true);
  await advanceTimers();
  expect(recognizer.session).not.toBeNull();
});

it('follows a change of language', async () => {
  const { runtime, recognizer, sayPhrase, spokenTexts } = await startHandsFree();
  updateData(runtime, (data) => updateProfile(data, { language: 'de' }));
  await advanceTimers();
  await sayPhrase('Wehe starten');
  expect([recognizer.session?.locale, spokenTexts]).toEqual(['de-DE', ['Die Zeit läuft.']]);
});

it('prefers the device’s variant of the language', async () => {
  const { fakes, recognizer } = await startHandsFree();
  fakes.device.settings.languageTags = ['fr-CA', 'en-CA'];
  fakes.device.setForeground(false);
  fakes.device.setForeground(true);
  await advanceTimers();
  expect(recognizer.session?.locale).toBe('en-CA');
});

it('discards a pending command when it is turned off', async () => {
  const { runtime, recognizer, getContractions } = await startHandsFree();
  recognizer.emitTranscript('start contraction');
  setHandsFreeEnabled(runtime, false);
  await advanceTimers(RETRY_DELAY_MS);
  expect([recognizer.session, getContractions()]).toEqual([null, []]);
});

it('does not begin listening after an abandoned set-up', async () => {
  const { runtime, recognizer } = await startHandsFree('modelMissing');
  disableHandsFreeIfBlocked(runtime);
  recognizer.status = 'ready';
  await advanceTimers(RETRY_DELAY_MS);
  expect(recognizer.session).toBeNull();
});

it('closes the microphone when all data is deleted', async () => {
  const { runtime, recognizer } = await startHandsFree();
  await deleteAllData(runtime);
  expect(recognizer.session).toBeNull();
});
