import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { clamp } from '@/domain/statistics';
import { useAppState } from '@/hooks/useAppState';
import { useIsReducedMotion } from '@/hooks/useIsReducedMotion';
import { withAlpha } from '@/theme/color';
import { colors, radii } from '@/theme/tokens';

const STROKE_WIDTH = 6;

interface ProgressRingProps {
  size: number;
  startAt: number;
  /** The time after `startAt` at which the ring closes. */
  durationMs: number;
}

/**
 * Two clipped half rings that rotate into view one after the other. Rotation runs on the native
 * driver, so the ring moves smoothly without JavaScript work; `state.now` keeps it in step.
 */
export function ProgressRing({ size, startAt, durationMs }: ProgressRingProps) {
  const isReducedMotion = useIsReducedMotion();
  const elapsedRatio = useAppState(({ now }) => clamp((now - startAt) / durationMs, 0, 1));
  const [progress] = useState(() => new Animated.Value(elapsedRatio));
  useEffect(() => {
    progress.setValue(elapsedRatio);
    if (isReducedMotion) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: (1 - elapsedRatio) * durationMs,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, elapsedRatio, durationMs, isReducedMotion]);

  const square = { width: size, height: size };
  const rightHalf = { left: size / 2, width: size / 2, height: size };
  function getRotation(inputRange: number[], degrees: number) {
    const outputRange = ['0deg', `${degrees}deg`];
    return {
      transform: [
        { rotate: progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' }) },
      ],
    };
  }
  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.ring, styles.track, square]} />
      {[0, 0.5].map((halfStart) => (
        <View
          key={halfStart}
          style={[styles.layer, { transform: [{ rotate: `${halfStart * 360}deg` }] }]}
        >
          <View style={[styles.clip, rightHalf]}>
            <Animated.View
              style={[square, { left: -size / 2 }, getRotation([halfStart, halfStart + 0.5], 180)]}
            >
              <View style={[styles.clip, rightHalf, styles.leftHalf]}>
                <View style={[styles.ring, square]} />
              </View>
            </Animated.View>
          </View>
        </View>
      ))}
      <View style={styles.layer}>
        <View style={styles.cap} />
      </View>
      <Animated.View style={[styles.layer, getRotation([0, 1], 360)]}>
        <View style={styles.cap} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  clip: { position: 'absolute', overflow: 'hidden' },
  leftHalf: { left: 0 },
  ring: { borderRadius: radii.pill, borderWidth: STROKE_WIDTH, borderColor: colors.running },
  track: { borderColor: withAlpha(colors.text, 0.12) },
  cap: {
    alignSelf: 'center',
    width: STROKE_WIDTH,
    height: STROKE_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.running,
  },
});
