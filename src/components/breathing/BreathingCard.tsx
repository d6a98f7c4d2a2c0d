import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';
import { BreatheAlongCue } from './BreatheAlongCue';
import { useBreathingButton } from './useBreathingButton';

/** The running guide on Home between contractions, where no other control stops it. */
export function BreathingCard() {
  const { t } = useLocalizer();
  const { onPress } = useBreathingButton();
  return (
    <Card tint={colors.green} style={styles.card}>
      <View style={styles.pacer}>
        <BreatheAlongCue isCompact />
      </View>
      <IconButton icon="stop" color={colors.green} label={t('breathing.stop')} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  pacer: { flex: 1 },
});
