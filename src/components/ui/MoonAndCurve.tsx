import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '@/theme/tokens';

/** Drawn in a 100 by 100 box. */
const CRESCENT_PATH = 'M46 0a50 50 0 1 0 52 66a41.5 41.5 0 0 1 -52 -66z';

/** Heights of the curve's troughs and peaks, from left to right, as fractions of the image. */
const CURVE_HEIGHTS = [0.98, 0.87, 0.97, 0.8, 0.95, 0.71];

/** The app's mark, a crescent over rising contractions. It spans the screen from inside its padding. */
export function MoonAndCurve({ height }: { height: number }) {
  const { width } = useWindowDimensions();
  const moonSize = height * 0.5;
  const step = width / (CURVE_HEIGHTS.length - 1);
  const curvePath = CURVE_HEIGHTS.map((fraction, index) => {
    const [x, y] = [index * step, fraction * height];
    return index === 0 ? `M0 ${y}` : `S${x - step * 0.45} ${y} ${x} ${y}`;
  }).join('');
  return (
    <View aria-hidden style={styles.image}>
      <Svg width={width} height={height}>
        <Path
          d={CRESCENT_PATH}
          fill={colors.moon}
          transform={`translate(${(width - moonSize) / 2} 2) scale(${moonSize / 100})`}
        />
        <Path
          d={curvePath}
          fill="none"
          stroke={colors.running}
          strokeOpacity={0.85}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { marginHorizontal: -spacing.lg },
});
