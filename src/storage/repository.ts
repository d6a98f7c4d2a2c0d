import type { AppData } from '@/domain/appData';
import {
  COLLECTION_NAMES,
  getStorageKey,
  hasCollectionChanged,
  KEY_PREFIX,
  type CollectionName,
} from './collections';
import { decodeDocument, encodeDocument } from './document';
import { repairData } from './repairData';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface LoadResult {
  data: AppData;
  hasCorruption: boolean;
}

/** Reads and writes `AppData` as one document per collection. Calls run one at a time, in order. */
export class Repository {
  /** For each collection, the data whose document is known to be in storage. */
  private readonly storedData = new Map<CollectionName, AppData>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Rejects when a read or a quarantine write fails; nothing may be saved until it resolves. */
  load(defaults: AppData, now: number): Promise<LoadResult> {
    return this.enqueue(async () => {
      const documents = await Promise.all(
        COLLECTION_NAMES.map((name) => this.readCollection(name, defaults, now)),
      );
      const data: AppData = Object.assign({}, defaults, ...documents.map(({ values }) => values));
      const corruptNames = documents.filter(({ isCorrupt }) => isCorrupt).map(({ name }) => name);
      for (const name of COLLECTION_NAMES) {
        if (!corruptNames.includes(name)) this.storedData.set(name, data);
      }
      // A corrupt profile is not a first launch: its owner accepted the notice at an unknown time.
      const profile = corruptNames.includes('profile')
        ? { ...data.profile, disclaimerAcceptedAt: data.profile.disclaimerAcceptedAt ?? 0 }
        : data.profile;
      return { data: repairData({ ...data, profile }), hasCorruption: corruptNames.length > 0 };
    });
  }

  /** Writes the collections that differ from storage. */
  save(data: AppData): Promise<void> {
    return this.enqueue(async () => {
      for (const name of COLLECTION_NAMES) {
        const stored = this.storedData.get(name);
        if (!stored || hasCollectionChanged(name, stored, data)) {
          await this.storage.setItem(getStorageKey(name), encodeDocument(name, data));
        }
        this.storedData.set(name, data);
      }
    });
  }

  /** Removes every key, quarantined text included. `defaults` is what empty storage stands for. */
  clear(defaults: AppData): Promise<void> {
    return this.enqueue(async () => {
      this.storedData.clear();
      const keys = await this.storage.getAllKeys();
      await this.storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
      for (const name of COLLECTION_NAMES) this.storedData.set(name, defaults);
    });
  }

  private async readCollection(name: CollectionName, defaults: AppData, now: number) {
    const text = await this.storage.getItem(getStorageKey(name));
    if (text === null) return { name, values: {}, isCorrupt: false };
    const document = decodeDocument(name, text, defaults);
    if (document.isCorrupt) {
      await this.storage.setItem(`${KEY_PREFIX}quarantine:${name}:${now}`, text);
    }
    return { name, ...document };
  }

  private enqueue<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
