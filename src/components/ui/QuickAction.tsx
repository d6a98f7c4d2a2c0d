import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface QuickActionProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress(): void;
}

/** A low-emphasis action: an icon and a short label, without a frame. */
export function QuickAction({
  icon,
  label,
  color = colors.textSecondary,
  onPress,
}: QuickActionProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 4,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
