import { useState, type ReactNode } from 'react';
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
  const pressedScale = useIsReducedMotion() ? 1 : motion.pressScale;
  const [progress] = useState(() => new Animated.Value(0));
  const pressIn = Animated.timing(progress, {
    toValue: 1,
    duration: motion.pressMs,
    useNativeDriver: true,
  });
  const release = Animated.spring(progress, {
    toValue: 0,
    damping: 20,
    stiffness: 300,
    useNativeDriver: true,
  });
  const feedbackStyle = {
    opacity: disabled
      ? 0.45
      : progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.8], extrapolate: 'clamp' }),
    transform: [
      { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedScale] }) },
    ],
  };
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => pressIn.start()}
      onPressOut={() => release.start()}
      style={[styles.target, style, feedbackStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
