import { useMemo } from 'react';
import { findArchivedLabour, type ArchivedLabour } from '@/domain/pastBirths';
import { useAppState } from '@/hooks/useAppState';
import { useRetainedValue } from '@/hooks/useRetainedValue';

/** The ended labour with `labourId`, which stays available after it is deleted or resumed. */
export function useArchivedLabour(labourId: string): ArchivedLabour | null {
  const data = useAppState((state) => state.data);
  return useRetainedValue(useMemo(() => findArchivedLabour(data, labourId), [data, labourId]));
}
