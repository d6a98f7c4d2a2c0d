import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Forecast } from '@/domain/prediction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';

const TERM_NAMES = ['base', 'contractions', 'steadyIntervals', 'pastBirths', 'stale'] as const;

function formatPoints(points: number): string {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

export function ConfidenceBreakdown({ forecast, accent }: { forecast: Forecast; accent: string }) {
  const { t } = useLocalizer();
  const { confidence, confidenceTerms } = forecast;
  return (
    <ListGroup title={t('eta.score.title')}>
      <View accessible style={styles.summary}>
        <Text variant="title">{t('format.percent', { value: confidence })}</Text>
        <ProgressBar ratio={confidence / 100} color={accent} />
        <Text variant="caption" color={colors.textSecondary}>
          {t('eta.score.body')}
        </Text>
      </View>
      {TERM_NAMES.map((name) => (
        <ListRow
          key={name}
          title={t(`eta.terms.${name}.title`)}
          subtitle={t(`eta.terms.${name}.hint`)}
          value={formatPoints(confidenceTerms[name])}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md },
});
