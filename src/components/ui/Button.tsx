import { ActivityIndicator, StyleSheet } from 'react-native';
import { getTintColor, mixColor, withAlpha } from '@/theme/color';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'outline' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  accent?: string;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  accent = colors.early,
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { color, ...surfaceStyle } = getButtonColors(variant, accent);
  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, variant === 'filled' && styles.filled, surfaceStyle, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Text variant="strong" color={color} isCentered maxScale={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function getButtonColors(variant: ButtonVariant, accent: string) {
  switch (variant) {
    case 'filled':
      return { backgroundColor: accent, borderColor: accent, color: colors.textOnAccent };
    case 'tinted':
      return {
        backgroundColor: getTintColor(accent, 0.2),
        borderColor: mixColor(accent, 0.42),
        color: colors.text,
      };
    case 'outline':
      return { borderColor: withAlpha(colors.textMuted, 0.35), color: colors.textSecondary };
    case 'plain':
      return { borderColor: 'transparent', color: accent };
  }
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  filled: { minHeight: sizes.button },
  label: { flexShrink: 1 },
});
