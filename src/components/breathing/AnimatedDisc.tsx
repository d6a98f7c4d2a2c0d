import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getBreathLevel, type BreathingSpan } from '@/domain/breathing';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';

interface AnimatedDiscProps {
  span: BreathingSpan;
  /** The scale with empty lungs; it is 1 with full ones. */
  minScale: number;
  style: StyleProp<ViewStyle>;
}

/** Takes its position from the clock at each step and on foreground entry, so it cannot drift. */
export function AnimatedDisc({ span, minScale, style }: AnimatedDiscProps) {
  const { clock } = useRuntime().services;
  const isForeground = useAppState((state) => state.isForeground);
  const level = useSharedValue(getBreathLevel(span, clock.getNow()));
  const { phase, startAt, endAt } = span;
  useEffect(() => {
    if (!isForeground) return;
    const now = clock.getNow();
    const getLevel = (at: number) => getBreathLevel({ phase, startAt, endAt }, at);
    const duration = Math.max(0, endAt - now);
    level.set(getLevel(now));
    level.set(withTiming(getLevel(endAt), { duration, easing: Easing.linear }));
  }, [clock, level, isForeground, phase, startAt, endAt]);
  const animatedStyle = useAnimatedStyle(() => {
    const easedLevel = (1 - Math.cos(Math.PI * level.get())) / 2;
    return { transform: [{ scale: minScale + (1 - minScale) * easedLevel }] };
  });
  return <Animated.View testID="breathing-disc" style={[style, animatedStyle]} />;
}
