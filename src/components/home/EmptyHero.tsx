import { StyleSheet, View } from 'react-native';
import { MoonAndCurve } from '@/components/ui/MoonAndCurve';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { spacing } from '@/theme/tokens';

export function EmptyHero() {
  const { t } = useLocalizer();
  const isStacked = useIsStacked();
  return (
    <View style={styles.hero}>
      <MoonAndCurve height={isStacked ? 84 : 136} />
      <Text variant="title" role="heading" isCentered>
        {t('home.empty.title')}
      </Text>
      <Text isCentered style={styles.body}>
        {t('home.empty.body')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingBottom: spacing.sm },
  body: { paddingHorizontal: spacing.lg },
});
