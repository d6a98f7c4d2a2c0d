import * as fc from 'fast-check';
import { validateEntry } from '@/domain/editing';
import type { Command } from '@/domain/model';
import { SECOND_MS } from '@/domain/time';
import { deleteContractionWithUndo, saveContractionEntry } from '@/store/historyActions';
import { cancelActiveLabour } from '@/store/labourEndActions';
import { pressTimerButton } from '@/store/timerActions';
import { createCommand } from '../../dev/scenarios/builders';
import type { Simulation } from './Simulation';

declare function setTimeZone(timeZone: string): void;

const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];

/** Moves the clock while the phone sleeps, then wakes it. */
async function shiftClock({ fakes }: Simulation, seconds: number) {
  fakes.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(1);
  jest.setSystemTime(Date.now() + seconds * SECOND_MS);
  fakes.device.setForeground(true);
}

async function pressButton(simulation: Simulation) {
  const app = await simulation.launch();
  pressTimerButton(app, app.store.getState().summary.running ? 'stop' : 'start');
}

async function pickContraction(simulation: Simulation, index: number) {
  const app = await simulation.launch();
  const { completed } = app.store.getState().summary;
  return { app, contraction: completed[index % completed.length] };
}

async function sendCommands(simulation: Simulation, commands: Command[]) {
  for (const command of commands) await simulation.sendCommand(command);
}

/** Everything that can happen to the app. `value` is a random integer from 0 to 999. */
export const STEPS = {
  tap: pressButton,
  async timeByTap(simulation, value) {
    await pressButton(simulation);
    await shiftClock(simulation, 1 + (value % 120));
    await pressButton(simulation);
  },
  async tapThenKill(simulation) {
    await pressButton(simulation);
    simulation.kill();
  },
  async timeByVoice(simulation, value) {
    const wasHealthy = simulation.isHealthy();
    const start = createCommand('start', Date.now(), 'voice');
    const startReply = await simulation.sendCommand(start);
    await shiftClock(simulation, 5 + (value % 120));
    const stopReply = await simulation.sendCommand(createCommand('stop', Date.now(), 'voice'));
    if (wasHealthy && startReply === 'Timing.' && stopReply?.startsWith('That one lasted')) {
      simulation.recordConfirmation(start.id, Date.now());
    }
  },
  sendWatchPress: (simulation, value) =>
    sendCommands(simulation, [createCommand(value % 2 ? 'start' : 'stop', Date.now(), 'watch')]),
  deliverLateWatchPressesTwice(simulation, value) {
    const startAt = Date.now() - (60 + value) * SECOND_MS;
    const commands = [
      createCommand('start', startAt, 'watch'),
      createCommand('stop', startAt + 40 * SECOND_MS, 'watch'),
    ];
    return sendCommands(simulation, [...commands, ...commands]);
  },
  async edit(simulation, value) {
    const { app, contraction } = await pickContraction(simulation, value);
    if (!contraction) return;
    const startAt = contraction.startAt + ((value % 60) - 30) * SECOND_MS;
    const entry = {
      id: contraction.id,
      startAt,
      endAt: startAt + (value % 200) * SECOND_MS,
      intensity: null,
    };
    if (validateEntry(app.store.getState().data, entry, Date.now())) return;
    simulation.recordEdit(entry.id, entry);
    saveContractionEntry(app, entry);
  },
  async delete(simulation, value) {
    const { app, contraction } = await pickContraction(simulation, value);
    if (!contraction) return;
    simulation.recordDeletion(contraction.id);
    deleteContractionWithUndo(app, contraction.id);
  },
  async undo(simulation) {
    const action = simulation.app?.store.getState().toast?.action;
    if (!action) return;
    simulation.recordUndo();
    action.onPress();
  },
  async endLabour(simulation, value) {
    if (value % 4 === 0) cancelActiveLabour(await simulation.launch());
  },
  wait: (simulation, value) => shiftClock(simulation, value),
  waitForHours: (simulation, value) => shiftClock(simulation, value * 15),
  setClockBack: (simulation, value) => shiftClock(simulation, -value),
  changeTimeZone: async (_simulation, value) => setTimeZone(TIME_ZONES[value % TIME_ZONES.length]!),
  kill: async (simulation) => simulation.kill(),
  launch: async (simulation) => void (await simulation.launch()),
  async failReads({ fakes }) {
    fakes.storage.faults.isReadFailing = true;
  },
  async failWrites({ fakes }, value) {
    fakes.storage.faults.remainingWriteCount = value % 5;
  },
  recoverStorage: (simulation) => simulation.recoverStorage(),
} satisfies Record<string, (simulation: Simulation, value: number) => Promise<void>>;

type StepName = keyof typeof STEPS;

/** Listed again to make them more frequent, so that a sequence builds up a log. */
const FREQUENT_STEPS: StepName[] = [
  'timeByTap',
  'timeByTap',
  'timeByVoice',
  'wait',
  'wait',
  'recoverStorage',
  'undo',
];

export const sequenceArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...(Object.keys(STEPS) as StepName[]), ...FREQUENT_STEPS), fc.nat(999)),
  { maxLength: 40, size: 'max' },
);
