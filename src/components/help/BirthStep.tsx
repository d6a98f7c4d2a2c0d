import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';

interface BirthStepProps {
  position: number;
  title: string;
  body: string;
}

export function BirthStep({ position, title, body }: BirthStepProps) {
  const isStacked = useIsLargeText();
  return (
    <View accessible style={[styles.step, !isStacked && styles.row]}>
      <Text variant="heading" color={colors.running} style={styles.position}>
        {position}
      </Text>
      <View style={!isStacked && styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text>{body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  position: { minWidth: spacing.xxl },
  text: { flex: 1, gap: 2 },
});
