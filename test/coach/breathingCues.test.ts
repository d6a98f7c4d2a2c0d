import type { BreathingSettings } from '@/domain/breathing';
import { completeLabour } from '@/domain/labourEnd';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import {
  changeBreathingSettings,
  startBreathing,
  stopBreathing,
} from '@/store/breathing/breathingActions';
import { updateData } from '@/store/updateData';
import { createFakes } from '../../dev/createFakes';
import { createEarlyLabour } from '../../dev/scenarios/labourScenarios';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';
import { NOW } from '../constants';
import { launchRuntime } from '../launchRuntime';

const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * SECOND_MS);

async function startGuide(settings: Partial<BreathingSettings> = { hasSpokenCues: true }) {
  const fakes = createFakes();
  await replaceStoredData(fakes.storage, createEarlyLabour(NOW));
  const runtime = await launchRuntime(fakes);
  changeBreathingSettings(runtime, settings);
  startBreathing(runtime);
  return { runtime, fakes, spokenTexts: fakes.speechSynthesizer.spokenTexts };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

it('speaks each step as it begins', async () => {
  const { spokenTexts } = await startGuide();
  await advanceSeconds(12);
  expect(spokenTexts).toEqual(['Breathe in', 'Hold', 'Breathe out', 'Breathe in']);
});

it('plays only haptics by default', async () => {
  const { fakes, spokenTexts } = await startGuide({});
  await advanceSeconds(6);
  expect(fakes.haptics.playedEffects).toEqual(['soft', 'soft', 'soft']);
  expect(spokenTexts).toEqual([]);
});

it('plays no haptics when they are off', async () => {
  const { fakes } = await startGuide({ hasHaptics: false });
  await advanceSeconds(12);
  expect(fakes.haptics.playedEffects).toEqual([]);
});

it('makes up for a late timer at the next step', async () => {
  const { fakes, spokenTexts } = await startGuide();
  fakes.clock.advance(500);
  await advanceSeconds(5.5);
  expect(spokenTexts.at(-1)).toBe('Breathe out');
});

it('is silent in the background and resumes at the next step', async () => {
  const { fakes, spokenTexts } = await startGuide();
  fakes.device.setForeground(false);
  await advanceSeconds(20);
  fakes.device.setForeground(true);
  await advanceSeconds(4);
  expect(spokenTexts).toEqual(['Breathe in', 'Breathe in']);
});

it('restarts with an inhale when the pattern changes', async () => {
  const { runtime, spokenTexts } = await startGuide();
  await advanceSeconds(5);
  changeBreathingSettings(runtime, { pattern: 'fourFour' });
  await advanceSeconds(4);
  expect(spokenTexts.slice(2)).toEqual(['Breathe in', 'Breathe out']);
});

it('gives no cue after it is stopped', async () => {
  const { runtime, spokenTexts } = await startGuide();
  stopBreathing(runtime);
  await advanceSeconds(12);
  expect(spokenTexts).toHaveLength(1);
});

it('stops when the birth is recorded', async () => {
  const { runtime } = await startGuide();
  updateData(runtime, (data) =>
    completeLabour(data, { startAt: NOW - HOUR_MS, birthAt: NOW }, NOW),
  );
  expect(runtime.store.getState().breathing.startedAt).toBeNull();
});
