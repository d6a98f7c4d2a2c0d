/** @jest-environment ./test/simulation/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { NOW } from '../constants';
import { Simulation } from './Simulation';
import { sequenceArbitrary, STEPS } from './steps';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 1000;

// Injected storage failures are logged. A spy would retain each of the many thousand errors.
console.warn = () => {};

test(
  'no saved contraction is lost or doubled by any sequence of taps, commands, edits, kills and failures',
  () =>
    fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick'] });
        const simulation = new Simulation();
        try {
          await STEPS.changeTimeZone(simulation, 0);
          await simulation.start();
          for (const [name, value] of sequence) {
            await STEPS[name](simulation, value);
            await jest.advanceTimersByTimeAsync(700);
            await simulation.verifyStorage();
          }
          await simulation.verifyRecovery();
        } finally {
          simulation.kill();
        }
      }),
      { numRuns: SEQUENCE_COUNT },
    ),
  TIMEOUT_MS,
);
