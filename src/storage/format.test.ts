import { createInitialData } from '@/domain/appData';
import { createMemoryStorage } from '../../dev/fakeStorage';
import { NOW } from '../../test/constants';
import fixture from '../../test/fixtures/storage-format-1.json';
import { COLLECTION_NAMES, getStorageKey, RECORD_SCHEMAS } from './collections';
import { encodeDocument } from './document';
import { Repository } from './repository';

const documents: Record<string, { records: Record<string, unknown>[] }> = fixture;

test('format 1 opens whole', async () => {
  const storage = createMemoryStorage();
  for (const [key, document] of Object.entries(documents)) {
    await storage.setItem(key, JSON.stringify(document));
  }
  const { data, hasCorruption } = await new Repository(storage).load(createInitialData('en'), NOW);
  const loadedDocuments = COLLECTION_NAMES.map((name) => [
    getStorageKey(name),
    JSON.parse(encodeDocument(name, data)),
  ]);
  expect(hasCorruption).toBe(false);
  expect(Object.fromEntries(loadedDocuments)).toEqual(fixture);
});

test.each(COLLECTION_NAMES)('the fixture has a value for every field of %s', (name) => {
  const records = documents[getStorageKey(name)]?.records ?? [];
  const fieldNames = Object.keys(RECORD_SCHEMAS[name].describe().keys);
  const hasValue = (value: unknown) => [value ?? []].flat().length > 0;
  expect(fieldNames.filter((field) => !records.some((record) => hasValue(record[field])))).toEqual(
    [],
  );
});
