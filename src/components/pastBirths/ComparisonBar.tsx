import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { LabourComparison } from '@/domain/pastBirths';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatLabourHours } from '@/presenters/pastBirthText';
import { withAlpha } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';

const BAR_HEIGHT = 12;

interface ComparisonBarProps {
  label: string;
  hours: number;
  estimatedRange?: LabourComparison['totalHoursRange'];
  /** The hours at the right end of the track. */
  maxHours: number;
  color: string;
}

export function ComparisonBar({
  label,
  hours,
  estimatedRange,
  maxHours,
  color,
}: ComparisonBarProps) {
  const localizer = useLocalizer();
  const getPercent = (value: number) => `${(value / maxHours) * 100}%` as const;
  return (
    <View accessible style={styles.container}>
      <View style={styles.labels}>
        <Text variant="label" color={colors.textSecondary}>
          {label}
        </Text>
        <Text variant="strong">{formatLabourHours(localizer, hours)}</Text>
      </View>
      <View style={styles.track}>
        {estimatedRange && (
          <View
            style={[
              styles.bar,
              styles.estimate,
              {
                left: getPercent(estimatedRange.from),
                width: getPercent(estimatedRange.to - estimatedRange.from),
                borderColor: color,
                backgroundColor: withAlpha(color, 0.22),
              },
            ]}
          />
        )}
        <View style={[styles.bar, { width: getPercent(hours), backgroundColor: color }]} />
      </View>
      {estimatedRange && (
        <Text variant="caption">
          {localizer.t('pastBirths.compare.range', {
            from: formatLabourHours(localizer, estimatedRange.from),
            to: formatLabourHours(localizer, estimatedRange.to),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingBottom: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { position: 'absolute', height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
  estimate: { minWidth: 0, borderWidth: 1, borderStyle: 'dashed' },
});
