import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';
import type { DepartureModel } from './useDeparture';

export function DepartureHeadline({ departure }: { departure: DepartureModel }) {
  const { text, tint, adviceType } = departure;
  const isStacked = useIsStacked();
  const [timeVariant, wordsVariant] = isStacked
    ? (['figure', 'title'] as const)
    : (['hero', 'figure'] as const);
  return (
    <View accessible style={styles.headline}>
      <Text variant="overline" color={tint} isCentered>
        {text.overline}
      </Text>
      <Text variant={adviceType === 'leaveBy' ? timeVariant : wordsVariant} color={tint} isCentered>
        {text.headline}
      </Text>
      <Text variant={tint ? 'body' : 'caption'} color={colors.textSecondary} isCentered>
        {text.explanation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 2, paddingBottom: spacing.xs },
});
