import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { BagGroup, BagProgress } from '@/domain/bag';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';

export function BagGroupHeader({
  group,
  packedCount,
  totalCount,
}: BagProgress & { group: BagGroup }) {
  const { t } = useLocalizer();
  const title = t(`bag.groups.${group}`);
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${t('bag.progress', { packedCount, totalCount })}`}
      style={styles.header}
    >
      <Text variant="overline" style={styles.title}>
        {title}
      </Text>
      <Text variant="overline" color={packedCount === totalCount ? colors.green : undefined}>
        {`${packedCount}/${totalCount}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 4,
    paddingTop: spacing.lg,
    paddingBottom: 8,
  },
  title: { flex: 1 },
});
