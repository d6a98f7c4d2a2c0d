import { StyleSheet, View } from 'react-native';
import { withAlpha } from '@/theme/color';
import { radii, sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, color }: { name: IconName; color: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: withAlpha(color, 0.14) }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
