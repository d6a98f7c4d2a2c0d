import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import type { Contraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTextScale } from '@/hooks/useTextScale';
import {
  CHART_HEIGHT,
  getChartGeometry,
  GUIDE_DURATION_SEC,
  GUIDE_INTERVAL_SEC,
} from '@/presenters/chartGeometry';
import { getTimeTicks } from '@/presenters/chartText';
import { colors, spacing } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';

/** The screen's margin, and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.md + 1);
const MAX_LABEL_SCALE = 1.2;
const VALUE_LABEL_WIDTH = 50;
const TIME_LABEL_WIDTH = 66;

export function ChartPlot({ contractions }: { contractions: Contraction[] }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const labelScale = Math.min(useTextScale(), MAX_LABEL_SCALE);
  const labelHeight = textVariants.caption.lineHeight * labelScale;
  const axisWidth = VALUE_LABEL_WIDTH * labelScale;
  const tickWidth = TIME_LABEL_WIDTH * labelScale;
  const width = useWindowDimensions().width - HORIZONTAL_INSET - axisWidth;
  const geometry = getChartGeometry(contractions, width);
  const { maxIntervalY, guideIntervalY, guideDurationY } = geometry;
  const valueLabels = [
    { y: maxIntervalY, text: t('format.minutes', { value: geometry.maxIntervalSec / 60 }) },
    { y: guideIntervalY, text: t('format.minutes', { value: GUIDE_INTERVAL_SEC / 60 }) },
    { y: guideDurationY, text: t('format.seconds', { value: GUIDE_DURATION_SEC }) },
  ];
  // A label may reach into the card's padding, but not past its border.
  const ticks = getTimeTicks(localizer, geometry.timeScale, tickWidth).filter(
    ({ x }) => x + tickWidth / 2 <= width + spacing.md,
  );
  return (
    <View aria-hidden style={{ height: CHART_HEIGHT + labelHeight + 4, paddingLeft: axisWidth }}>
      <Svg width={width} height={CHART_HEIGHT}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={`M0 ${maxIntervalY}H${width}M0 ${guideDurationY}H${width}`}
            stroke={colors.border}
          />
          <Path
            d={`M0 ${guideIntervalY}H${width}`}
            stroke={colors.amber}
            strokeOpacity={0.55}
            strokeDasharray="3 5"
          />
          <Path d={geometry.intervalLine} stroke={colors.early} strokeWidth={2} />
          <Path d={geometry.intervalDots} stroke={colors.early} strokeWidth={6} />
          <Path d={geometry.durationBars} stroke={colors.running} strokeWidth={geometry.barWidth} />
          <Path d={geometry.flaggedDots} stroke={colors.amber} strokeWidth={6} />
        </G>
      </Svg>
      {valueLabels.map(({ y, text }) => (
        <Text
          key={text}
          variant="caption"
          maxScale={MAX_LABEL_SCALE}
          style={[styles.valueLabel, { top: y - labelHeight / 2 }]}
        >
          {text}
        </Text>
      ))}
      {ticks.map(({ x, label }) => (
        <Text
          key={x}
          variant="caption"
          maxScale={MAX_LABEL_SCALE}
          isCentered
          numberOfLines={1}
          style={[styles.timeLabel, { left: axisWidth + x - tickWidth / 2, width: tickWidth }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', left: 0 },
  timeLabel: { position: 'absolute', bottom: 0 },
});
