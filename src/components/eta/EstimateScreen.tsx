import { StyleSheet, View } from 'react-native';
import { CallUnitButton } from '@/components/help/CallUnitButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ClockText } from '@/components/ui/ClockText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';
import { ConfidenceBreakdown } from './ConfidenceBreakdown';
import { EstimateBasis } from './EstimateBasis';
import { useEta } from './useEta';

export function EstimateScreen() {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const isStacked = useIsStacked();
  const eta = useEta();
  return (
    <DetailScreen title={t('eta.title')} accent={accent} glowY={0.18}>
      {eta.status === 'none' && (
        <EmptyState icon="sunny-outline" title={t('eta.none.body')} body={t('eta.caution')} />
      )}
      {eta.status === 'preterm' && (
        <EmptyState
          icon="call-outline"
          color={colors.red}
          title={t('alerts.preterm.title')}
          body={t('alerts.preterm.body')}
        >
          <CallUnitButton accent={colors.red} variant="filled" />
        </EmptyState>
      )}
      {eta.status === 'ready' && (
        <>
          <View accessible aria-label={eta.label} style={styles.hero}>
            <Text variant="overline" isCentered>
              {eta.days ?? t('format.today')}
            </Text>
            <ClockText variant={isStacked ? 'title' : 'figure'} text={eta.range} isCentered />
          </View>
          {eta.staleNote && <Text isCentered>{eta.staleNote}</Text>}
          <Notice icon="information-circle-outline" color={accent} message={t('eta.caution')} />
          <ConfidenceBreakdown forecast={eta.forecast} accent={accent} />
          <EstimateBasis forecast={eta.forecast} />
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.sm },
});
