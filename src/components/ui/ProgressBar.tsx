import { StyleSheet, View } from 'react-native';
import { clamp } from '@/domain/statistics';
import { colors, radii } from '@/theme/tokens';

/** Decorative: the text beside it states the figure. `ratio` runs from 0 to 1. */
export function ProgressBar({ ratio, color }: { ratio: number; color: string }) {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${clamp(ratio, 0, 1) * 100}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
});
