import { useCallback, useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Banners } from '@/components/layout/Banners';
import { screenStyles } from '@/components/layout/Screen';
import { TabScreen } from '@/components/layout/TabScreen';
import { Button } from '@/components/ui/Button';
import {
  BAG_GROUPS,
  getBagProgress,
  getGroupItems,
  isAtCustomItemLimit,
  type BagGroup,
  type BagItem,
} from '@/domain/bag';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { uncheckAllBagItems } from '@/store/bagActions';
import { colors, spacing } from '@/theme/tokens';
import { BagGroupHeader } from './BagGroupHeader';
import { BagItemRow } from './BagItemRow';
import { BagLimitNotice } from './BagLimitNotice';
import { BagProgressCard } from './BagProgressCard';

/** Fills the tallest phone; `SectionList` counts each section's header and footer too. */
const INITIAL_ROW_COUNT = 18;

export function BagScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const bagItems = useAppState((state) => state.data.bagItems);
  const listRef = useRef<SectionList<BagItem, { key: BagGroup }>>(null);
  const [editingId, setEditingId] = useState<string | null>(null);
  const stopEditing = useCallback(() => setEditingId(null), []);
  const startEditing = useCallback(({ id, group }: BagItem, index: number) => {
    setEditingId(id);
    // The buttons open under the row, which may be the last visible one. Index 0 is the header.
    listRef.current?.scrollToLocation({
      sectionIndex: BAG_GROUPS.indexOf(group),
      itemIndex: index + 1,
      viewPosition: 0.4,
    });
  }, []);
  const progress = getBagProgress(bagItems);
  const isAllPacked = progress.packedCount === progress.totalCount;
  const isAtLimit = isAtCustomItemLimit(bagItems);
  const sections = BAG_GROUPS.map((key) => ({ key, data: getGroupItems(bagItems, key) }));
  return (
    <TabScreen
      title={t('common.tabs.bag')}
      accent={isAllPacked ? colors.green : colors.early}
      isScrollable={false}
    >
      <SectionList
        ref={listRef}
        sections={sections}
        // A row that is not measured yet stays where it is; without a handler the list throws.
        onScrollToIndexFailed={() => {}}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <Banners />
            <BagProgressCard {...progress} isAllPacked={isAllPacked} canAdd={!isAtLimit} />
            {isAtLimit && <BagLimitNotice />}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <BagGroupHeader group={section.key} {...getBagProgress(section.data)} />
        )}
        renderItem={({ item, index, section }) => (
          <BagItemRow
            item={item}
            index={index}
            isLast={index === section.data.length - 1}
            isEditing={item.id === editingId}
            onStartEditing={startEditing}
            onStopEditing={stopEditing}
          />
        )}
        ListFooterComponent={
          <Button
            variant="plain"
            label={t('bag.uncheckAll')}
            disabled={progress.packedCount === 0}
            onPress={() => uncheckAllBagItems(runtime)}
            style={styles.footer}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { marginTop: spacing.sm },
});
