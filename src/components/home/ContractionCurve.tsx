import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getContractionCurvePath } from '@/presenters/contractionCurve';
import { spacing } from '@/theme/tokens';
import { selectRecentContractions } from './selectors';

const PLOT_HEIGHT = 46;
const STROKE_WIDTH = 1.5;

/** Hidden from screen readers, since the averages below state the same facts. */
export function ContractionCurve() {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const path = useAppState((state) =>
    getContractionCurvePath(selectRecentContractions(state), state.now, {
      width,
      height: PLOT_HEIGHT,
    }),
  );
  const height = PLOT_HEIGHT + 2 * STROKE_WIDTH;
  return (
    <View aria-hidden style={styles.curve}>
      <Svg width={width} height={height} viewBox={`0 ${-STROKE_WIDTH} ${width} ${height}`}>
        <Defs>
          <LinearGradient id="curveFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={accent} stopOpacity={0.7} />
            <Stop offset={1} stopColor={accent} stopOpacity={0.08} />
          </LinearGradient>
        </Defs>
        <Path d={`M0 ${PLOT_HEIGHT}h${width}`} stroke={accent} strokeOpacity={0.3} />
        <Path
          d={path}
          fill="url(#curveFill)"
          stroke={accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.axis}>
        <Text variant="caption" maxScale={1.4}>
          {t('home.curve.start')}
        </Text>
        <Text variant="caption" maxScale={1.4}>
          {t('home.curve.end')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { gap: 2, marginTop: -spacing.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
