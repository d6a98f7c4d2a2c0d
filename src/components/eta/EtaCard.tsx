import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { ClockText } from '@/components/ui/ClockText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';
import { useEta } from './useEta';

function openEstimate() {
  router.navigate('/estimate');
}

export function EtaCard() {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const eta = useEta();
  const title = t('eta.title');
  if (eta.status !== 'ready') {
    const [headline, body] = [t(`eta.${eta.status}.title`), t(`eta.${eta.status}.body`)];
    const color = eta.status === 'preterm' ? colors.red : undefined;
    return (
      <PressableCard
        label={[title, headline, body].join('. ')}
        onPress={openEstimate}
        style={styles.card}
      >
        <Text variant="overline">{title}</Text>
        <Text variant="subheading" color={color}>
          {headline}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {body}
        </Text>
      </PressableCard>
    );
  }
  const { confidence } = eta.forecast;
  const confidenceText = t('eta.confidence', { value: confidence });
  const label = [title, eta.label, confidenceText, eta.staleNote].filter(Boolean).join('. ');
  return (
    <PressableCard label={label} onPress={openEstimate} style={styles.card}>
      <Text variant="overline">{title}</Text>
      <ClockText variant="subheading" text={eta.range} style={styles.range} />
      {eta.days && (
        <Text variant="caption" color={colors.textSecondary}>
          {eta.days}
        </Text>
      )}
      <View style={styles.bar}>
        <ProgressBar ratio={confidence / 100} color={accent} />
      </View>
      <Text variant="caption" color={colors.textSecondary}>
        {confidenceText}
      </Text>
      {eta.staleNote && <Text variant="caption">{eta.staleNote}</Text>}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4 },
  // Runs into the card's padding rather than wrapping `8:00 am–2:20 pm`.
  range: { marginRight: -spacing.sm, maxWidth: '110%' },
  bar: { paddingVertical: 4 },
});
