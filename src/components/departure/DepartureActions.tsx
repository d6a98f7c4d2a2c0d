import { router } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import { CallUnitButton } from '@/components/help/CallUnitButton';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { openDirections, recordArrival, withdrawArrival } from '@/store/travel/travelActions';
import { colors, spacing } from '@/theme/tokens';
import type { DepartureModel } from './useDeparture';

/** The one thing to do first, shown above the breakdown when there is no time to read that. */
export function UrgentAction({ departure: { adviceType } }: { departure: DepartureModel }) {
  const { t } = useLocalizer();
  if (adviceType === 'callNow') return <CallUnitButton variant="filled" accent={colors.red} />;
  if (adviceType !== 'birthOnTheWay') return null;
  return (
    <Button
      accent={colors.red}
      icon="medkit"
      label={t('help.title')}
      onPress={() => router.navigate('/help')}
    />
  );
}

export function DepartureActions({ departure }: { departure: DepartureModel }) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const hasLabour = useAppState(({ summary }) => summary.labour !== null);
  const { hospital, adviceType } = departure;
  const accent = adviceType === 'leaveNow' ? colors.amber : colors.early;
  const hasArrived = adviceType === 'arrived';
  return (
    <View style={styles.actions}>
      <Columns>
        {adviceType !== 'callNow' && <CallUnitButton accent={accent} label={t('departure.call')} />}
        <Button
          variant="tinted"
          accent={accent}
          icon="navigate"
          label={t('departure.directions')}
          onPress={() => openDirections(runtime, hospital, Platform.OS)}
        />
      </Columns>
      {hasLabour && (
        <Button
          variant="outline"
          label={t(hasArrived ? 'departure.arrived.withdraw' : 'departure.arrived.record')}
          onPress={() => (hasArrived ? withdrawArrival : recordArrival)(runtime)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
