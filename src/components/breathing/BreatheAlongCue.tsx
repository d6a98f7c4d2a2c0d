import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { colors, spacing } from '@/theme/tokens';
import { BreathingCircle } from './BreathingCircle';
import { useBreathingSpan } from './useBreathingSpan';

const CIRCLE_SIZE = 80;

/** A compact pacer while the guide runs, and `children` otherwise. */
export function BreatheAlongCue({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const startedAt = useAppState((state) => state.breathing.startedAt);
  return startedAt !== null && isFocused ? <Pacer startedAt={startedAt} /> : children;
}

function Pacer({ startedAt }: { startedAt: number }) {
  const { span, cue, remainingSec } = useBreathingSpan(startedAt);
  return (
    <View accessible style={styles.pacer}>
      <BreathingCircle size={CIRCLE_SIZE} span={span}>
        <Text variant="heading" color={colors.green} maxScale={1.2}>
          {remainingSec}
        </Text>
      </BreathingCircle>
      <Text variant="heading" maxScale={1.2} style={styles.cue}>
        {cue}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pacer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  // Fits the longest cue, so that the circle stays still when the text changes.
  cue: { minWidth: 170 },
});
