import type { AppData } from '@/domain/appData';
import type { Command, Contraction } from '@/domain/model';
import { createFakes } from '../../dev/createFakes';
import { createMemoryStorage } from '../../dev/fakeStorage';
import { createOnboardedData, SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { replaceStoredData } from '../../dev/scenarios/loadScenario';
import { expectConsistentLog } from '../expectConsistentLog';
import { launchRuntime, type RunningApp } from '../launchRuntime';
import { readStoredData } from '../readStoredData';

type Span = Pick<Contraction, 'startAt' | 'endAt'>;

/** The real store, storage and command path, beside a model of what storage must hold. */
export class Simulation {
  private readonly disk = createMemoryStorage();
  readonly fakes = createFakes(this.disk);
  app: RunningApp | null = null;

  /** The model: each contraction as it was first saved, and every span that the user gave one. */
  private readonly savedSpans = new Map<string, Span>();
  private readonly editedSpans: (Span & { id: string })[] = [];
  /** The model: contractions that the user has deleted, and those whose deletion reached storage. */
  private readonly deletedIds = new Set<string>();
  private readonly erasedIds = new Set<string>();
  /** The model: the stop time of each contraction that a spoken reply has confirmed. */
  private readonly confirmedStops = new Map<string, number>();

  async start(): Promise<void> {
    await replaceStoredData(this.disk, { ...createOnboardedData(), hospital: SAMPLE_HOSPITAL });
    await this.launch();
  }

  async launch(): Promise<RunningApp> {
    this.app ??= await launchRuntime(this.fakes);
    return this.app;
  }

  kill(): void {
    this.app?.kill();
    this.app = null;
  }

  /** True when the app, storage and the native snapshot cannot disagree. */
  isHealthy(): boolean {
    const { isReadFailing, remainingWriteCount } = this.fakes.storage.faults;
    const state = this.app?.store.getState();
    const isSaved = !state || state.data === state.savedData;
    return !isReadFailing && remainingWriteCount === Infinity && isSaved;
  }

  async recoverStorage(): Promise<void> {
    Object.assign(this.fakes.storage.faults, {
      isReadFailing: false,
      remainingWriteCount: Infinity,
    });
    await jest.advanceTimersByTimeAsync(6000);
  }

  recordEdit(id: string, { startAt, endAt }: Span): void {
    this.editedSpans.push({ id, startAt, endAt });
  }

  recordConfirmation(id: string, stopAt: number): void {
    this.confirmedStops.set(id, stopAt);
  }

  /** The queue is applied in time order, so a command stamped earlier can merge with an unsaved one. */
  sendCommand(command: Command): Promise<string | null> {
    for (const [id, stopAt] of this.confirmedStops) {
      if (command.issuedAt <= stopAt) this.confirmedStops.delete(id);
    }
    return this.fakes.nativeBridge.sendCommand(command);
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  recordUndo(): void {
    this.erasedIds.clear();
  }

  /** Compares storage with the model, then adds what has been newly saved to the model. */
  async verifyStorage(): Promise<AppData> {
    const data = await readStoredData(this.disk);
    expectConsistentLog(data);
    const stored = new Map(data.contractions.map((record) => [record.id, record]));
    const lostIds = [...this.savedSpans]
      .filter(([id, savedSpan]) => {
        const record = stored.get(id);
        if (!record) return !this.deletedIds.has(id);
        const spans = [savedSpan, ...this.editedSpans.filter((span) => span.id === id)];
        return !spans.some(
          ({ startAt, endAt }) => startAt === record.startAt && endAt === record.endAt,
        );
      })
      .map(([id]) => id);
    const returnedIds = [...this.erasedIds].filter((id) => stored.has(id));
    expect({ lostIds, returnedIds }).toEqual({ lostIds: [], returnedIds: [] });

    for (const { id, startAt, endAt, isDurationUnreliable } of data.contractions) {
      const isFinal = endAt !== null && !isDurationUnreliable;
      if (isFinal && !this.savedSpans.has(id)) this.savedSpans.set(id, { startAt, endAt });
    }
    if (this.app && this.isHealthy()) {
      [...this.deletedIds].filter((id) => !stored.has(id)).forEach((id) => this.erasedIds.add(id));
    }
    return data;
  }

  /** With storage healthy again, memory, storage and the queue must all agree. */
  async verifyRecovery(): Promise<void> {
    await this.recoverStorage();
    const app = await this.launch();
    await jest.advanceTimersByTimeAsync(10);
    const { contractions } = await this.verifyStorage();
    const storedIds = new Set(contractions.map(({ id }) => id));
    const missingIds = [...this.confirmedStops.keys()].filter(
      (id) => !storedIds.has(id) && !this.deletedIds.has(id),
    );
    expect(missingIds).toEqual([]);
    expect(new Set(contractions)).toEqual(new Set(app.store.getState().data.contractions));
    expect(await this.fakes.nativeBridge.readQueue()).toEqual([]);
  }
}
