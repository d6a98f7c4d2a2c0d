import * as fc from 'fast-check';
import { createInitialData, type AppData } from '@/domain/appData';
import { STORED_CONTRACTION_LIMIT } from '@/domain/contractions';
import { completeLabour } from '@/domain/labourEnd';
import { updateProfile } from '@/domain/profile';
import { HOUR_MS } from '@/domain/time';
import { createFakeStorage, createMemoryStorage } from '../../dev/fakeStorage';
import { addSeries, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import { expectConsistentLog } from '../../test/expectConsistentLog';
import { COLLECTION_NAMES, getStorageKey } from './collections';
import { encodeDocument } from './document';
import { Repository } from './repository';

const defaults = createInitialData('en');
const labourData = addSeries(createOnboardedData(), {
  count: 4,
  intervalSec: 240,
  durationSec: 60,
  lastStartAt: NOW,
});

async function createStorage(data: AppData) {
  const storage = createFakeStorage(createMemoryStorage());
  await new Repository(storage).save(data);
  return storage;
}

async function loadWithText(key: string, text: string) {
  const storage = await createStorage(labourData);
  await storage.setItem(key, text);
  return { storage, ...(await new Repository(storage).load(defaults, NOW)) };
}

test('saved data loads unchanged', async () => {
  const result = await new Repository(await createStorage(labourData)).load(defaults, NOW);
  expect(result).toEqual({ data: labourData, hasCorruption: false });
});

test('only changed collections are written', async () => {
  const storage = await createStorage(labourData);
  const repository = new Repository(storage);
  const { data } = await repository.load(defaults, NOW);
  const setItem = jest.spyOn(storage, 'setItem');
  await repository.save(updateProfile(data, { textScale: 2 }));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['albora:profile']);
});

test('corrupt JSON is quarantined and its collection starts empty', async () => {
  const { storage, data, hasCorruption } = await loadWithText(
    'albora:contractions',
    '{"records":[{',
  );
  expect({ hasCorruption, contractions: data.contractions }).toEqual({
    hasCorruption: true,
    contractions: [],
  });
  expect(await storage.getItem(`albora:quarantine:contractions:${NOW}`)).toBe('{"records":[{');
});

test('one invalid record does not discard the others', async () => {
  const records = labourData.contractions.with(1, {
    ...labourData.contractions[1]!,
    intensity: 11,
  });
  const { data } = await loadWithText(
    'albora:contractions',
    JSON.stringify({ version: 1, records }),
  );
  expect(data.contractions.map(({ intervalSec }) => intervalSec)).toEqual([null, 480, 240]);
});

test('a corrupt profile is not a first launch', async () => {
  const { data } = await loadWithText('albora:profile', 'x');
  expect(data.profile).toMatchObject({ disclaimerAcceptedAt: 0, isSetupComplete: false });
});

test('contractions stay in an active labour when the labours document is corrupt', async () => {
  const { data } = await loadWithText('albora:labours', 'x');
  expect(data.labours).toMatchObject([{ id: labourData.labours[0]!.id, status: 'active' }]);
});

test('loading fails when corrupt text cannot be quarantined', async () => {
  const storage = await createStorage(labourData);
  await storage.setItem('albora:contractions', 'x');
  storage.faults.remainingWriteCount = 0;
  await expect(new Repository(storage).load(defaults, NOW)).rejects.toThrow('quarantine');
});

test.each([0, 1, 2, 3])(
  'a kill after %i writes of a birth keeps every contraction',
  async (writeCount) => {
    const storage = await createStorage(labourData);
    const repository = new Repository(storage);
    const { data } = await repository.load(defaults, NOW);
    const birthAt = NOW + HOUR_MS;
    storage.faults.remainingWriteCount = writeCount;
    await expect(
      repository.save(completeLabour(data, { startAt: NOW, birthAt }, birthAt)),
    ).rejects.toThrow();
    const reloaded = await new Repository(storage).load(defaults, birthAt);
    expect(reloaded).toMatchObject({
      hasCorruption: false,
      data: { contractions: labourData.contractions },
    });
  },
);

test('clear removes every key, quarantined text included', async () => {
  const { storage } = await loadWithText('albora:labours', 'x');
  await new Repository(storage).clear(defaults);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('5,000 contractions and their command ids stay under the 2 MB limit of an Android entry', () => {
  const createUuid = (index: number) => String(index).padStart(36, '0');
  const record = {
    ...labourData.contractions[1]!,
    labourId: createUuid(0),
    durationSec: 600,
    intensity: null,
  };
  const contractions = Array.from({ length: STORED_CONTRACTION_LIMIT }, (_, index) => ({
    ...record,
    id: createUuid(index),
  }));
  const appliedCommandIds = Array.from({ length: 2 * STORED_CONTRACTION_LIMIT }, (_, index) =>
    createUuid(index),
  );
  const text = encodeDocument('contractions', { ...labourData, contractions, appliedCommandIds });
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
});

test('any damage to one document loads as consistent data', async () => {
  const damageArbitrary = fc.record({
    name: fc.constantFrom(...COLLECTION_NAMES),
    index: fc.nat(1200),
    removedLength: fc.nat(12),
    insertedText: fc.oneof(fc.constant(''), fc.string(), fc.json()),
  });
  await fc.assert(
    fc.asyncProperty(damageArbitrary, async ({ name, index, removedLength, insertedText }) => {
      const text = encodeDocument(name, labourData);
      const cutIndex = index % text.length;
      const damagedText =
        text.slice(0, cutIndex) + insertedText + text.slice(cutIndex + removedLength);
      expectConsistentLog((await loadWithText(getStorageKey(name), damagedText)).data);
    }),
    { numRuns: 1500 },
  );
});

test('any JSON in place of the records loads as consistent data', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...COLLECTION_NAMES),
      fc.jsonValue(),
      async (name, records) => {
        const { data } = await loadWithText(
          getStorageKey(name),
          JSON.stringify({ version: 1, records }),
        );
        expectConsistentLog(data);
      },
    ),
    { numRuns: 300 },
  );
});
