import { useMemo, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsReducedMotion } from '@/hooks/useIsReducedMotion';
import { motion, sizes } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: labelled, at least 48 pt square, and visibly pressed. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: TouchableProps) {
  const isReducedMotion = useIsReducedMotion();
  const feedback = useMemo(() => createPressFeedback(isReducedMotion), [isReducedMotion]);
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={feedback.press}
      onPressOut={feedback.release}
      style={[styles.target, style, feedback.style, disabled && styles.disabled]}
      {...props}
    />
  );
}

/** Shrinks the control, or dims it with reduced motion. */
function createPressFeedback(isReducedMotion: boolean) {
  const progress = new Animated.Value(0);
  const interpolateTo = (pressedValue: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  return {
    style: isReducedMotion
      ? { opacity: interpolateTo(0.7) }
      : { transform: [{ scale: interpolateTo(motion.pressScale) }] },
    press: () =>
      Animated.timing(progress, {
        toValue: 1,
        duration: motion.pressMs,
        useNativeDriver: true,
      }).start(),
    release: () =>
      Animated.spring(progress, {
        toValue: 0,
        damping: 20,
        stiffness: 300,
        overshootClamping: true,
        useNativeDriver: true,
      }).start(),
  };
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  disabled: { opacity: 0.45 },
});
