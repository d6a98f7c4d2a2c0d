import { createInitialData, type AppData } from '@/domain/appData';
import { Repository, type KeyValueStorage } from '@/storage/repository';
import { NOW } from './constants';

/** What the next launch would load. */
export async function readStoredData(storage: KeyValueStorage): Promise<AppData> {
  const { data } = await new Repository(storage).load(createInitialData('en'), NOW);
  return data;
}
