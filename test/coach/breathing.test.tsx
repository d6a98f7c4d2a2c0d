import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { NOW } from '../constants';
import { advanceTime, relaunchApp, renderApp, suspendApp } from '../renderApp';
import { press } from '../userActions';

const CUE = /^(Breathe in|Hold|Breathe out)$/;

function getDiscScale(): number {
  const { transform } = getAnimatedStyle(screen.getByTestId('breathing-disc'));
  return (transform as { scale: number }[])[0]?.scale ?? NaN;
}

async function startGuide() {
  const fakes = await renderApp({ url: '/breathe' });
  await press('Start guide');
  return fakes;
}

/** The cue in the middle of each of the next `count` seconds. */
async function readCues(count: number): Promise<string[]> {
  const cues: string[] = [];
  for (let index = 0; index < count; index += 1) {
    await advanceTime(SECOND_MS / 2);
    cues.push(screen.getByText(CUE).props.children);
    await advanceTime(SECOND_MS / 2);
  }
  return cues;
}

const repeatCue = (cue: string, count: number) => Array<string>(count).fill(cue);

it('acceptance check 9: the 4-2-6 phases last 4, 2 and 6 s and loop until stopped', async () => {
  await startGuide();
  const cycle = [...repeatCue('Breathe in', 4), 'Hold', 'Hold', ...repeatCue('Breathe out', 6)];
  expect(await readCues(24)).toEqual([...cycle, ...cycle]);
  await press('Stop guide');
  await advanceTime(5 * SECOND_MS);
  expect(screen.queryByText(CUE)).toBeNull();
});

it('runs 4-4 without a hold', async () => {
  await startGuide();
  await press('4-4 calm', 'radio');
  expect(await readCues(8)).toEqual([
    ...repeatCue('Breathe in', 4),
    ...repeatCue('Breathe out', 4),
  ]);
});

it('swells the circle on the inhale and shrinks it on the exhale', async () => {
  await startGuide();
  await advanceTime(4100);
  expect(getDiscScale()).toBeCloseTo(1, 1);
  await advanceTime(2000);
  await advanceTime(5800);
  expect(getDiscScale()).toBeCloseTo(0.64, 1);
});

it('follows the clock after a suspension', async () => {
  const fakes = await startGuide();
  await suspendApp(fakes, HOUR_MS + 8 * SECOND_MS);
  expect(screen.getByText(CUE)).toHaveTextContent('Breathe out');
  expect(screen.getByTestId('breathing-countdown')).toHaveTextContent('4');
});

it('keeps running across tabs and through a contraction', async () => {
  await startGuide();
  await press('Timer', 'tab');
  await press('Start contraction');
  await advanceTime(16_500);
  expect(screen.getByText(CUE)).toHaveTextContent('Hold');
  await press('Stop');
  await press('Breathe', 'tab');
  await advanceTime(NOW + 19_500 - Date.now());
  expect(screen.getByText(CUE)).toHaveTextContent('Breathe out');
});

it('starts in place from Breathe along, and can be stopped on Home after the Stop', async () => {
  await renderApp();
  await press('Start contraction');
  await press('Breathe along');
  expect(screen).toHavePathname('/');
  expect(screen.getByText(CUE)).toHaveTextContent('Breathe in');
  await advanceTime(10 * SECOND_MS);
  await press('Stop');
  await press('Stop guide');
  expect(screen.queryByText(CUE)).toBeNull();
});

it('keeps the screen awake only once it runs', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderApp({ url: '/breathe' });
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press('Start guide');
  expect(useKeepAwake).toHaveBeenCalled();
});

it('counts without a moving circle under reduced motion', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  await startGuide();
  expect(screen.getByTestId('breathing-countdown')).toHaveTextContent('4');
  expect(screen.queryByTestId('breathing-disc')).toBeNull();
});

it('remembers its settings after a restart', async () => {
  const fakes = await renderApp({ url: '/breathe' });
  await press('Voice', 'switch');
  await relaunchApp(fakes, { url: '/breathe' });
  expect(screen.getByRole('switch', { name: 'Voice' })).toBeChecked();
});
