import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BreathingSpan } from '@/domain/breathing';
import { useIsReducedMotion } from '@/hooks/useIsReducedMotion';
import { withAlpha } from '@/theme/color';
import { colors, radii } from '@/theme/tokens';
import { AnimatedDisc } from './AnimatedDisc';

const MIN_SCALE = 0.64;

interface BreathingCircleProps {
  size: number;
  /** Null while the guide is stopped. */
  span: BreathingSpan | null;
  children: ReactNode;
}

/** A disc that swells between two fixed rings. With reduced motion it only changes brightness. */
export function BreathingCircle({ size, span, children }: BreathingCircleProps) {
  const isReducedMotion = useIsReducedMotion();
  const isFull = span !== null && span.phase !== 'exhale';
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <View style={styles.ring} />
      <View style={[styles.ring, styles.middle]} />
      {span && !isReducedMotion ? (
        <AnimatedDisc span={span} minScale={MIN_SCALE} style={[styles.ring, styles.disc]} />
      ) : (
        <View style={[styles.ring, styles.middle, isFull && styles.disc]} />
      )}
      <View style={[styles.ring, styles.core]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: withAlpha(colors.green, 0.2),
    backgroundColor: withAlpha(colors.green, 0.04),
  },
  middle: { transform: [{ scale: (1 + MIN_SCALE) / 2 }] },
  core: { transform: [{ scale: MIN_SCALE }], backgroundColor: withAlpha(colors.green, 0.08) },
  disc: {
    borderColor: withAlpha(colors.green, 0.7),
    backgroundColor: withAlpha(colors.green, 0.14),
  },
});
