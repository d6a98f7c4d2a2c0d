import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { colors, spacing } from '@/theme/tokens';
import { BreathingCircle } from './BreathingCircle';
import { useBreathingSpan } from './useBreathingSpan';

interface BreatheAlongCueProps {
  /** One row high and aligned to the left, for use in a card. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** A small pacer while the guide runs, and `children` otherwise. */
export function BreatheAlongCue({ isCompact = false, children }: BreatheAlongCueProps) {
  const isFocused = useIsFocused();
  const startedAt = useAppState((state) => state.breathing.startedAt);
  if (startedAt === null || !isFocused) return children;
  return <Pacer startedAt={startedAt} isCompact={isCompact} />;
}

function Pacer({ startedAt, isCompact }: { startedAt: number; isCompact: boolean }) {
  const { span, cue, remainingSec } = useBreathingSpan(startedAt);
  const variant = isCompact ? 'subheading' : 'heading';
  return (
    <View accessible style={[styles.pacer, !isCompact && styles.centred]}>
      <BreathingCircle size={isCompact ? 48 : 80} span={span}>
        <Text variant={variant} color={colors.green} maxScale={1.2}>
          {remainingSec}
        </Text>
      </BreathingCircle>
      <Text variant={variant} maxScale={1.2} style={styles.cue}>
        {cue}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pacer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  centred: { justifyContent: 'center' },
  // Fits the longest cue, so that the circle stays still when the text changes.
  cue: { minWidth: 145 },
});
