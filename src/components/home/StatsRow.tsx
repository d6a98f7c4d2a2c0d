import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTextScale } from '@/hooks/useTextScale';
import { formatSpokenDuration, formatStopwatch } from '@/presenters/formatDuration';
import { colors, spacing } from '@/theme/tokens';
import { selectRecentContractions } from './selectors';

const NO_VALUE = '–';
const MAX_COLUMN_TEXT_SCALE = 1.25;

export function StatsRow() {
  const { t } = useLocalizer();
  const isList = useTextScale() > MAX_COLUMN_TEXT_SCALE;
  const intervalSec = useAppState((state) => state.summary.averages.intervalSec);
  const durationSec = useAppState((state) => state.summary.averages.durationSec);
  const count = useAppState((state) => selectRecentContractions(state).length);
  const formatSpoken = (seconds: number | null) =>
    seconds === null ? t('home.stats.unknown') : formatSpokenDuration(t, seconds);
  const stats = [
    {
      name: 'interval',
      text: intervalSec === null ? NO_VALUE : formatStopwatch(intervalSec),
      spokenText: formatSpoken(intervalSec),
    },
    {
      name: 'duration',
      text:
        durationSec === null ? NO_VALUE : t('format.seconds', { value: Math.round(durationSec) }),
      spokenText: formatSpoken(durationSec),
    },
    { name: 'count', text: count, spokenText: count },
  ] as const;
  return (
    <View style={!isList && styles.row}>
      {stats.map(({ name, text, spokenText }, index) => (
        <View
          key={name}
          accessible
          aria-label={t(`home.stats.${name}Label`, { value: spokenText })}
          style={isList ? styles.listItem : [styles.column, index > 0 && styles.divider]}
        >
          <Text variant="value">{text}</Text>
          <Text variant="caption" isCentered={!isList} style={styles.caption}>
            {t(`home.stats.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.track },
  listItem: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  caption: { flexShrink: 1 },
});
