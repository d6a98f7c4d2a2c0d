import type { AppData } from './appData';
import {
  createLabour,
  getActiveLabour,
  getLabourContractions,
  putLabourContractions,
} from './labours';
import type { Labour, Waters } from './model';

export function hasUrgentWaters(labour: Labour | null): boolean {
  return Boolean(labour?.waters && labour.waters.colour !== 'clear');
}

/** Records the waters, in a labour with id `newLabourId` when none is active. A change shows the alert again. */
export function recordWaters(data: AppData, waters: Waters, newLabourId: string): AppData {
  return putWaters(
    data,
    getActiveLabour(data) ?? createLabour(newLabourId, waters.brokeAt),
    waters,
  );
}

export function removeWaters(data: AppData): AppData {
  const labour = getActiveLabour(data);
  return labour ? putWaters(data, labour, null) : data;
}

function putWaters(data: AppData, labour: Labour, waters: Waters | null): AppData {
  const dismissedAlertTypes = labour.dismissedAlertTypes.filter(
    (type) => type !== 'membranesRuptured',
  );
  const contractions = getLabourContractions(data, labour.id);
  return putLabourContractions(data, { ...labour, waters, dismissedAlertTypes }, contractions);
}
