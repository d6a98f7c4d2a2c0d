import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { BagProgress } from '@/domain/bag';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';

interface BagProgressCardProps extends BagProgress {
  isAllPacked: boolean;
  canAdd: boolean;
}

export function BagProgressCard({
  packedCount,
  totalCount,
  isAllPacked,
  canAdd,
}: BagProgressCardProps) {
  const { t } = useLocalizer();
  return (
    <Card tint={isAllPacked ? colors.green : undefined} style={styles.card}>
      <View style={styles.row}>
        <View
          accessible
          aria-label={t('bag.progress', { packedCount, totalCount })}
          style={styles.count}
        >
          <Text variant="title">{`${packedCount}/${totalCount}`}</Text>
          <Text>{t('bag.packed')}</Text>
        </View>
        <Button
          variant="tinted"
          accent={isAllPacked ? colors.green : colors.early}
          icon="add"
          label={t('bag.add')}
          disabled={!canAdd}
          onPress={() => router.navigate('/bag-item')}
        />
      </View>
      <ProgressBar ratio={packedCount / totalCount} color={colors.green} />
      {isAllPacked && (
        <View accessible>
          <Text variant="subheading" color={colors.green}>
            {t('bag.allPacked.title')}
          </Text>
          <Text>{t('bag.allPacked.body')}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
