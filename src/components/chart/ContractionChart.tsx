import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Contraction } from '@/domain/model';
import { getStartedSince } from '@/domain/pattern';
import { HOUR_MS } from '@/domain/time';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeChart } from '@/presenters/chartText';
import { colors, radii, spacing } from '@/theme/tokens';
import { ChartPlot } from './ChartPlot';

const RECENT_HOURS = 3;

type ChartRange = 'recent' | 'all';

interface ContractionChartProps {
  /** One labour's log, oldest first and not empty. */
  contractions: Contraction[];
  initialRange: ChartRange;
  todayStartAt: number;
}

/** Interval and duration over time. A log longer than `RECENT_HOURS` offers two ranges. */
export const ContractionChart = memo(function ContractionChart({
  contractions,
  initialRange,
  todayStartAt,
}: ContractionChartProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [range, setRange] = useState(initialRange);
  const lastStartAt = contractions.at(-1)?.startAt ?? 0;
  const recent = getStartedSince(contractions, lastStartAt - RECENT_HOURS * HOUR_MS);
  const visible = range === 'recent' ? recent : contractions;
  return (
    <Card>
      <View accessible role="img" aria-label={describeChart(localizer, visible, todayStartAt)}>
        <View style={styles.legend}>
          <LegendItem color={colors.early} label={t('history.chart.interval')} />
          <LegendItem color={colors.running} label={t('history.length')} />
        </View>
        <ChartPlot contractions={visible} />
      </View>
      {recent.length < contractions.length && (
        <SegmentedControl<ChartRange>
          label={t('history.chart.range')}
          options={[
            { value: 'recent', label: t('history.chart.recent', { hours: RECENT_HOURS }) },
            { value: 'all', label: t('history.chart.all') },
          ]}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
});

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginBottom: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
