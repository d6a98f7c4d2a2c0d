import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it can be hit without aiming. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.switchOn, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});
