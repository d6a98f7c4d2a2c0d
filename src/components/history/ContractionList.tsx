import { router } from 'expo-router';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { screenStyles } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import type { Contraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { groupByDay } from '@/presenters/historyList';
import { deleteContractionWithUndo } from '@/store/historyActions';
import { spacing } from '@/theme/tokens';
import { ContractionRow } from './ContractionRow';
import { DayHeader } from './DayHeader';
import { EmptyHistory } from './EmptyHistory';
import { HistoryHeader } from './HistoryHeader';
import { SWIPE_ACTIONS_WIDTH, SwipeActions } from './SwipeActions';

/** A finger that drifts less than this, in points, still taps the row. */
const SWIPE_THRESHOLD = 10;

interface ContractionListProps {
  /** The active labour's log, oldest first. */
  contractions: Contraction[];
  todayStartAt: number;
}

export const ContractionList = memo(function ContractionList({
  contractions,
  todayStartAt,
}: ContractionListProps) {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const listRef = useRef<SwipeListView<Contraction>>(null);
  // Only the swiped row mounts its buttons, so that the others stay cheap and expose no hidden control.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const sections = useMemo(() => groupByDay(contractions), [contractions]);
  const editContraction = useCallback((id: string) => {
    listRef.current?.closeAllOpenRows();
    router.push({ pathname: '/contraction/[id]', params: { id } });
  }, []);
  const deleteContraction = useCallback(
    (id: string) => {
      setSwipedId(null);
      deleteContractionWithUndo(runtime, id);
    },
    [runtime],
  );
  const isFirstOfDay = (id: string) => sections.some(({ data }) => data[0]?.id === id);
  const isLastOfDay = (id: string) => sections.some(({ data }) => data.at(-1)?.id === id);

  return (
    <SwipeListView<Contraction>
      ref={listRef}
      useSectionList
      sections={sections}
      extraData={swipedId}
      keyExtractor={({ id }) => id}
      initialNumToRender={10}
      windowSize={3}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={screenStyles.content}
      swipeRowStyle={styles.swipeRow}
      rightOpenValue={-SWIPE_ACTIONS_WIDTH}
      stopRightSwipe={-SWIPE_ACTIONS_WIDTH}
      swipeToOpenPercent={25}
      swipeToClosePercent={25}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowBeginSwipe
      closeOnRowPress={false}
      swipeGestureBegan={setSwipedId}
      onRowDidClose={(id) => setSwipedId((currentId) => (currentId === id ? null : currentId))}
      ListHeaderComponent={
        <HistoryHeader contractions={contractions} todayStartAt={todayStartAt} />
      }
      ListEmptyComponent={EmptyHistory}
      ListFooterComponent={
        sections.length > 0 ? (
          <Text variant="caption" isCentered style={styles.hint}>
            {t('history.hint')}
          </Text>
        ) : null
      }
      renderSectionHeader={({ section }) => (
        <DayHeader dayStartAt={section.dayStartAt} todayStartAt={todayStartAt} />
      )}
      renderItem={({ item }) => (
        <ContractionRow
          contraction={item}
          todayStartAt={todayStartAt}
          isFirst={isFirstOfDay(item.id)}
          isLast={isLastOfDay(item.id)}
          onEdit={editContraction}
          onDelete={deleteContraction}
        />
      )}
      renderHiddenItem={({ item }) => (
        <SwipeActions
          isVisible={item.id === swipedId}
          onEdit={() => editContraction(item.id)}
          onDelete={() => deleteContraction(item.id)}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  swipeRow: { overflow: 'hidden' },
  // The bottom margin lets the last row scroll clear of a toast.
  hint: { marginTop: spacing.md, marginBottom: spacing.xxl },
});
