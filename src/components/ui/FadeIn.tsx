import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useIsReducedMotion } from '@/hooks/useIsReducedMotion';
import { motion } from '@/theme/tokens';

export function FadeIn({ style, ...props }: ViewProps) {
  const isReducedMotion = useIsReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isReducedMotion ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: motion.fadeMs,
      useNativeDriver: true,
    }).start();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} {...props} />;
}
