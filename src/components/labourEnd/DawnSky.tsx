import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { useIsReducedMotion } from '@/hooks/useIsReducedMotion';
import { mixColor } from '@/theme/color';
import { colors } from '@/theme/tokens';

const SCENE = { width: 390, height: 300 };
const SUN = { cx: 195, cy: 222 };
const SUNRISE_MS = 2600;
const SUNRISE_DISTANCE = 56;

const SKY_COLORS = [
  colors.pageTop,
  mixColor(colors.early, 0.14, colors.pageMiddle),
  mixColor(colors.active, 0.46, colors.pageMiddle),
  mixColor(colors.transition, 0.86, colors.pageMiddle),
  colors.running,
] as const;
const STARS =
  'M34 26h.1M88 64h.1M131 14h.1M172 48h.1M226 20h.1M262 70h.1M351 22h.1M368 84h.1M20 92h.1';
const CRESCENT = 'M312 36a14 14 0 1 0 15 19a12 12 0 0 1-15-19z';
/** Three ridges, farthest first. The nearest is the contraction curve, coming to rest. */
const FAR_RIDGE = 'M0 214C40 188 76 192 112 214S170 240 210 236S290 190 336 198S376 212 390 208';
const MIDDLE_RIDGE = 'M0 250C50 226 96 232 146 250S240 256 290 238S366 232 390 242';
const NEAR_RIDGE =
  'M0 276C22 276 28 246 52 246S82 282 108 282S138 262 162 262S196 284 226 284S262 277 290 279S350 284 390 284';
const TO_GROUND = `V${SCENE.height + 2}H0z`;

/** The sun rising behind hills, which end in the colour `colors.pageBottom`. */
export function DawnSky() {
  const { width } = useWindowDimensions();
  const isReducedMotion = useIsReducedMotion();
  const [translateY] = useState(() => new Animated.Value(SUNRISE_DISTANCE));
  useEffect(() => {
    const sunrise = Animated.timing(translateY, {
      toValue: 0,
      duration: isReducedMotion ? 0 : SUNRISE_MS,
      easing: Easing.out(Easing.exp),
      useNativeDriver: true,
    });
    sunrise.start();
    return () => sunrise.stop();
  }, [translateY, isReducedMotion]);
  const sceneProps = {
    width,
    height: (width * SCENE.height) / SCENE.width,
    viewBox: `0 0 ${SCENE.width} ${SCENE.height}`,
  };

  return (
    <View aria-hidden style={styles.scene}>
      <LinearGradient
        colors={SKY_COLORS}
        locations={[0, 0.2, 0.44, 0.66, 0.82]}
        style={styles.sky}
      />
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}>
        <Svg {...sceneProps}>
          <Defs>
            <RadialGradient id="sunGlow">
              <Stop offset={0.2} stopColor={colors.moon} stopOpacity={0.75} />
              <Stop offset={0.55} stopColor={colors.running} stopOpacity={0.22} />
              <Stop offset={1} stopColor={colors.running} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...SUN} r={190} fill="url(#sunGlow)" />
          <Circle {...SUN} r={104} fill={colors.moon} fillOpacity={0.1} />
          <Circle {...SUN} r={78} fill={colors.moon} fillOpacity={0.18} />
          <Circle {...SUN} r={54} fill={mixColor(colors.text, 0.55, colors.moon)} />
        </Svg>
      </Animated.View>
      <View style={styles.foreground}>
        <Svg {...sceneProps}>
          <G opacity={0.8}>
            <Path d={STARS} stroke={colors.text} strokeWidth={1.6} strokeLinecap="round" />
            <Path d={CRESCENT} fill={colors.moon} />
          </G>
          <Path
            d={FAR_RIDGE + TO_GROUND}
            fill={mixColor(colors.transition, 0.5, colors.pageMiddle)}
          />
          <Path
            d={MIDDLE_RIDGE + TO_GROUND}
            fill={mixColor(colors.active, 0.22, colors.pageMiddle)}
          />
          <Path d={NEAR_RIDGE + TO_GROUND} fill={colors.pageBottom} />
          <Path d={NEAR_RIDGE} fill="none" stroke={colors.running} strokeWidth={1.5} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  sky: { position: 'absolute', inset: 0 },
  // The overlap hides a hairline of sky where the scene's height is not a whole pixel.
  foreground: { marginBottom: -1 },
});
