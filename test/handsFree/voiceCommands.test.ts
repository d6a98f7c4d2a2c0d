import { endDryRun, startDryRun } from '@/store/handsFree/actions';
import { COMMAND_PAUSE_MS } from '@/store/handsFree/createCommandDetector';
import { pressTimerButton } from '@/store/timerActions';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { advanceTimers, startHandsFree } from './startHandsFree';

it('times and rates a contraction, and stores it with source voice', async () => {
  const { fakes, sayPhrase, spokenTexts } = await startHandsFree();
  await sayPhrase('Start contraction', 50);
  await sayPhrase('Stop contraction', 3);
  await sayPhrase('intensity six', 1);
  expect((await readStoredData(fakes.storage)).contractions).toMatchObject([
    { startAt: NOW, durationSec: 50, intensity: 6, source: 'voice' },
  ]);
  expect(spokenTexts).toEqual(['Timing.', 'That one lasted 50 seconds.', 'Saved as 6 out of 10.']);
});

it('speaks the 5-1-1 alert once, at the Stop that completes the pattern', async () => {
  const { sayPhrase, spokenTexts } = await startHandsFree();
  for (let index = 0; index < 12; index += 1) {
    await sayPhrase('start contraction', 65);
    await sayPhrase('stop contraction', 175);
  }
  const stopReplies = spokenTexts.filter((text) => text.startsWith('That one lasted'));
  const alertIndexes = stopReplies.flatMap((text, index) =>
    text.includes('Pattern reached') ? [index] : [],
  );
  expect(alertIndexes).toEqual([9]);
});

it('answers the query with the last interval', async () => {
  const { sayPhrase, spokenTexts } = await startHandsFree();
  await sayPhrase('start contraction', 60);
  await sayPhrase('stop contraction', 185);
  await sayPhrase('start contraction', 10);
  await sayPhrase('how far apart are they');
  expect(spokenTexts.at(-1)).toMatch(/^The last two were 4 minutes (and )?5 seconds apart\.$/);
});

it('corrects an intensity that is said again', async () => {
  const { sayPhrase, getContractions } = await startHandsFree();
  await sayPhrase('start contraction', 50);
  await sayPhrase('stop contraction', 3);
  await sayPhrase('intensity six', 3);
  await sayPhrase('intensity seven');
  expect(getContractions()).toMatchObject([{ intensity: 7 }]);
});

it('stores no intensity before the Stop', async () => {
  const { sayPhrase, getContractions, spokenTexts } = await startHandsFree();
  await sayPhrase('intensity six', 1);
  await sayPhrase('start contraction', 20);
  await sayPhrase('intensity six');
  expect(getContractions()).toMatchObject([{ intensity: null }]);
  expect(spokenTexts).toEqual([
    'No contractions have been timed yet.',
    'Timing.',
    'Tell me that once this one is over.',
  ]);
});

it('closes the session that heard a command, and opens none until the reply ends', async () => {
  const { fakes, recognizer } = await startHandsFree();
  let finishReply = () => {};
  fakes.speechSynthesizer.speak = () =>
    new Promise((resolve) => (finishReply = () => resolve(undefined)));
  recognizer.emitTranscript('start contraction');
  await advanceTimers(COMMAND_PAUSE_MS + 5000);
  expect(recognizer.session).toBeNull();
  finishReply();
  await advanceTimers();
  expect(recognizer.session).not.toBeNull();
});

it('acts on a command whose session ends before its final result', async () => {
  const { recognizer, getContractions } = await startHandsFree();
  recognizer.emitTranscript('start contraction');
  recognizer.endSession('finished');
  expect(getContractions()).toHaveLength(1);
});

it('asks "Still going?" aloud once, 5 minutes after a Start', async () => {
  const { sayPhrase, spokenTexts } = await startHandsFree();
  await sayPhrase('start contraction', 299);
  expect(spokenTexts).toEqual(['Timing.']);
  await advanceTimers(120_000);
  expect(spokenTexts).toEqual(['Timing.', expect.stringMatching(/^Still going\?/)]);
});

it('withdraws the displayed reply after a tap', async () => {
  const { runtime, sayPhrase } = await startHandsFree();
  await sayPhrase('start contraction', 30);
  pressTimerButton(runtime, 'stop');
  expect(runtime.store.getState().handsFree.lastReply).toBeNull();
});

describe('a dry run', () => {
  it('replies without changing data or giving medical advice', async () => {
    const { runtime, sayPhrase, spokenTexts } = await startHandsFree();
    const { data } = runtime.store.getState();
    startDryRun(runtime);
    await sayPhrase('start contraction', 130);
    await sayPhrase('stop contraction', 1);
    await sayPhrase('intensity six', 1);
    expect(runtime.store.getState().data).toBe(data);
    expect(spokenTexts).toEqual([
      'Timing.',
      expect.stringMatching(/^That one lasted 2 minutes[^.]*\.$/),
      'Saved as 6 out of 10.',
    ]);
  });

  it('returns commands to the stored data when it ends', async () => {
    const { runtime, sayPhrase, getContractions } = await startHandsFree();
    startDryRun(runtime);
    await sayPhrase('start contraction', 10);
    endDryRun(runtime);
    await sayPhrase('start contraction');
    expect(getContractions()).toMatchObject([{ startAt: NOW + 10_000 }]);
  });
});
