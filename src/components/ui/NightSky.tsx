import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors, GLOW_OPACITY } from '@/theme/tokens';

const SKY_WIDTH = 390;
const STAR_FIELD_HEIGHT = 330;

/** Bright stars stay above the content, where one could be read as a decimal point. */
const BRIGHT_STAR_HEIGHT = 64;

/** Stars as zero-length strokes, scattered by two irrational steps and denser towards the top. */
function getStarPath(firstIndex: number, count: number, height: number): string {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const x = ((index * index * 0.7549) % 1) * SKY_WIDTH;
    const y = ((index * 0.5698) % 1) ** 1.5 * height;
    return `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`;
  }).join('');
}

const StarField = memo(function StarField() {
  return (
    <LinearGradient
      colors={[colors.pageTop, colors.pageMiddle, colors.pageBottom]}
      locations={[0, 0.42, 1]}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height={STAR_FIELD_HEIGHT}
        viewBox={`0 0 ${SKY_WIDTH} ${STAR_FIELD_HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Path
          d={getStarPath(1, 44, STAR_FIELD_HEIGHT)}
          stroke={colors.text}
          strokeOpacity={0.22}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
        <Path
          d={getStarPath(45, 12, BRIGHT_STAR_HEIGHT)}
          stroke={colors.text}
          strokeOpacity={0.5}
          strokeWidth={1.9}
          strokeLinecap="round"
        />
      </Svg>
    </LinearGradient>
  );
});

interface NightSkyProps {
  accent: string;
  /** The centre of the glow, as a fraction of the screen's height. */
  glowY?: number;
}

export const NightSky = memo(function NightSky({ accent, glowY = 0.08 }: NightSkyProps) {
  const gradientId = `glow${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.sky}>
      <StarField />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={accent} stopOpacity={GLOW_OPACITY} />
            <Stop offset={0.4} stopColor={accent} stopOpacity={GLOW_OPACITY * 0.75} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy={`${glowY * 100}%`} rx="85%" ry="28%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
