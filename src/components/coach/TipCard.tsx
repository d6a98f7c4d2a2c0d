import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { BreathingCard } from '@/components/breathing/BreathingCard';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getRestingTip } from '@/domain/tipSelection';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';

/** Home's coaching: a running breathing guide, and the tip, which opens in full on Coach. */
export function TipCard() {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const tip = useAppState(({ summary, now }) => getRestingTip(summary, now));
  const hasBreathingCard = useAppState(
    ({ breathing, summary }) => breathing.startedAt !== null && !summary.running,
  );
  const title = t(`tips.${tip.id}.title`);
  return (
    <>
      {hasBreathingCard && <BreathingCard />}
      <PressableCard
        label={t('coach.tipLabel', { title })}
        onPress={() => router.navigate('/coach')}
        style={styles.card}
      >
        <Icon name="sparkles" color={accent} />
        <Text variant="label" color={colors.textSecondary} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-forward" size={16} color={colors.textMuted} />
      </PressableCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 62, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
