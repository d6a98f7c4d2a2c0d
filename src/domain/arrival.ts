import type { AppData } from './appData';
import { getActiveLabour, getLabourContractions, putLabourContractions } from './labours';

/** Records the arrival in the active labour, or withdraws it when `arrivedAt` is null. */
export function setArrival(data: AppData, arrivedAt: number | null): AppData {
  const labour = getActiveLabour(data);
  if (!labour) return data;
  return putLabourContractions(
    data,
    { ...labour, arrivedAt },
    getLabourContractions(data, labour.id),
  );
}
