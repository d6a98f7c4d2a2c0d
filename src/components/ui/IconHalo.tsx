import { StyleSheet, View } from 'react-native';
import { withAlpha } from '@/theme/color';
import { radii, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

/** A large icon inside two translucent discs. */
export function IconHalo({ name, color }: { name: IconName; color: string }) {
  return (
    <View style={[styles.disc, { backgroundColor: withAlpha(color, 0.08) }]}>
      <View style={[styles.disc, { backgroundColor: withAlpha(color, 0.14) }]}>
        <Icon name={name} size={34} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.pill },
});
