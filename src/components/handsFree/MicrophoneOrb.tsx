import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { withAlpha } from '@/theme/color';
import { colors, radii } from '@/theme/tokens';

interface MicrophoneOrbProps {
  icon: IconName;
  color: string;
  size: number;
}

export function MicrophoneOrb({ icon, color, size }: MicrophoneOrbProps) {
  const getRingStyle = (ratio: number, alpha: number) => [
    styles.ring,
    { width: size * ratio, height: size * ratio, backgroundColor: withAlpha(color, alpha) },
  ];
  return (
    <View style={getRingStyle(1, 0.09)}>
      <View style={getRingStyle(0.75, 0.14)}>
        <View style={getRingStyle(0.5, 0.26)}>
          <Icon name={icon} size={size * 0.24} color={colors.text} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
