import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { getTintColor, mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface SurfaceProps {
  /** Tints the fill and the border, for a card that asks for attention. */
  tint?: string;
  isRaised?: boolean;
}

export function Card({ tint, isRaised, style, ...props }: ViewProps & SurfaceProps) {
  return <View style={[styles.card, getSurfaceStyle({ tint, isRaised }), style]} {...props} />;
}

export function PressableCard({ tint, isRaised, style, ...props }: TouchableProps & SurfaceProps) {
  return <Touchable style={[styles.card, getSurfaceStyle({ tint, isRaised }), style]} {...props} />;
}

function getSurfaceStyle({ tint, isRaised }: SurfaceProps): ViewStyle {
  if (tint) return { backgroundColor: getTintColor(tint), borderColor: mixColor(tint, 0.5) };
  return {
    backgroundColor: isRaised ? colors.raised : colors.card,
    borderColor: colors.border,
    borderTopColor: colors.track,
  };
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: 1, padding: spacing.md, gap: spacing.sm },
});
