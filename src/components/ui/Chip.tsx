import { StyleSheet, View } from 'react-native';
import { mixColor } from '@/theme/color';
import { radii, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import { Text } from './Text';

interface ChipProps {
  text: string;
  color: string;
  accessibilityLabel?: string;
}

/** A status, not a control. One colour drives its dot, text, fill and border. */
export function Chip({ text, color, accessibilityLabel }: ChipProps) {
  const surfaceStyle = {
    backgroundColor: mixColor(color, 0.14),
    borderColor: mixColor(color, 0.42),
  };
  return (
    <View accessible aria-label={accessibilityLabel} style={[styles.chip, surfaceStyle]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="label" color={color} maxScale={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  text: { fontFamily: fonts.bold, flexShrink: 1 },
});
