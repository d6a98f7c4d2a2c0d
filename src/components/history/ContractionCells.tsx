import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isRunning } from '@/domain/contractions';
import type { Contraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked, useTextScale } from '@/hooks/useTextScale';
import { formatStopwatch } from '@/presenters/formatDuration';
import { formatClockTime } from '@/presenters/formatTime';
import { mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { columnStyles } from './columnStyles';

const SOURCE_ICONS = { voice: 'mic-outline', watch: 'watch-outline' } as const;
const MARK_SIZE = 15;
const NO_VALUE = '–';

/** A row's values: four columns, or labelled lines on a small phone and with large text. */
export function ContractionCells({ contraction }: { contraction: Contraction }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isStacked = useIsStacked();
  const markSize = MARK_SIZE * useTextScale();
  const { startAt, durationSec, intervalSec, intensity, source, isDurationUnreliable } =
    contraction;

  const start = (
    <View style={styles.marked}>
      <Text style={styles.time}>{formatClockTime(localizer, startAt)}</Text>
      {source !== 'phone' && (
        <Icon name={SOURCE_ICONS[source]} size={markSize} color={colors.textMuted} />
      )}
    </View>
  );
  const duration = isRunning(contraction) ? (
    <Text variant="strong" color={colors.running}>
      {t('history.now')}
    </Text>
  ) : (
    <View style={styles.marked}>
      <Text variant="strong" color={isDurationUnreliable ? colors.amber : colors.text}>
        {formatStopwatch(durationSec)}
      </Text>
      {isDurationUnreliable && <Icon name="flag" size={markSize} color={colors.amber} />}
    </View>
  );
  const interval = (
    <Text variant="strong">{intervalSec === null ? NO_VALUE : formatStopwatch(intervalSec)}</Text>
  );
  const badge = (
    <View style={[styles.badge, intensity !== null && styles.ratedBadge]}>
      <Text variant="strong" isCentered color={intensity === null ? colors.textMuted : colors.text}>
        {intensity ?? NO_VALUE}
      </Text>
    </View>
  );

  if (isStacked) {
    return (
      <View style={styles.stack}>
        {start}
        <View style={styles.labelledCells}>
          <LabelledCell label={t('history.length')}>{duration}</LabelledCell>
          <LabelledCell label={t('history.apart')}>{interval}</LabelledCell>
          <LabelledCell label={t('history.strength')}>{badge}</LabelledCell>
        </View>
      </View>
    );
  }
  return (
    <View style={columnStyles.row}>
      <View style={columnStyles.start}>{start}</View>
      <View style={columnStyles.duration}>{duration}</View>
      <View style={columnStyles.interval}>{interval}</View>
      <View style={columnStyles.intensity}>{badge}</View>
    </View>
  );
}

function LabelledCell({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.labelledCell}>
      <Text variant="caption" maxScale={1.3}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marked: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  time: { flexShrink: 1 },
  badge: {
    minWidth: 34,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  ratedBadge: { backgroundColor: mixColor(colors.active, 0.26) },
  stack: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  labelledCells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labelledCell: { alignItems: 'flex-start' },
});
