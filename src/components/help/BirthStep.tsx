import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';

/** From this text scale on, the number moves above the text to leave it the full width. */
const STACKED_TEXT_SCALE = 1.4;

interface BirthStepProps {
  position: number;
  title: string;
  body: string;
}

export function BirthStep({ position, title, body }: BirthStepProps) {
  const isStacked = useTextScale() >= STACKED_TEXT_SCALE;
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
