import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import { TabScreen } from '@/components/layout/TabScreen';
import { getActiveLabour } from '@/domain/labours';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useFocusedAppState } from '@/hooks/useFocusedAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { ContractionList } from './ContractionList';

export function HistoryScreen() {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const data = useFocusedAppState((state) => state.data);
  const todayStartAt = useFocusedAppState((state) => startOfDay(state.now).getTime());
  const storedContractions = data?.contractions;
  const labourId = data && getActiveLabour(data)?.id;
  // `summary.contractions` is a new array at every clock refresh, which would re-render the list.
  const contractions = useMemo(
    () => storedContractions?.filter((contraction) => contraction.labourId === labourId),
    [storedContractions, labourId],
  );
  return (
    <TabScreen title={t('common.tabs.history')} accent={accent} isScrollable={false}>
      {contractions && todayStartAt !== null && (
        <ContractionList contractions={contractions} todayStartAt={todayStartAt} />
      )}
    </TabScreen>
  );
}
